import { pipeline } from 'node:stream/promises';
import { decimalFromPaise } from '../../../../rules/money.js';
import { DECLARATIONS } from '../../../../rules/products.js';
import { sql } from '../../../platform/database/index.js';
import { csvOfQuery } from '../../../platform/tables/index.js';
import { columnOf } from '../products/fields.js';
import { ON_SHELF, SOLD_IN_ALL, stockCounts } from '../stock/shelf.js';
import { placesCell } from './cells/categories.js';
import { descriptionCell } from './cells/descriptions.js';

const yesOrNo = flag => (flag ? 'yes' : 'no');

// In other files, a column named Net Quantity tells variants apart.
const headingOf = name =>
  name === 'netQuantity' ? 'net_contents' : columnOf(name);

const CELLS = {
  sku: product => product.sku,
  title: product => product.title,
  brand: product => product.brand,
  category: product => product.category,
  price: product => decimalFromPaise(product.priceP),
  mrp: product => decimalFromPaise(product.mrpP),
  stock: product => product.onShelf,
  subcategory: product => product.subcategory,
  group_id: product => product.groupId,
  barcode: product => product.barcode,
  grocery: product => yesOrNo(product.isGrocery),
  member_delivery: product => yesOrNo(product.primeEligible),
  rating: product => product.rating,
  rating_count: product => product.ratingCount,
  sold: product => product.sold,
  images: product => product.images.join(' '),
  try_on_model: product => product.tryOnModelUrl,
  description: product => descriptionCell(product.description),
  status: product => product.status,
  hsn: product => product.hsn,
  gst_rate: ({ gstRateBp }) => (gstRateBp === null ? '' : gstRateBp / 100),
  stock_exported: product => product.onShelf,
  keywords: product => product.keywords,
  other_categories: product => placesCell(product.otherCategories),
  upcoming_prices: ({ upcomingPrices }) =>
    upcomingPrices
      .map(({ at, priceP }) => `${at}=${decimalFromPaise(priceP)}`)
      .join(' '),
  attributes: ({ attributes }) =>
    Object.keys(attributes).length > 0 ? JSON.stringify(attributes) : '',
  ...Object.fromEntries(
    Object.keys(DECLARATIONS).map(name => [
      headingOf(name),
      product => product.declarations[name],
    ]),
  ),
};

async function* csvText(ctx) {
  const { most } = await ctx.db.one`
    select max((select count(*) from jsonb_object_keys(options))) as most
    from (select distinct options from products) as used`;
  const places = Array.from({ length: most }, (_, place) => place);
  const optionNames = places.flatMap(place => [
    `option${place + 1}_name`,
    `option${place + 1}_value`,
  ]);
  const cellMakers = Object.values(CELLS);
  function cellsOf(product) {
    const options = Object.entries(product.options);
    return [
      ...cellMakers.map(cellOf => cellOf(product)),
      ...places.flatMap(place => options[place] ?? ['', '']),
    ];
  }
  const everyProduct = sql`
    select p.*, ${SOLD_IN_ALL} as sold, ${ON_SHELF} as on_shelf
    from products p join (${await stockCounts(ctx)}) stock on product_id = id order by id`;
  yield* csvOfQuery(ctx, {
    query: everyProduct,
    headings: [...Object.keys(CELLS), ...optionNames],
    cellsOf,
  });
}

/** Writes the whole catalogue, as it stood at one moment, in a form that the import reads back. */
export const exportCatalogue = (ctx, destination) =>
  ctx.db.inLane('bulk', () =>
    ctx.db.transaction(async () => {
      // Writing to a full pipe stops the whole process, which PostgreSQL would take for a freeze.
      await ctx.db.run`
        set transaction isolation level repeatable read, read only;
        set local idle_in_transaction_session_timeout = 0`;
      await pipeline(csvText(ctx), destination);
    }),
  );
