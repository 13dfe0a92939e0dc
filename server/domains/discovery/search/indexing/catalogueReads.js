import { sql } from '../../../../platform/database/index.js';

export const BATCH_ROWS = 500;

const textHash = sql`hash_record(row(group_id, sku, barcode, title, brand, category, subcategory,
  other_categories, options, attributes, keywords, description, is_grocery))`;

/** All that the analyser reads. */
const TEXT = sql`id, group_id as "groupId", sku, barcode, title, brand, category, subcategory,
  other_categories as "otherCategories", options, attributes, keywords, left(description, 1000) as description,
  is_grocery as "isGrocery", ${textHash} as "textHash"`;

// A start reads a million of these, and an array is the quickest JSON to write and to read.
const packedOffer = ({ clock }) => sql`json_build_array(id,
  array[${textHash}, (status = 'active')::int, price_p, mrp_p, stock, prime_eligible::int, cardinality(images),
    rating * 1e6, rating_count, sold, date_part('epoch', created_at) * 1e3]::bigint[],
  (select json_agg(json_build_object('id', id, 'priceP', price_p,
      'membersFrom', date_part('epoch', members_from), 'startsAt', date_part('epoch', starts_at),
      'endsAt', date_part('epoch', ends_at)) order by ends_at)
    from deal_listings where product_id = p.id and ends_at > ${clock.now()} and claimed < quantity))`;

const unpackOffer = ([id, numbers, deals]) => ({
  id,
  textHash: numbers[0],
  isOnSale: numbers[1] === 1,
  priceP: numbers[2],
  mrpP: numbers[3],
  isInStock: numbers[4] > 0,
  primeEligible: numbers[5] === 1,
  hasPicture: numbers[6] > 0,
  rating: numbers[7] / 1e6,
  ratingCount: numbers[8],
  sold: numbers[9],
  createdAt: numbers[10],
  deals,
});

// `offset 0` keeps each look-up on its index while an import is outgrowing the statistics.
const listingsBy = (column, ids) => sql`
  unnest(${ids}::uuid[]) as wanted,
  lateral (select * from product_listings where ${sql.id(column)} = wanted offset 0) p`;

// So does `order by` for a range.
const listingsIn = ({ after, upTo }) =>
  sql`(select * from product_listings where id > ${after} and id <= ${upTo} order by id) p`;

const groupsOf = listings => sql`
  ${listingsBy('group_id', sql`array(select distinct group_id from ${listings} where status = 'active')`)}
  where status = 'active'`;

async function offersFrom(ctx, listings) {
  const { offers } = await ctx.db.one`
    select json_agg(${packedOffer(ctx)}) as offers from ${listings}`;
  return offers?.map(unpackOffer) ?? [];
}

export const readOffers = (ctx, ids) => offersFrom(ctx, listingsBy('id', ids));

export const readOffersIn = (ctx, range) => offersFrom(ctx, listingsIn(range));

export const countProducts = async ({ db }) =>
  (await db.one`select count(*) from product_listings`).count;

/** The groups that these products are in. Each is a list of its variants on sale, with their text and `offer`. */
export async function readGroupsOf(ctx, ids) {
  const groups = await ctx.db.many`
    select json_agg(product order by id) as products
    from (select ${TEXT}, ${packedOffer(ctx)} as offer from ${groupsOf(listingsBy('id', ids))}) product
    group by "groupId"`;
  return groups.map(({ products }) =>
    products.map(each => ({ ...each, offer: unpackOffer(each.offer) })),
  );
}

export const textHashesIn = range =>
  sql`select ${textHash} from ${listingsIn(range)} where status = 'active'`;

/** The `groups` whose first variant on sale is in the range, as JSON, and the range's `textHashes`. */
export const readGroupsStartingIn = ({ db }, range) => db.one`
  select coalesce(json_agg(products), '[]')::text as groups, array(${textHashesIn(range)})::text as text_hashes
  from (
    select json_agg(product order by id) as products from (select ${TEXT} from ${groupsOf(listingsIn(range))}) product
    group by "groupId" having bool_and(id > ${range.after})) starting`;

// A snapshot says which transactions had committed. A change is new to it if its transaction
// began later, or was still running.
const asSnapshot = text => sql`(select ${text}::text::pg_snapshot)`;

const changesAfter = snapshot => sql`(
  (select product_id from catalogue_changes
    where xid >= pg_snapshot_xmax(${asSnapshot(snapshot)}) and xid < pg_snapshot_xmax(pg_current_snapshot())
    order by xid)
  union all
  select product_id from pg_snapshot_xip(${asSnapshot(snapshot)}) as running,
    lateral (select product_id from catalogue_changes where xid between running and running order by xid) change)`;

export const hasChangedAfter = snapshot =>
  sql`exists ${changesAfter(snapshot)}`;

/** Today's `snapshot`, taken at `atS`, and the `ids` of the products changed since the given one, run together. */
export const readChanges = ({ db }, snapshot = null) => db.one`
  select pg_current_snapshot()::text as snapshot, date_part('epoch', statement_timestamp()) as at_s,
    pg_snapshot_xmax(pg_current_snapshot()) < pg_snapshot_xmax(${asSnapshot(snapshot)}) as was_rewound,
    (select coalesce(string_agg(product_id::text, ''), '')
      from (select distinct product_id from ${changesAfter(snapshot)} change order by 1) changed) as ids`;
