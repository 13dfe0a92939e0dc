import { longest } from '../../../../harness/fullLists.js';
import { addProducts } from '../../../../harness/products.js';
import { PRODUCT_LIMITS as LIMITS } from '../../../../rules/products.js';
import { PAGE_ROWS } from '../../../../server/platform/paging.js';
import { copyRow, many, PAST_MOST_LIMITS } from './filling.js';

const MAX_CATEGORIES = 10_000;
const PAST_LISTED_SECTIONS = 1001;
const PAST_LISTED_ROWS = 1001;
const PAST_A_WHOLE_ROW = 41;
const SHADES = 32;
// The first variant's page lists those of its shade, and then the earliest.
const EARLY_VARIANTS = 4 * SHADES;

const longName = start => longest(LIMITS.name, `${start} `);

const namedValues = count =>
  Object.fromEntries(many(count, at => [longName(at), longName(at)]));

const pictureAddress = n =>
  `https://pictures.example/${n}/`.padEnd(LIMITS.address, 'x');

/** All that a list shows of a product, at its longest. */
const wordyCard = n => ({
  title: longest(LIMITS.title, `Kettle ${n} `),
  brand: longName(n),
  options: namedValues(LIMITS.options),
  images: many(LIMITS.pictures, pictureAddress),
  priceP: 1000,
});

const variant = n => ({
  ...((n < EARLY_VARIANTS || n % SHADES === 0) && wordyCard(0)),
  ...(n === 0 && {
    description: longest(LIMITS.description),
    attributes: namedValues(LIMITS.attributes),
    barcode: '8901030865275',
  }),
  group: 'thread',
  options: { Shade: `No ${n % SHADES}`, Size: String(Math.floor(n / SHADES)) },
});

async function fillCategories(potli) {
  const { count } = await potli.ctx.db.one`select count(*) from categories`;
  const others = many(MAX_CATEGORIES - count - 2 * PAST_LISTED_SECTIONS, n => ({
    category: longName(`Other ${n}`),
    subcategory: '',
  }));
  await addProducts(
    potli,
    many(PAST_LISTED_SECTIONS, n => ({
      category: longName(n),
      subcategory: longName(n),
      otherCategories: others.splice(0, LIMITS.otherCategories),
      images: [pictureAddress(0)],
    })),
  );
}

async function fillImports(potli, admin, { sku }) {
  const rows = many(PAST_LISTED_ROWS, n => `${longest(LIMITS.sku, `${n}`)},x`);
  const { body } = await admin.upload(
    '/catalogue/import?yes=true',
    ['sku,price', `${sku},10`, ...rows].join('\n'),
  );
  await copyRow(potli, { table: 'import_reports', count: PAGE_ROWS });
  return body.id;
}

/** Gives many wordy `products`, and the `ids` of the largest records. */
export async function fillCatalogue(potli, admin) {
  const products = await addProducts(
    potli,
    many(PAST_MOST_LIMITS, n => ({
      ...wordyCard(n),
      isGrocery: n >= PAST_MOST_LIMITS - PAST_A_WHOLE_ROW,
      rating: 5,
      ratingCount: 1000,
    })),
  );
  const [varied] = await addProducts(potli, many(LIMITS.variants, variant));
  await fillCategories(potli);
  return {
    products,
    ids: {
      products: varied.id,
      p: varied.id,
      barcodes: varied.barcode,
      imports: await fillImports(potli, admin, products[0]),
    },
  };
}
