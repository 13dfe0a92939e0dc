import { DECLARATIONS } from '../../../../../rules/products.js';
import { readPairs } from '../cells/pairs.js';

const fields = list => new Set(list.split(/\s+/));

const SHARED =
  fields(`title brand category subcategory type otherCategories description keywords
  specifications attribute variantName hsn gstRate cgstRate taxIncluded status withdrawn currency
  rating ratingCount grocery memberDelivery ${Object.keys(DECLARATIONS).join(' ')}`);
const OF_THE_PARENT = fields('title description');
const OF_THE_PRICE = fields(
  'price mrp discount discountType saleStarts saleEnds saleDates saleIsOn',
);

// As in `[S]Size=M`, which stands where the name belongs.
const OPTIONS_AS_TITLE = /^\[\w+\].+=/;

const columnsFor = ({ plan }, wanted) =>
  plan.uses
    .filter(({ field }) => wanted.has(field))
    .map(({ column }) => column);

export const hasPrice = row =>
  row.plan.prices.some(({ column }) => /[^0.\s]/.test(row.cells[column.index]));

function copy(from, to, columns, { isOverruling } = {}) {
  for (const { index } of columns) {
    if (from.cells[index].trim() && (isOverruling || !to.cells[index].trim())) {
      to.cells[index] = from.cells[index];
    }
  }
}

export const inheritPrice = (row, from) =>
  copy(from, row, columnsFor(row, OF_THE_PRICE), { isOverruling: true });

/** Fills a variant's empty cells from the first row of its item. */
export function inheritFromFirst(row, first) {
  const namedOptions = row.plan.options.flatMap(({ name, column }) =>
    name && !row.text('title') ? column : [],
  );
  copy(first, row, [...namedOptions, ...columnsFor(row, SHARED)]);
}

/** A parent also names and describes its variants, and prices those that have no price. */
export function inheritFromParent(row, parent) {
  row.parent = parent;
  if (OPTIONS_AS_TITLE.test(row.text('title'))) {
    row.listedOptions = row.readExtra('title', readPairs);
  }
  copy(parent, row, columnsFor(row, OF_THE_PARENT), {
    isOverruling: true,
  });
  copy(parent, row, columnsFor(row, SHARED));
  if (!hasPrice(row)) {
    inheritPrice(row, parent);
  }
}
