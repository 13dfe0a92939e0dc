import { hash } from 'node:crypto';
import { sql } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { id as idSchema } from '../../platform/schemas.js';
import { BATCH_ROWS, inBatches } from './batches.js';
import { announceChange } from './changes.js';

// Products are staged in a temporary table, `incoming`, and merged from there. So the database
// does the comparing, and this process holds one batch at a time.

const ID = new RegExp(idSchema.pattern);

/** What a stored product `p` becomes, given its row `i`. A null in `i` means "not mentioned". */
const MERGED = {
  group_id: 'coalesce(i.group_id, p.group_id)',
  title: 'i.title',
  brand: 'coalesce(i.brand, p.brand)',
  category: 'coalesce(i.category, p.category)',
  subcategory: 'coalesce(i.subcategory, p.subcategory)',
  description: 'coalesce(i.description, p.description)',
  options: 'coalesce(i.options, p.options)',
  // Pictures that staff uploaded are in no merchant's file, and stay.
  images: `case when i.images <> p.images then i.images || array(
    select image from unnest(p.images) as image where image like '/pictures/%' and image <> all(i.images))
    else p.images end`,
  barcode: "nullif(coalesce(i.barcode, p.barcode), '')",
  price_p: 'i.price_p',
  mrp_p: 'coalesce(i.mrp_p, greatest(i.price_p, nullif(p.mrp_p, p.price_p)))',
  on_hand: 'greatest(coalesce(i.stock, p.on_hand), p.held)',
  sold: 'greatest(i.sold, p.sold)',
  // An older file must not wipe out what buyers have rated since.
  rating: `case when coalesce(i.rating_count, 0) >= p.rating_count
    then coalesce(i.rating, p.rating) else p.rating end`,
  rating_count: 'greatest(i.rating_count, p.rating_count)',
  is_grocery: 'coalesce(i.is_grocery, p.is_grocery)',
  prime_eligible: 'coalesce(i.prime_eligible, p.prime_eligible)',
  try_on_model_url:
    "nullif(coalesce(i.try_on_model_url, p.try_on_model_url), '')",
};

export const merged = column => sql.raw(MERGED[column]);

const columns = sql.raw(Object.keys(MERGED).join());
const storedValues = sql.raw(
  Object.keys(MERGED)
    .map(column => `p.${column}`)
    .join(),
);
const mergedValues = sql.raw(Object.values(MERGED).join());

const groupIdOf = group =>
  ID.test(group) ? group : hash('md5', `group ${group}`);

/** The group of a product that has no variants. */
export const ownGroupId = sql`md5('sku ' || i.sku)::uuid`;

const asRow = (product, place) => ({
  line: product.line ?? place,
  id: newId(),
  group_id: product.group ? groupIdOf(product.group) : null,
  group_is_guessed: product.groupIsGuessed,
  sku: product.sku,
  title: product.title,
  brand: product.brand,
  category: product.category,
  subcategory: product.subcategory,
  description: product.description,
  options: product.options,
  images: product.images,
  barcode: product.barcode,
  price_p: product.priceP,
  mrp_p: product.mrpP,
  stock: product.stock,
  sold: product.sold,
  rating: product.rating,
  rating_count: product.ratingCount,
  is_grocery: product.isGrocery,
  prime_eligible: product.primeEligible,
  try_on_model_url: product.tryOnModelUrl,
});

function stageRows(db, rows) {
  const text = JSON.stringify(rows);
  return db.run`insert into incoming select * from json_populate_recordset(null::incoming, ${text}::text::json)`;
}

/** Fills `incoming` from a list or a stream, then waits for any other save. Call it in a transaction. */
export async function stageProducts({ db }, products, onProgress) {
  await db.run`
    create temporary table incoming (
      line integer, id uuid, group_id uuid, group_is_guessed boolean, sku text, title text, brand text,
      category text, subcategory text, description text, options jsonb, images text[], barcode text,
      price_p bigint, mrp_p bigint, stock integer, sold integer, rating real, rating_count integer,
      is_grocery boolean, prime_eligible boolean, try_on_model_url text)`;
  const batch = [];
  let done = 0;
  for await (const product of products) {
    batch.push(asRow(product, ++done));
    if (batch.length === BATCH_ROWS) {
      await stageRows(db, batch.splice(0));
      onProgress?.({ step: 'reading', done });
    }
  }
  await stageRows(db, batch);
  await db.run`analyze incoming (line, id, sku, group_id, group_is_guessed)`;
  await db.run`select pg_advisory_xact_lock(hashtext('saving products'), 0)`;
  return done;
}

const insertNew = ({ db }, defaultStock) => db.one`
  with added as (
    insert into products (id, group_id, sku, title, brand, category, subcategory, description, options, images,
      barcode, price_p, mrp_p, on_hand, sold, rating, rating_count, is_grocery, prime_eligible, try_on_model_url)
    select id, coalesce(group_id, ${ownGroupId}), sku, title, coalesce(brand, ''), coalesce(category, ''),
      coalesce(subcategory, ''), coalesce(description, ''), coalesce(options, '{}'), coalesce(images, '{}'),
      nullif(barcode, ''), price_p, coalesce(mrp_p, price_p), coalesce(stock, ${defaultStock}), coalesce(sold, 0),
      coalesce(rating, 0), coalesce(rating_count, 0), coalesce(is_grocery, false), coalesce(prime_eligible, true),
      nullif(try_on_model_url, '')
    from incoming i where not exists (select from products where sku = i.sku)
    returning id, group_id
  ), noted as (insert into changed select id, group_id from added)
  select count(*) from added`;

const updateKnown = ({ db }) => db.one`
  with locked as materialized (
    select i.*, p.id as stored_id, p.group_id as old_group_id
    from incoming i join products p on p.sku = i.sku and p.id <> i.id
    where (${storedValues}) is distinct from (${mergedValues})
    order by p.id for no key update of p
  ), updated as (
    update products p set (${columns}) = (${mergedValues}) from locked i where p.id = i.stored_id
    returning p.id, array[p.group_id, i.old_group_id] as group_ids
  ), noted as (insert into changed select id, unnest(group_ids) from updated)
  select count(*) from updated`;

async function announceChanged(ctx, onProgress) {
  const groups = sql`select group_id from changed group by group_id order by min(id::text collate "C")`;
  let done = 0;
  for await (const batch of inBatches(ctx, groups)) {
    await announceChange(
      ctx,
      batch.map(({ groupId }) => groupId),
    );
    done += batch.length;
    onProgress?.({ step: 'indexing', done });
  }
  await ctx.db.run`truncate changed`;
}

/** Merges `incoming` into the catalogue. Updates come last, since checkouts wait for their locks. */
export async function mergeStaged(ctx, { stock = 0, onProgress } = {}) {
  const { db } = ctx;
  await db.run`create temporary table changed (id uuid, group_id uuid)`;
  const { count: added } = await insertNew(ctx, stock);
  if (added >= BATCH_ROWS) {
    await db.run`analyze (skip_locked) products (id, group_id, sku)`;
  }
  await announceChanged(ctx, onProgress);
  const { count: updated } = await updateKnown(ctx);
  await announceChanged(ctx, onProgress);
  await db.run`drop table incoming, changed`;
  return { added, updated };
}

/** Adds or updates products by `sku`. Those with the same `group`, which is any text, are variants. */
export const saveProducts = (ctx, products) =>
  ctx.db.transaction(async () => {
    await stageProducts(ctx, products);
    return mergeStaged(ctx);
  });
