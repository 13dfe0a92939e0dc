import { parseVpa } from '../../../../rules/index.js';
import { parseField } from '../../../platform/errors.js';
import {
  boolean,
  idParams,
  listOf,
  object,
  text,
} from '../../../platform/schemas.js';
import { callerOf } from './binding.js';
import { countBankRequest } from './limits.js';
import {
  changeLink,
  findAccounts,
  linkAccount,
  listBanks,
  listLinks,
  unlinkAccount,
} from './links.js';
import { bank, bankLink, foundAccount } from './schemas.js';

const choices = { vpa: text(300), mapNumber: boolean };

const wishesIn = ({ body }) => ({
  ...body,
  vpa: body.vpa && parseField(body, 'vpa', parseVpa),
});

export function linkRoutes(app, ctx) {
  const changing = (summary, request) => ({
    preHandler: countBankRequest(ctx),
    schema: { summary, ...request, response: { 200: bankLink } },
  });

  app.get(
    '/banks',
    {
      schema: {
        summary: 'The banks whose accounts can be linked',
        response: { 200: listOf(bank) },
      },
    },
    async () => ({ items: await listBanks(ctx) }),
  );

  app.get(
    '/banks/:bankId/accounts',
    {
      schema: {
        summary: 'The verified number’s accounts at a bank',
        params: object({ bankId: text(40) }),
        response: { 200: listOf(foundAccount) },
      },
    },
    async request => ({
      items: await findAccounts(ctx, callerOf(request), request.params.bankId),
    }),
  );

  app.get(
    '/bank-links',
    {
      schema: {
        summary: 'Linked accounts, the primary one first',
        response: { 200: listOf(bankLink) },
      },
    },
    async ({ userId }) => ({ items: await listLinks(ctx, userId) }),
  );

  app.post(
    '/bank-links',
    changing('Link an account, which gives it a UPI ID', {
      body: object({ accountRef: text(200) }, choices),
    }),
    request => linkAccount(ctx, callerOf(request), wishesIn(request)),
  );

  app.patch(
    '/bank-links/:id',
    changing(
      'Choose an account’s UPI ID, or whether the mobile number can be paid',
      {
        params: idParams,
        body: object({}, choices),
      },
    ),
    request =>
      changeLink(ctx, callerOf(request), request.params.id, wishesIn(request)),
  );

  app.post(
    '/bank-links/:id/primary',
    changing('Make an account the primary one', { params: idParams }),
    request =>
      changeLink(ctx, callerOf(request), request.params.id, { primary: true }),
  );

  app.delete(
    '/bank-links/:id',
    {
      schema: {
        summary: 'Unlink an account, and withdraw its UPI ID',
        params: idParams,
        response: { 200: object({}) },
      },
    },
    async request => {
      await unlinkAccount(ctx, callerOf(request), request.params.id);
      return {};
    },
  );
}
