import { json, sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';

/** An order with its lines, for `select ${orderColumns} from orders o`. */
export const orderColumns = sql`o.*, (
  select json_agg(json_build_object(
    'productId', product_id, 'groupId', group_id, 'sku', sku, 'title', title, 'brand', brand,
    'options', options, 'image', image, 'isGrocery', is_grocery, 'qty', qty, 'priceP', price_p,
    'mrpP', mrp_p, 'dealId', deal_id, 'bearsCoupon', bears_coupon, 'couponP', l.coupon_p,
    'hsn', hsn, 'gstRateBp', gst_rate_bp) order by position)
  from order_lines l where (l.user_id, l.order_id) = (o.user_id, o.id)) as lines`;

export const getOrder = async ({ db }, userId, id) =>
  found(
    await db.one`select ${orderColumns} from orders o where user_id = ${userId} and id = ${id}`,
    'order',
  );

/** Any shopper's order, for staff. */
export const getOrderById = async ({ db }, id) =>
  found(
    await db.one`select ${orderColumns} from orders o where id = ${id}`,
    'order',
  );

/** The order that a `clientRequestId` made, if it made one. */
export const orderOfRequest = ({ db }, { userId, clientRequestId }) => db.one`
  select ${orderColumns} from orders o where user_id = ${userId} and client_request_id = ${clientRequestId}`;

/** `{pendingPaymentId, isReplaceable}` while an order awaits payment. */
export const unpaidOrder = ({ db }, { userId, id }) => db.one`
  select pending_payment_id, is_replaceable from unpaid_orders where user_id = ${userId} and id = ${id}`;

const lineRow = (
  { product, qty, priceP, dealId, bearsCoupon = false, couponP = 0 },
  position,
) => ({
  product_id: product.id,
  position,
  group_id: product.groupId,
  sku: product.sku,
  title: product.title,
  brand: product.brand,
  options: product.options,
  image: product.images[0],
  is_grocery: product.isGrocery,
  qty,
  price_p: priceP,
  mrp_p: product.mrpP,
  deal_id: dealId,
  bears_coupon: bearsCoupon,
  coupon_p: couponP,
  hsn: product.hsn,
  gst_rate_bp: product.gstRateBp,
});

/** Stores an unpaid order with a copy of its lines. It fails if its request's id has been used. */
export function insertOrder({ db }, draft) {
  const { id, request, delivery, totals, coupon, createdAt } = draft;
  const { userId } = request;
  const history = json(draft.history);
  const address = json(draft.address);
  const lines = json(
    totals.lines
      .map(lineRow)
      .map(row => ({ ...row, user_id: userId, order_id: id })),
  );
  const { start = null, end = null } = delivery;
  // Named as its table is, so that orderColumns reads the lines that this statement adds.
  return db.one`
    with o as (
      insert into orders (user_id, id, client_request_id, request_fingerprint, status, status_history,
        address_id, address, delivery_type, delivery_day, slot_start, slot_end, pay_method,
        subtotal_p, coupon_p, delivery_fee_p, total_p, cashback_p,
        coupon_code, coupon_minimum_p, free_delivery_minimum_p,
        buyer_gstin, buyer_name, is_buy_now, hold_until, created_at)
      values (${userId}, ${id}, ${request.clientRequestId}, ${request.fingerprint}, 'awaitingPayment', ${history},
        ${request.addressId}, ${address}, ${delivery.type}, ${delivery.day}, ${start}, ${end}, ${request.payMethod},
        ${totals.subtotalP}, ${totals.couponP}, ${totals.deliveryFeeP}, ${totals.totalP}, ${totals.cashbackP},
        ${coupon?.code ?? null}, ${coupon?.minimumP ?? 0}, ${draft.freeDeliveryMinimumP},
        ${request.buyerGstin}, ${request.buyerName}, ${Boolean(request.buyNow)}, ${draft.holdUntil}, ${createdAt})
      returning *
    ), order_lines as (
      insert into order_lines select line.* from o, jsonb_populate_recordset(null::order_lines, ${lines}) line
      returning *
    )
    select ${orderColumns} from o`;
}
