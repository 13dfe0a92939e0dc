import { arrayOf, json, sql } from '../../../platform/database/index.js';
import { conflict, found } from '../../../platform/errors.js';
import { productsWhereIdIn } from '../../catalogue/index.js';

/**
 * All that pricing a cart needs, in one round trip: the stored cart, the shopper's unpaid orders,
 * the address (the default unless `addressId` names one), and by id the `products` of those
 * orders and of `wantedLines`, which are the stored ones unless given.
 */
export async function storedCart(ctx, userId, choices = {}) {
  const { wantedLines, addressId = null } = choices;
  const wanted = wantedLines ? json(wantedLines) : sql`lines`;
  const productIds = sql`array(
    select (named #>> '{}')::uuid
    from shopper, jsonb_path_query(${wanted} || "unpaidOrders", 'strict $.**.productId') named)`;
  const rows = await ctx.db.many`
    with shopper as materialized (
      select u.id as "userId", u.phone, is_member_at(member_until, ${ctx.clock.now()}) as "isMember",
        coalesce(lines, '[]') as lines, coalesce(version, 0) as version, coupon_code as "couponCode",
        (select to_jsonb(a) from delivery_addresses a
          where a.user_id = u.id and coalesce(a.id = ${addressId}, is_default)) as address,
        (select coalesce(jsonb_agg(jsonb_build_object('id', o.id, 'lines', o.lines,
            'pendingPaymentId', pending_payment_id, 'isReplaceable', is_replaceable)), '[]')
          from unpaid_orders o where o.user_id = u.id) as "unpaidOrders"
      from user_profiles u left join carts on carts.user_id = u.id where u.id = ${userId})
    select case when row_number() over () = 1 then to_json(shopper) end as cart, product.*
    from shopper left join (${productsWhereIdIn(ctx, userId, productIds)}) product on true`;
  return {
    ...found(rows[0], 'account').cart,
    products: new Map(rows.map(product => [product.id, product])),
  };
}

export const cartChanged = () =>
  conflict('cartChanged', 'Your cart has changed. Check it and try again.');

/** Gives the cart's new version. */
export async function saveCart({ db }, cart, ifVersion = null) {
  const lines = cart.lines.map(({ productId, qty, addedAtP }) => ({
    productId,
    qty,
    addedAtP,
  }));
  const saved = await db.one`
    insert into carts (user_id, lines, coupon_code, version)
    values (${cart.userId}, ${json(lines)}, ${cart.couponCode}, 1)
    on conflict (user_id) do update
      set lines = excluded.lines, coupon_code = excluded.coupon_code, version = carts.version + 1
      where carts.version = coalesce(${ifVersion}, carts.version)
    returning version`;
  if (!saved) {
    throw cartChanged();
  }
  return saved.version;
}

/** Takes these quantities and this coupon out of the cart, and leaves whatever else is in it. */
export function takeFromCart({ db }, { userId, lines, couponCode = null }) {
  const ids = arrayOf(
    'text',
    lines.map(line => line.productId),
  );
  const taken = arrayOf(
    'integer',
    lines.map(line => line.qty),
  );
  return db.withoutWaiting(db.run`
    update carts set version = version + 1, coupon_code = nullif(coupon_code, ${couponCode}), lines = (
      select coalesce(jsonb_agg(line || jsonb_build_object('qty', kept) order by place), '[]')
      from jsonb_array_elements(lines) with ordinality as stored (line, place),
        lateral (select (line ->> 'qty')::integer
          - coalesce((${taken})[array_position(${ids}, line ->> 'productId')], 0) as kept) as counted
      where kept > 0)
    where user_id = ${userId}`);
}
