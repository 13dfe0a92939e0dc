import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { decimalFromPaise } from '../../../../rules/money.js';
import { sql } from '../../../platform/database/index.js';
import { inBatches } from '../batches.js';
import { descriptionCell } from './descriptions.js';
import { guardText } from '../../../platform/tables/index.js';

const yesOrNo = flag => (flag ? 'yes' : 'no');

const CELLS = {
  sku: product => product.sku,
  title: product => product.title,
  brand: product => product.brand,
  category: product => product.category,
  price: product => decimalFromPaise(product.priceP),
  mrp: product => decimalFromPaise(product.mrpP),
  stock: product => product.onHand,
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
  yield stringify([[...Object.keys(CELLS), ...optionNames]]);

  const cellMakers = Object.values(CELLS);
  function asRow(product) {
    const options = Object.entries(product.options);
    return [
      ...cellMakers.map(cellOf => cellOf(product)),
      ...places.flatMap(place => options[place] ?? ['', '']),
    ].map(value => guardText(String(value ?? '')));
  }
  for await (const products of inBatches(
    ctx,
    sql`select * from product_listings order by id`,
  )) {
    // Some spreadsheets split on semicolons too, which would start a new, unguarded cell.
    yield stringify(products.map(asRow), { quoted_match: /[;\t\r]/ });
  }
}

/** Writes the whole catalogue, as it stood at one moment, in a form that the import reads back. */
export const exportCatalogue = (ctx, destination) =>
  ctx.db.transaction(async () => {
    await ctx.db
      .run`set transaction isolation level repeatable read, read only`;
    await pipeline(csvText(ctx), destination);
  });
