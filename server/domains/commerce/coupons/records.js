import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';

/** Gives the new coupon's row, or nothing when its code is taken. */
export function createCoupon({ db, clock }, coupon) {
  const { code, kind, percent = null, maxOffP = null, amountP = null } = coupon;
  const { minimumP = 0, startsAt = clock.now(), endsAt = null } = coupon;
  const { categories = [], brands = [], firstOrderOnly = false } = coupon;
  const { isListed = false, usesPerNumber = null, maxUses = null } = coupon;
  return db.one`
    insert into coupons (id, code, kind, percent, max_off_p, amount_p,
      minimum_p, starts_at, ends_at, categories, brands, first_order_only,
      is_listed, uses_per_number, max_uses, uses_left)
    values (${newId()}, ${code}, ${kind}, ${percent}, ${maxOffP}, ${amountP},
      ${minimumP}, ${startsAt}, ${endsAt}, ${categories}, ${brands}, ${firstOrderOnly},
      ${isListed}, ${usesPerNumber}, ${maxUses}, ${maxUses})
    on conflict (code) do nothing returning *`;
}

/** Orders already made keep it. Gives whether it was still to end. */
export const endCoupon = async ({ db, clock }, id) =>
  (await db.run`
    update coupons set ends_at = ${clock.now()}
    where id = ${id} and coalesce(ends_at > ${clock.now()}, true)`) > 0;

const withUse = ({ clock }) => sql`
  select coupons.*, used.*, case
    when ends_at <= ${clock.now()} then 'ended'
    when starts_at > ${clock.now()} then 'upcoming'
    when uses_left = 0 then 'usedUp' else 'running' end as state
  from coupons, lateral (
    select count(*) as uses, count(*) filter (where placed_at is null) as unpaid_uses,
      coalesce(sum(coupon_p), 0) as given_p, coalesce(sum(total_p), 0) as sales_p
    from orders where coupon_code = code and status <> 'cancelled') used`;

export const couponWithUse = async (ctx, id) =>
  found(await ctx.db.one`${withUse(ctx)} where id = ${id}`, 'coupon');

export const listCoupons = async (ctx, query) =>
  pageOf(
    await ctx.db.many`
      ${withUse(ctx)} where id < ${startAfter(query)} order by id desc limit ${PAGE_ROWS}`,
  );

export const listCouponOrders = async ({ db }, id, query) =>
  pageOf(
    await db.many`
      select id, number, status, coupon_p, total_p, created_at from orders
      where coupon_code = (select code from coupons where id = ${id}) and id < ${startAfter(query)}
      order by id desc limit ${PAGE_ROWS}`,
  );

/** The old name stays beside the new, since another category may have a subcategory of that name. */
export function followCategory({ db }, move) {
  const [from, to] = [move.from, move.to].map(
    ({ category, subcategory }) => subcategory || category,
  );
  return db.run`
    update coupons set categories = array_append(categories, ${to})
    where ${from} = any(categories) and ${to} <> all(categories)`;
}
