import { BILL_CATEGORIES } from '../../../../rules/bills.js';
import { enumOf, idParams, listOf, object } from '../../../platform/schemas.js';
import {
  partnerOrderRoutes,
  partnerOrderView,
} from '../partnerOrders/index.js';
import { fetchBill } from './bills.js';
import { orderKind } from './orderKind.js';
import {
  listSavedBillers,
  removeSavedBiller,
  saveBiller,
} from './savedBillers.js';
import { account, bill, biller, savedBiller } from './schemas.js';

function savedBillerRoutes(app, ctx) {
  app.get(
    '/saved-billers',
    {
      schema: {
        summary:
          'The saved billers, newest first, each with any bill that is `due`',
        response: { 200: listOf(savedBiller) },
      },
    },
    async ({ userId }) => ({ items: await listSavedBillers(ctx, userId) }),
  );

  app.post(
    '/saved-billers',
    {
      schema: {
        summary: 'Save a biller with a consumer number that it knows',
        body: account,
        response: { 200: savedBiller },
      },
    },
    ({ userId, body }) => saveBiller(ctx, userId, body),
  );

  app.delete(
    '/saved-billers/:id',
    {
      schema: {
        summary: 'Remove a saved biller',
        params: idParams,
        response: { 200: savedBiller },
      },
    },
    ({ userId, params }) => removeSavedBiller(ctx, userId, params.id),
  );
}

export function routes(app, ctx) {
  app.get(
    '/billers',
    {
      schema: {
        summary: 'The billers of a category',
        querystring: object({ category: enumOf(BILL_CATEGORIES) }),
        response: { 200: listOf(biller) },
      },
    },
    async ({ query: { category } }) => ({
      items: await ctx.providers.billers.listBillers({ category }),
    }),
  );

  app.post(
    '/bills',
    {
      schema: {
        summary: 'Fetch the bill that is due, to pay with the purpose “bill”',
        body: account,
        response: { 200: bill },
      },
    },
    async ({ userId, body }) =>
      partnerOrderView(await fetchBill(ctx, userId, body)),
  );

  partnerOrderRoutes(app, ctx, {
    kind: orderKind,
    noun: 'bill',
    schema: bill,
    view: partnerOrderView,
  });
  savedBillerRoutes(app, ctx);
}
