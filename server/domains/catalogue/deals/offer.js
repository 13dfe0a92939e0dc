import { sql } from '../../../platform/database/index.js';
import { lowestGroceryPrice } from '../products/prices.js';

// In these fragments `d` is a deal and `p` its product.

/** The MRP may have risen since the deal was made, so the grocery cap is applied on reading too. */
export const offeredPrice = sql`greatest(d.price_p,
  case when p.is_grocery then ${lowestGroceryPrice(sql`p.mrp_p`)} end)`;

/** Why shoppers are not shown the deal at all, or null if they are. */
export const whyNotOffered = sql`case
  when p.status <> 'active' then p.status when ${offeredPrice} >= p.price_p then 'notCheaper' end`;

export const phaseAt = at =>
  sql`deal_phase(d.members_from, d.starts_at, d.ends_at, ${at})`;

/** Joins the running or next deal of `p`, as it stands for this shopper. */
export const joinDeal = ({ clock }, userId) => sql`
  left join lateral (
    select case when is_open and left_for_you > 0 then price_p end as deal_price_p,
      json_build_object(
        'id', id, 'priceP', price_p, 'regularPriceP', p.price_p,
        'lowestPriceP', lowest_price_before(p.id, p.price_p, greatest(starts_at, made_at)),
        'membersFrom', members_from, 'startsAt', starts_at, 'endsAt', ends_at,
        'quantity', quantity, 'left', quantity - claimed, 'limitPerShopper', limit_per_shopper,
        'leftForYou', left_for_you, 'isOpen', is_open, 'applies', is_open and left_for_you > 0) as deal
    from (
      select d.id, d.made_at, d.members_from, d.starts_at, d.ends_at, d.quantity, d.claimed, d.limit_per_shopper,
        ${offeredPrice} as price_p,
        case ${phaseAt(sql`me.at`)} when 'running' then true
          when 'membersOnly' then coalesce(
            (select is_member_at(member_until, me.at) from user_profiles where id = me.user_id), false)
          else false end as is_open,
        least(d.quantity - d.claimed, d.limit_per_shopper - coalesce(
          (select qty from deal_claims where user_id = me.user_id and deal_id = d.id), 0)) as left_for_you
      from deals d, (select ${userId ?? null}::uuid as user_id, ${clock.now()}::timestamptz as at) me
      where d.product_id = p.id and d.ends_at > me.at and ${whyNotOffered} is null
      order by d.ends_at limit 1) next_deal
  ) offer on true`;
