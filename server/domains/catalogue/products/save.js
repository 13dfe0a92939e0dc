import { hash } from 'node:crypto';
import { json, sql } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { runHooks } from '../../../platform/modules.js';
import { id as idSchema } from '../../../platform/schemas.js';
import { BATCH_ROWS } from '../batches.js';
import { openFiler } from '../categories/filing.js';
import { stockCounts } from '../stock/shelf.js';
import { announceChange, lockCatalogue, markEdited } from './changeLog.js';
import { asColumns, FIELDS } from './fields.js';

// Products are staged in a temporary table, `incoming`, and merged from there. So the database
// does the comparing, and this process holds one batch at a time.

const BATCH_CHARACTERS = 500_000;
const ID = new RegExp(idSchema.pattern);

const listOf = (partOf, fields = FIELDS) => sql.raw(fields.map(partOf).join());
const columns = listOf(({ column }) => column);

const differsIn = fields => sql`
  (${listOf(({ column }) => `p.${column}`, fields)}) is distinct from (${listOf(field => field.merged, fields)})`;

const SHOWN = FIELDS.filter(field => !field.isBookkeeping);

/** Whether the incoming row `i` updates the stored product `p`. */
export const isUpdate = differsIn(SHOWN);

/** The names of the fields that it updates. */
export const changedFields = sql`array_remove(array[${sql.join(
  SHOWN.map(
    field =>
      sql`case when ${differsIn([field])} then ${sql.lit(field.name)} end`,
  ),
)}], null)`;

export const merged = name =>
  sql.raw(FIELDS.find(field => field.name === name).merged);

/** The group of a product that has no variants. */
export const ownGroupId = sql`md5('sku ' || i.sku)::uuid`;

/** Joins each incoming row `i` to the product `p` that it names, and that product's `stock`. */
export const knownRows = async ctx => sql`
  incoming i join products p on p.sku = i.sku join (${await stockCounts(ctx)}) stock on stock.product_id = p.id`;

const groupIdOf = group =>
  ID.test(group) ? group : hash('md5', `group ${group}`);

const asRow = (product, place) =>
  Object.assign(asColumns(product), {
    id: newId(),
    sku: product.sku,
    line: product.line ?? place,
    group_id: product.group ? groupIdOf(product.group) : undefined,
    group_is_guessed: product.groupIsGuessed,
    exported_count: product.stockExported,
    lot: product.lot,
  });

/** Waits for any other save, then fills `incoming` from a list or a stream. Call it in a transaction. */
export async function stageProducts(ctx, products, onProgress) {
  const { db } = ctx;
  await lockCatalogue(ctx);
  await db.run`
    create temporary table incoming as
    select 0 as line, false as group_is_guessed, 0 as exported_count, '' as lot,
      id, sku, ${columns} from products with no data`;
  const filer = await openFiler(ctx);
  let batch = '';
  let done = 0;
  let inserting;
  // The next batch is read while the database takes this one.
  async function flush() {
    const rows = `[${batch.slice(1)}]`;
    batch = '';
    await inserting;
    inserting = db.run`insert into incoming select * from json_populate_recordset(null::incoming, ${rows}::text::json)`;
    // It may fail before it is awaited.
    inserting.catch(() => {});
    onProgress?.({ step: 'reading', done });
  }
  for await (const product of products) {
    batch += `,${JSON.stringify(asRow(filer.file(product), ++done))}`;
    if (batch.length > BATCH_CHARACTERS) {
      await flush();
    }
  }
  await flush();
  await inserting;
  await filer.saveNewCategories();
  await db.run`analyze incoming (line, id, sku, group_id, group_is_guessed)`;
  return done;
}

async function updateKnown(ctx) {
  const { count } = await ctx.db.one`
    with next as materialized (
      select p.id, ${isUpdate} as is_update, ${listOf(field => `${field.merged} as ${field.column}`)}
      from ${await knownRows(ctx)} where ${differsIn(FIELDS)}
      order by p.id for no key update of p
    ), updated as (
      update products p set (${columns}) = (${listOf(({ column }) => `next.${column}`)}), ${markEdited(ctx)}
      from next where p.id = next.id
    )
    select count(*) from next where is_update`;
  return count;
}

async function initialValues(ctx, { stock = 0, place }) {
  const filer = await openFiler(ctx);
  const given = { ...filer.file({ ...place }), stockBase: stock };
  await filer.saveNewCategories();
  return Object.fromEntries(
    FIELDS.map(({ name, column, initial }) => [column, given[name] ?? initial]),
  );
}

async function insertNew(ctx, defaults) {
  const now = ctx.clock.now();
  const initial = json(await initialValues(ctx, defaults));
  return ctx.db.run`
    with added as (
      insert into products (id, sku, created_at, updated_at, ${columns})
      select i.id, i.sku, ${now}, ${now}, ${listOf(field => field.added)}
      from incoming i, jsonb_populate_record(null::products, ${initial}) initial
      where not exists (select from products where sku = i.sku)
      returning id)
    insert into stock_counters (product_id) select id from added`;
}

/** Merges `incoming` into the catalogue. `defaults` may give new products a `stock` and a `place`. */
export async function mergeStaged(ctx, defaults = {}) {
  const { db } = ctx;
  const updated = await updateKnown(ctx);
  const added = await insertNew(ctx, defaults);
  if (added >= BATCH_ROWS) {
    await db.run`analyze (skip_locked) products (id, group_id, sku), stock_counters, product_changes`;
  }
  await db.run`drop table incoming`;
  announceChange(ctx);
  return { added, updated };
}

/** Adds or updates products by `sku`. Those with the same `group`, which is any text, are variants. */
export async function saveProducts(ctx, products) {
  const counts = await ctx.db.transaction(async () => {
    await stageProducts(ctx, products);
    return mergeStaged(ctx);
  });
  await runHooks(ctx, 'productsSaved');
  return counts;
}
