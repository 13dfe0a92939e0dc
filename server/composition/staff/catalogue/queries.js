import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';

async function latestProducts({ db }, query) {
  return pageOf(
    await db.many`select * from products where id < ${startAfter(query)} order by id desc limit ${PAGE_ROWS}`,
  );
}

/** The product with that SKU, or else the best matches that shoppers would get from `search`. */
export async function findProducts(ctx, search, query) {
  const { db } = ctx;
  const q = query.q?.trim();
  if (!q) {
    return latestProducts(ctx, query);
  }
  const bySku =
    await db.many`select * from products where sku in (${q}, upper(${q}))`;
  if (bySku.length > 0) {
    return pageOf(bySku);
  }
  const ids = (await search(q)).map(({ id }) => id);
  return pageOf(
    await db.many`
      select * from unnest(${ids}::uuid[]) with ordinality as hits (id, place)
      join products using (id) order by place`,
  );
}

const unendedDeals = now => sql`
  select d.*, p.title, p.sku, case
      when d.claimed = d.quantity then 'soldOut'
      when d.starts_at <= ${now} then 'running'
      when d.members_from <= ${now} then 'membersOnly'
      else 'upcoming' end as state
  from deals d join products p on p.id = d.product_id where d.ends_at > ${now}`;

export async function listDeals({ db, clock }, query) {
  const deals = unendedDeals(clock.now());
  const cursor = startAfter(query);
  return pageOf(
    await db.many`${deals} and d.id < ${cursor} order by d.id desc limit ${PAGE_ROWS}`,
  );
}

export async function productForStaff({ db, clock }, id) {
  const asOf = clock.now();
  const [group, deals] = await Promise.all([
    db.many`select p.* from products chosen join products p using (group_id) where chosen.id = ${id} order by p.id`,
    db.many`${unendedDeals(asOf)} and p.id = ${id} order by d.ends_at`,
  ]);
  const product = found(
    group.find(variant => variant.id === id),
    'product',
  );
  return {
    ...product,
    variants: group.filter(variant => variant !== product),
    deals,
    asOf,
  };
}
