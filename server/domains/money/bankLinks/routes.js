import { HOUR_S } from '../../../../rules/time.js';
import { found } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import {
  enumOf,
  id,
  idParams,
  listOf,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { getBankOffers } from './bankOffers.js';
import { readAction, startAction } from './actions.js';
import {
  findAccounts,
  linkAccount,
  listLinks,
  makePrimary,
  unlinkAccount,
} from './links.js';
import { actionResult, bank, bankLink, foundAccount } from './schemas.js';

export function routes(app, ctx) {
  const limit = {
    name: 'bankAccountRequests',
    max: ctx.settings.BANK_ACCOUNT_REQUESTS_PER_HOUR,
    windowS: HOUR_S,
  };
  const countBankRequest = ({ userId }) => consumeRateLimit(ctx, limit, userId);

  app.get(
    '/banks',
    {
      schema: {
        summary: 'The banks whose accounts can be linked',
        response: { 200: listOf(bank) },
      },
    },
    async () => ({ items: (await getBankOffers(ctx)).banks }),
  );

  app.get(
    '/banks/:bankId/accounts',
    {
      preHandler: countBankRequest,
      schema: {
        summary: 'The signed-in number’s accounts at a bank',
        params: object({ bankId: text(40) }),
        response: { 200: listOf(foundAccount) },
      },
    },
    async ({ userId, params: { bankId } }) => {
      const { banks } = await getBankOffers(ctx);
      found(
        banks.find(listed => listed.id === bankId),
        'bank',
      );
      return { items: await findAccounts(ctx, userId, bankId) };
    },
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
    {
      preHandler: countBankRequest,
      schema: {
        summary: 'Link an account, which gives it a UPI ID',
        body: object({ accountRef: text(200) }),
        response: { 200: bankLink },
      },
    },
    ({ userId, body }) => linkAccount(ctx, userId, body.accountRef),
  );

  app.post(
    '/bank-links/:id/primary',
    {
      schema: {
        summary: 'Make an account the primary one',
        params: idParams,
        response: { 200: bankLink },
      },
    },
    ({ userId, params }) => makePrimary(ctx, userId, params.id),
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
    async ({ userId, params }) => {
      await unlinkAccount(ctx, userId, params.id);
      return {};
    },
  );

  app.post(
    '/bank-links/:id/actions',
    {
      preHandler: countBankRequest,
      schema: {
        summary: 'Open the bank’s page, to check the balance or to set the PIN',
        params: idParams,
        body: object({ action: enumOf(['balance', 'setPin']) }),
        response: { 200: object({ id: string, url: string }) },
      },
    },
    ({ userId, params, body }) =>
      startAction(ctx, userId, params.id, body.action),
  );

  app.get(
    '/bank-links/:id/actions/:actionId',
    {
      preHandler: countBankRequest,
      schema: {
        summary: 'What came of a visit to the bank’s page',
        params: object({ id, actionId: text(100) }),
        response: { 200: actionResult },
      },
    },
    ({ userId, params }) => readAction(ctx, userId, params.id, params.actionId),
  );
}
