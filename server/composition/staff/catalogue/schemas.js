import { productFields } from '../../../domains/catalogue/index.js';
import {
  array,
  count,
  enumOf,
  object,
  string,
  time,
} from '../../../platform/schemas.js';

export const staffDeal = object(
  {
    id: string,
    productId: string,
    state: enumOf([
      'upcoming',
      'membersOnly',
      'running',
      'soldOut',
      'notCheaper',
      'withdrawn',
    ]),
    priceP: count,
    startsAt: time,
    endsAt: time,
    quantity: count,
    claimed: count,
    limitPerShopper: count,
  },
  { title: string, sku: string },
);

/** `priceP` is the usual price here, whatever deal is running. */
export const staffProduct = object(
  {},
  { ...productFields, onHand: count, held: count, sold: count },
);

export const productDetail = object(
  { variants: array(staffProduct), deals: array(staffDeal), asOf: time },
  staffProduct.properties,
);

export const importReport = object({
  added: count,
  updated: count,
  unchanged: count,
  skippedCount: count,
  skipped: array(object({ line: count, reason: string })),
  noteCount: count,
  notes: array(object({ line: count, text: string })),
  columns: array(object({ column: string, field: string })),
  ignored: array(string),
  doubts: array(string),
});
