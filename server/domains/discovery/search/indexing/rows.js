import { ROLES } from './postings.js';

// A start reads every product's analysis, so it is stored in the form that is quickest to read:
// an array for each variant, of these fields, with each list as one string.
const FACTS =
  'id textHash titleHash sku barcode isGrocery niches kind title places facts'.split(
    ' ',
  );
const FIELDS = [...FACTS, ...ROLES];

export const FIRST_ROLE = FACTS.length;

/** No word holds it, and JSON need not escape it. */
export const SEPARATOR = '\x7f';

/** A field that is the same as in the variant before is null. */
export const asRow = (variant, at, variants) =>
  FIELDS.map(name =>
    at > 0 && variant[name] === variants[at - 1][name] ? null : variant[name],
  );

/** What `add` gives for each item of a list, or null for null. */
export function itemsOf(list, add) {
  if (list === null) {
    return null;
  }
  const items = [];
  for (let start = 0; start < list.length;) {
    const found = list.indexOf(SEPARATOR, start);
    const end = found < 0 ? list.length : found;
    items.push(add(list.slice(start, end)));
    start = end + 1;
  }
  return items;
}
