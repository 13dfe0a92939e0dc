import {
  documentsByIds,
  notePicked,
  ordersByIds,
  printDocuments,
  printLabels,
  printPickList,
  sellerOf,
} from '../../../domains/commerce/index.js';
import { conflict } from '../../../platform/errors.js';

function atLeastOne(items, message) {
  if (items.length === 0) {
    throw conflict('nothingToPrint', message);
  }
  return items;
}

/** Leaves out an order that was cancelled since it was selected. */
export const stillWanted = orders =>
  orders.filter(({ placedAt, status }) => placedAt && status !== 'cancelled');

const parcelsOf = orders =>
  atLeastOne(stillWanted(orders), 'None of these orders is to be sent.');

export const PAPERS = {
  pickList: (ctx, orders) => printPickList(parcelsOf(orders), ctx.clock.now()),
  labels: (ctx, orders) => printLabels(parcelsOf(orders), sellerOf(ctx)),
  async invoices(ctx, orders) {
    const ids = orders
      .flatMap(order => order.invoices)
      .filter(({ kind }) => kind === 'invoice')
      .map(({ id }) => id);
    atLeastOne(
      ids,
      'An invoice is issued when its order ships, and none of these has one.',
    );
    const documents = await documentsByIds(ctx, ids);
    // In the same order as the labels, so that the two piles can be dealt together.
    return printDocuments(
      documents.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
    );
  },
};

export async function printPapers(ctx, { paper, orderIds }) {
  if (paper === 'pickList') {
    await notePicked(ctx, orderIds);
  }
  return PAPERS[paper](ctx, await ordersByIds(ctx, orderIds));
}
