import { cashbackFor, groceryTotal } from '../../../../rules/cashback.js';
import { orderTotals } from '../../../../rules/orderPricing.js';
import { json } from '../../../platform/database/index.js';

/** Leaves an order with only `rest`, some of its lines or units. Call it with the shopper locked. */
export function reduceOrder({ db }, { userId, id, deliveryFeeP }, rest) {
  const { subtotalP, couponP, totalP } = orderTotals(rest, deliveryFeeP);
  const cashbackP = cashbackFor(groceryTotal(rest));
  return db.run`
    with rest as (
      select * from jsonb_to_recordset(${json(rest)}) as line ("productId" uuid, qty integer, "couponP" bigint)
    ), emptied as (
      delete from order_lines
      where user_id = ${userId} and order_id = ${id} and product_id not in (select "productId" from rest)
    ), reduced as (
      update order_lines set qty = rest.qty, coupon_p = rest."couponP" from rest
      where user_id = ${userId} and order_id = ${id} and product_id = rest."productId"
    )
    update orders set subtotal_p = ${subtotalP}, coupon_p = ${couponP}, total_p = ${totalP},
      cancelled_p = cancelled_p + total_p - ${totalP}, cashback_p = ${cashbackP}
    where user_id = ${userId} and id = ${id}`;
}
