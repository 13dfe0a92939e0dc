import { sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { idList } from './lists.js';
import { lowestGroceryPrice } from './prices.js';

/** A Product's columns, for `select ${productColumns} from products p ${joinDeal(ctx, userId)}`. */
export const productColumns = sql`
  p.id, p.group_id, p.sku, p.title, p.brand, p.category, p.subcategory, p.options, p.images,
  p.barcode, coalesce(offer.deal_price_p, p.price_p) as price_p, p.mrp_p, p.on_hand - p.held as stock,
  p.rating, p.rating_count, p.is_grocery, p.prime_eligible, p.try_on_model_url, offer.deal`;

// The MRP may have risen since the deal was made, so the grocery cap is applied on reading too.
const cappedDealPrice = sql`greatest(d.price_p,
  case when p.is_grocery then ${lowestGroceryPrice(sql`p.mrp_p`)} end)`;

/** Joins the running or next deal of `p`, as it stands for this shopper. */
export const joinDeal = ({ clock }, userId) => sql`
  left join lateral (
    select case when is_open and left_for_you > 0 then price_p end as deal_price_p,
      json_build_object(
        'id', id, 'priceP', price_p, 'regularPriceP', p.price_p,
        'membersFrom', members_from, 'startsAt', starts_at, 'endsAt', ends_at,
        'quantity', quantity, 'left', quantity - claimed, 'limitPerShopper', limit_per_shopper,
        'leftForYou', left_for_you, 'applies', is_open and left_for_you > 0) as deal
    from (
      select d.id, d.members_from, d.starts_at, d.ends_at, d.quantity, d.claimed, d.limit_per_shopper,
        ${cappedDealPrice} as price_p,
        d.starts_at <= me.at or (d.members_from <= me.at and
          coalesce((select is_member_at(member_until, me.at) from user_profiles where id = me.user_id), false)) as is_open,
        least(d.quantity - d.claimed, d.limit_per_shopper - coalesce(
          (select qty from deal_claims where user_id = me.user_id and deal_id = d.id), 0)) as left_for_you
      from deals d, (select ${userId ?? null}::uuid as user_id, ${clock.now()}::timestamptz as at) me
      where d.product_id = p.id and d.ends_at > me.at and ${cappedDealPrice} < p.price_p
      order by d.ends_at limit 1) next_deal
  ) offer on true`;

/** The products in the order of `ids`, priced for this shopper now. Unknown ids are left out. */
export async function productsByIds(ctx, { userId, ids }) {
  if (ids.length === 0) {
    return [];
  }
  const products = await ctx.db.many`
    select ${productColumns} from products p ${joinDeal(ctx, userId)}
    where p.id = any(${idList(ids)})`;
  const byId = new Map(products.map(product => [product.id, product]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

/** The stored row, locked until the transaction ends. */
export const lockProduct = async ({ db }, id) =>
  found(
    await db.one`select * from products where id = ${id} for no key update`,
    'product',
  );

/** For a transaction that will move stock twice, and so must lock both sets at once. */
export const lockProducts = ({ db }, ids) =>
  db.run`
    select from products where id = any(${idList(ids)})
    order by id for no key update`;
