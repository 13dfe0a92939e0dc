import { MAX, NIL } from 'uuid';
import { sql } from '../../../../platform/database/index.js';

/** All that the analyser reads. */
const TEXT = sql`p.group_id, p.sku, p.barcode, p.title, p.brand, p.category, p.subcategory,
  p.other_categories, p.options, p.attributes, p.keywords, p.description, p.is_grocery`;

export const textHash = sql`hash_record(row(${TEXT}))`;

const offer = ({ clock }) => sql`
  p.id, ${textHash} as "textHash", p.status = 'active' as "isOnSale", p.price_p as "priceP", p.mrp_p as "mrpP",
  p.stock > 0 as "isInStock", p.prime_eligible as "primeEligible", p.images <> '{}' as "hasPicture", p.rating,
  p.rating_count as "ratingCount", p.sold, date_part('epoch', p.created_at) as "createdAt",
  (select json_agg(json_build_object('id', id, 'priceP', price_p,
      'membersFrom', date_part('epoch', members_from), 'startsAt', date_part('epoch', starts_at),
      'endsAt', date_part('epoch', ends_at)) order by ends_at)
    from deal_listings where product_id = p.id and ends_at > ${clock.now()} and claimed < quantity) as deals`;

// `offset 0` keeps each look-up on its index while an import is outgrowing the statistics.
const listingsBy = (column, ids) => sql`
  unnest(${ids}::uuid[]) as wanted (id),
  lateral (select * from product_listings where ${sql.id(column)} = wanted.id offset 0) p`;

// As one JSON text, which is read several times faster than so many rows.
async function offersFrom(ctx, listings) {
  const { offers } = await ctx.db.one`
    select json_agg(offer) as offers from (select p.group_id as "groupId", ${offer(ctx)} from ${listings}) offer`;
  return offers ?? [];
}

export const readOffers = (ctx, ids) => offersFrom(ctx, listingsBy('id', ids));

export const readOffersIn = (ctx, { after, upTo }) =>
  offersFrom(
    ctx,
    listingsBy(
      'id',
      sql`array(select id from product_listings where id > ${after} and id <= ${upTo} order by id)`,
    ),
  );

export const countProducts = async ({ db }) =>
  (await db.one`select count(*) from product_listings`).count;

/** Ranges of ids that cover the catalogue, with `size` products in each. */
export async function* idRanges({ db }, size) {
  for (let after = NIL; after !== MAX;) {
    const [last] = await db.many`
      select id from product_listings where id > ${after} order by id offset ${size - 1} limit 1`;
    const upTo = last?.id ?? MAX;
    yield { after, upTo };
    after = upTo;
  }
}

async function variantsOnSale(ctx, groupIds, columns) {
  const groups = new Map();
  const products = await ctx.db.many`
    select ${TEXT}, ${columns} from ${listingsBy('group_id', groupIds)}
    where p.status = 'active' order by p.id`;
  products.forEach(({ groupId }) => groups.set(groupId, []));
  products.forEach(product => groups.get(product.groupId).push(product));
  return [...groups.values()];
}

/** The text and the offer of each variant on sale, as a list for each group. */
export const readGroups = (ctx, groupIds) =>
  variantsOnSale(ctx, groupIds, offer(ctx));

export const readGroupTexts = (ctx, groupIds) =>
  variantsOnSale(ctx, groupIds, sql`p.id, ${textHash} as text_hash`);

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
