import { sql } from '../../../../platform/database/index.js';
import { IntegerReader, integersFrom } from './integers.js';

export const BATCH_ROWS = 500;

const textHash = sql`hash_record(row(group_id, sku, barcode, title, brand, category, subcategory,
  other_categories, options, attributes, keywords, description, is_grocery))`;

/** All that the analyser reads. */
const TEXT = sql`id, group_id as "groupId", sku, barcode, title, brand, category, subcategory,
  other_categories as "otherCategories", options, attributes, keywords, left(description, 1000) as description,
  is_grocery as "isGrocery", ${textHash} as "textHash"`;

const OFFER = sql`uuid_send(id) || int4send(${textHash}) || int4send((status = 'active')::int)
  || int8send(price_p) || int8send(mrp_p) || int4send(stock) || int4send(prime_eligible::int)
  || int4send(cardinality(images)) || int4send((rating::float8 * 1e6)::int) || int4send(rating_count)
  || int4send(sold) || timestamptz_send(created_at)`;

const readOffer = reader => ({
  id: reader.uuid(),
  textHash: reader.integer(),
  isOnSale: reader.integer() === 1,
  priceP: reader.long(),
  mrpP: reader.long(),
  isInStock: reader.integer() > 0,
  primeEligible: reader.integer() === 1,
  hasPicture: reader.integer() > 0,
  rating: reader.integer() / 1e6,
  ratingCount: reader.integer(),
  sold: reader.integer(),
  createdAt: reader.long(),
  deals: null,
});

// `offset 0` keeps each look-up on its index while an import is outgrowing the statistics.
const listingsBy = (column, ids) => sql`
  unnest(${ids}::uuid[]) as wanted,
  lateral (select * from product_listings where ${sql.id(column)} = wanted offset 0) p`;

// Asked for the rows directly, the planner expects thousands and starts parallel workers.
const listingsIn = ({ after, upTo }) =>
  listingsBy(
    'id',
    sql`array(select id from product_listings where id > ${after} and id <= ${upTo} order by id)`,
  );

const groupsOf = listings => sql`
  select json_agg(product order by id) as products from (
    select ${TEXT}
    from ${listingsBy('group_id', sql`array(select distinct group_id from ${listings} where status = 'active')`)}
    where status = 'active') product
  group by "groupId"`;

async function offersFrom({ db, clock }, listings) {
  const { packed, deals } = await db.one`
    select coalesce(string_agg(${OFFER}, ''), '') as packed, json_agg(nullif(array(
      select jsonb_build_object('id', id, 'priceP', price_p, 'membersFrom', date_part('epoch', members_from),
        'startsAt', date_part('epoch', starts_at), 'endsAt', date_part('epoch', ends_at))
      from deal_listings where product_id = p.id and ends_at > ${clock.now()} and claimed < quantity
      order by ends_at), '{}')) as deals
    from ${listings}`;
  const offers = new IntegerReader(integersFrom(packed)).all(readOffer);
  offers.forEach((offer, at) => (offer.deals = deals[at]));
  return offers;
}

export const readOffers = (ctx, ids) => offersFrom(ctx, listingsBy('id', ids));

export const readOffersIn = (ctx, range) => offersFrom(ctx, listingsIn(range));

export const countProducts = async ({ db }) =>
  (await db.one`select count(*) from product_listings`).count;

/** The groups that these products are in. Each is a list of its variants on sale, with their text. */
export async function readGroupsOf({ db }, ids) {
  const groups = await db.many`${groupsOf(listingsBy('id', ids))}`;
  return groups.map(({ products }) => products);
}

export const textHashesIn = range =>
  sql`select ${textHash} from ${listingsIn(range)} where status = 'active'`;

/** The `groups` whose first variant on sale is in the range, as JSON, and the range's `textHashes`. */
export const readGroupsStartingIn = ({ db }, range) => db.one`
  select coalesce(json_agg(products), '[]')::text as groups, array(${textHashesIn(range)})::text as text_hashes
  from (${groupsOf(listingsIn(range))} having bool_and(id > ${range.after})) starting`;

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
