import { addDays, istDay } from '../../../../rules/time.js';

export const SALES_COUNTED = 'salesCounted';

const TRENDING_DAYS = 7;
const TRENDING_ITEMS = 50;
const PARTNERS = 12;

export const firstTrendingDay = ({ clock }) =>
  addDays(istDay(clock.now()), 1 - TRENDING_DAYS);

/** What was ordered most this week. Each day counts for half as much again as the one before. */
export function listTrending(ctx, { grocery }) {
  const firstDay = firstTrendingDay(ctx);
  return ctx.db.many`
    select group_id from generate_series(0, ${TRENDING_DAYS}::integer - 1) as days_in, lateral (
      select group_id, orders from daily_sales
      where day = ${firstDay}::date + days_in and is_grocery = ${grocery} and orders > 0
      order by orders desc limit ${TRENDING_ITEMS}) best
    group by group_id order by sum(orders * 1.5 ^ days_in) desc, group_id limit ${TRENDING_ITEMS}`;
}

/** What shares orders with each of `groupIds`, as `{withGroupId, groupId}`, the most frequent first. */
export const boughtWith = ({ db }, groupIds) => db.many`
  select with_group_id, other_group_id as group_id
  from unnest(${groupIds}::uuid[]) as with_group_id, lateral (
    select other_group_id, orders from bought_together where group_id = with_group_id and orders > 0
    order by orders desc, other_group_id limit ${PARTNERS}) partners
  order by orders desc, other_group_id`;
