import { addressSchema } from '../addresses/index.js';
import { productFields, productSchema } from '../catalogue/index.js';
import {
  array,
  boolean,
  count,
  nullable,
  object,
  oneOf,
  string,
  time,
} from '../platform/schemas.js';

export const frontRowKind = oneOf([
  'pickedForYou',
  'recentlyViewed',
  'becauseYouViewed',
  'buyAgain',
  'trending',
  'topSellers',
]);

export const row = object(
  {
    kind: oneOf([
      ...frontRowKind.enum,
      'category',
      'boughtTogether',
      'similar',
    ]),
    items: array(object({ ...productFields, variantCount: count })),
  },
  { about: string },
);

const rows = array(row);

const categories = array(
  object({
    name: string,
    picture: nullable(string),
    isGrocery: boolean,
    hasSubcategories: boolean,
  }),
);

export const frontPage = object({
  now: time,
  address: nullable(addressSchema),
  categories,
  categoryCount: count,
  deals: array(productSchema),
  rows,
});

export const categoryPage = object({ categories, rows });

export const dealsPage = object({ now: time, items: array(productSchema) });

export const relatedPage = object({ now: time, rows });
