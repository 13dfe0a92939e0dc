import { MAX_STOCK } from '../../../domains/catalogue/index.js';
import {
  array,
  boolean,
  count,
  integer,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

const choices = {
  map: text(4000),
  grocery: boolean,
  paise: boolean,
  addTax: boolean,
  stock: integer(0, MAX_STOCK),
  category: text(400),
};

export const importQuery = object(
  {},
  {
    ...choices,
    name: text(255),
    sheet: text(255),
    asLastTime: boolean,
    dryRun: boolean,
    yes: boolean,
    doubtsKey: text(100),
  },
);

const remark = object({ text: string, advice: string });
const examples = fields =>
  array(object({ sku: string, title: string, ...fields }));
const counts = {
  name: string,
  added: count,
  updated: count,
  skippedCount: count,
};

export const importSummary = object({ id: string, at: time, ...counts });

/** A dry run's has no `id`. */
export const importReport = object(
  {
    ...counts,
    withdrawn: count,
    unchanged: count,
    examples: object({
      added: examples({ priceP: count }),
      updated: examples({ fields: array(string) }),
      withdrawn: examples(),
      repriced: examples({ oldPriceP: count, priceP: count }),
    }),
    skipped: array(object({ line: count, reason: string })),
    noteCount: count,
    notes: array(object({ line: count, text: string })),
    columns: array(
      object({
        index: count,
        column: string,
        field: string,
        isChosen: boolean,
        samples: array(string),
      }),
    ),
    choices: object({}, choices),
    sheets: array(string),
    doubts: array(remark),
    warnings: array(remark),
  },
  { id: string, at: time, missing: remark, doubtsKey: string },
);
