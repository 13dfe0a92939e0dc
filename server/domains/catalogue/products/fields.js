import { tidyAttributes } from '../../../../rules/attributes.js';
import {
  DECLARATIONS,
  GST_RATES_BP,
  HSN,
  PRODUCT_LIMITS as LIMITS,
  PRODUCT_STATUSES,
} from '../../../../rules/products.js';
import { remembering } from '../../../platform/remembering.js';
import {
  array,
  boolean,
  enumOf,
  nullable,
  object,
  text,
} from '../../../platform/schemas.js';
import { namedValues, placeSchema, price, shortText } from './schemas.js';

// A figure that is still the one that we exported is no new count.
const COUNT = 'nullif(i.last_count, i.exported_count)';
const SHIPPED = 'stock.sold - stock.unshipped';

// Our export repeats the price of a product that has no MRP.
const GIVES_MRP =
  '(i.mrp_p is not null and (i.exported_count is null or i.mrp_p is distinct from i.price_p))';

// A file repeats the same few sizes and colours on every row.
const tidyJson = remembering(json => tidyAttributes(JSON.parse(json)));
const tidyNamedValues = values => tidyJson(JSON.stringify(values));

const emptyIsNull = column => ({
  added: `nullif(i.${column}, '')`,
  merged: `nullif(coalesce(i.${column}, p.${column}), '')`,
});

/**
 * Every column of `products` that a save writes. A null in the incoming row means "not mentioned".
 *
 * - `initial`: the value of a new product that does not mention it.
 * - `schema`: what staff may set it to. Without one they cannot.
 * - `tidy(value)`: applied to whatever is written.
 * - `from`: the key under which a caller gives it, if not its own.
 * - `added`, `merged`: SQL for a new and a stored product's value, where "the incoming one if there
 *   is one" will not do. `i` is the incoming row, `p` the stored one and `stock` its counters.
 * - `isBookkeeping`: a change to it alone does not count as an update.
 */
const DECLARED = {
  groupId: { added: "coalesce(i.group_id, md5('sku ' || i.sku)::uuid)" },
  title: { schema: text(LIMITS.title) },
  brand: { initial: '', schema: shortText },
  category: { initial: '', schema: shortText },
  subcategory: {
    initial: '',
    schema: shortText,
    added:
      "coalesce(i.subcategory, case when i.category is null then initial.subcategory end, '')",
    merged:
      "coalesce(i.subcategory, case when i.category <> p.category then '' end, p.subcategory)",
  },
  otherCategories: {
    initial: [],
    schema: array(placeSchema, LIMITS.otherCategories),
    merged: `case when not (i.other_categories @> p.other_categories and i.other_categories <@ p.other_categories)
      then i.other_categories else p.other_categories end`,
  },
  description: { initial: '', schema: text(LIMITS.description, 0) },
  keywords: { initial: '', schema: text(LIMITS.keywords, 0) },
  options: {
    initial: {},
    schema: namedValues(LIMITS.options),
    tidy: tidyNamedValues,
  },
  // A file that has a column for one of these leaves the others alone, and a null removes one.
  attributes: {
    initial: {},
    schema: namedValues(LIMITS.attributes),
    tidy: tidyNamedValues,
    added: "jsonb_strip_nulls(coalesce(i.attributes, '{}'))",
    merged: "jsonb_strip_nulls(p.attributes || coalesce(i.attributes, '{}'))",
  },
  declarations: {
    initial: {},
    schema: object(
      {},
      Object.fromEntries(
        Object.keys(DECLARATIONS).map(name => [name, text(LIMITS.declaration)]),
      ),
    ),
    added: "jsonb_strip_nulls(coalesce(i.declarations, '{}'))",
    merged:
      "jsonb_strip_nulls(p.declarations || coalesce(i.declarations, '{}'))",
  },
  images: {
    initial: [],
    // Staff's uploads are in no merchant's file, and stay. So does their order, until the file's pictures change.
    merged: `case when i.images <> p.images and not (i.images <@ p.images and i.images @> array(
        select image from unnest(p.images) as image where image not like '/pictures/%'))
      then i.images || array(
        select image from unnest(p.images) as image where image like '/pictures/%' and image <> all(i.images))
      else p.images end`,
  },
  barcode: {
    schema: nullable({ ...text(48), pattern: '^[0-9A-Za-z]{4,48}$' }),
    ...emptyIsNull('barcode'),
  },
  priceP: { schema: price },
  mrpP: {
    schema: price,
    added: 'coalesce(i.mrp_p, i.price_p)',
    merged:
      'coalesce(i.mrp_p, greatest(i.price_p, case when p.has_mrp then p.mrp_p end), p.mrp_p)',
  },
  hasMrp: {
    added: GIVES_MRP,
    merged: `(p.has_mrp or ${GIVES_MRP})`,
    isBookkeeping: true,
  },
  upcomingPrices: {
    initial: [],
    merged:
      "coalesce(i.upcoming_prices, case when i.price_p <> p.price_p then '[]' else p.upcoming_prices end)",
  },
  hsn: { schema: nullable({ ...text(8), pattern: HSN.source }) },
  gstRateBp: { schema: nullable({ type: 'integer', enum: GST_RATES_BP }) },
  status: { initial: 'active', schema: enumOf(PRODUCT_STATUSES) },
  lastCount: {
    from: 'stock',
    merged: `coalesce(${COUNT}, p.last_count)`,
    isBookkeeping: true,
  },
  shippedAtCount: {
    initial: 0,
    merged: `case when ${COUNT} is null then p.shipped_at_count else ${SHIPPED} end`,
    isBookkeeping: true,
  },
  // A count is of the shelf, which still holds what is sold and not yet shipped.
  stockBase: {
    initial: 0,
    added: 'coalesce(i.last_count, initial.stock_base)',
    merged: `coalesce(${COUNT} - stock.adjusted + ${SHIPPED}, p.stock_base)`,
  },
  soldElsewhere: {
    from: 'sold',
    initial: 0,
    merged: 'greatest(i.sold_elsewhere - stock.sold, p.sold_elsewhere)',
  },
  // An older file must not wipe out what buyers have rated since.
  rating: {
    initial: 0,
    merged: `case when coalesce(i.rating_count, 0) >= p.rating_count
      then coalesce(i.rating, p.rating) else p.rating end`,
  },
  ratingCount: {
    initial: 0,
    merged: 'greatest(i.rating_count, p.rating_count)',
  },
  isGrocery: { initial: false, schema: boolean },
  primeEligible: { initial: true, schema: boolean },
  tryOnModelUrl: {
    schema: nullable({
      ...text(LIMITS.address),
      pattern: '^(https://|/[\\w])[!-~]+$',
    }),
    ...emptyIsNull('try_on_model_url'),
  },
};

export const columnOf = name => name.replace(/[A-Z]/g, '_$&').toLowerCase();

export const FIELDS = Object.entries(DECLARED).map(([name, declared]) => {
  const column = columnOf(name);
  return {
    name,
    column,
    from: name,
    added: `coalesce(i.${column}, initial.${column})`,
    merged: `coalesce(i.${column}, p.${column})`,
    ...declared,
  };
});

/** The fields that a product mentions, under their columns' names. */
export function asColumns(product) {
  const row = {};
  for (const { column, from, tidy } of FIELDS) {
    const value = product[from];
    if (value !== undefined) {
      row[column] = tidy && value ? tidy(value) : value;
    }
  }
  return row;
}

export const editableFields = Object.fromEntries(
  FIELDS.flatMap(({ name, schema }) => (schema ? [[name, schema]] : [])),
);
