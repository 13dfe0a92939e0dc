import { productFields, productSchema } from '../../domains/catalogue/index.js';
import { bannerSchema } from '../../domains/discovery/index.js';
import { addressSchema } from '../../domains/identity/index.js';
import {
  array,
  boolean,
  count,
  enumOf,
  nullable,
  object,
  string,
  time,
} from '../../platform/schemas.js';

export const frontRowKind = enumOf([
  'pickedForYou',
  'recentlyViewed',
  'becauseYouViewed',
  'buyAgain',
  'trending',
  'topSellers',
]);

export const row = object(
  {
    kind: enumOf([
      ...frontRowKind.enum,
      'category',
      'boughtTogether',
      'similar',
    ]),
    items: array(object({ ...productFields, variantCount: count })),
  },
  { about: string, hindiName: nullable(string), parent: nullable(string) },
);

const rows = array(row);

const categories = array(
  object({
    name: string,
    hindiName: nullable(string),
    parent: nullable(string),
    picture: nullable(string),
    isGrocery: boolean,
    hasSubcategories: boolean,
  }),
);

export const frontPage = object({
  now: time,
  address: nullable(addressSchema),
  categories,
  banners: array(bannerSchema),
  categoryCount: count,
  deals: array(productSchema),
  rows,
});

export const categoryPage = object(
  { categories, rows },
  { subcategories: categories },
);

export const dealsPage = object({ now: time, items: array(productSchema) });

export const relatedPage = object({ now: time, rows });
