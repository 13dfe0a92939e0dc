import { sql } from '../../../platform/database/index.js';
import { invoicesColumn } from '../invoices/index.js';
import { orderColumns } from '../orders/index.js';

/** Orders `o` with all that has befallen them, for a `where` to follow. */
export const selectOrders = sql`
  select ${orderColumns}, ${invoicesColumn}, courier, tracking_number, delivery_failure, picked_at,
    coalesce(cashback_credited_p, 0) as cashback_credited_p,
    paid.payment_id, coalesce(paid.amount_p, 0) as paid_p, coalesce(paid.refunded_p, 0) as refunded_p,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'clientRequestId', client_request_id, 'reason', reason, 'lines', lines,
        'amountP', amount_p, 'refundP', refund_p, 'createdAt', created_at) order by id), '[]')
      from cancellations c where (c.user_id, c.order_id) = (o.user_id, o.id)) as cancellations,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'status', status, 'reason', reason, 'reasonCode', reason_code, 'rejection', rejection,
        'lines', lines, 'couponP', coupon_p, 'deliveryFeeP', delivery_fee_p, 'cashbackP', cashback_p,
        'refundP', refund_p, 'refundToBank', refund_to_bank, 'createdAt', created_at) order by id), '[]')
      from returns r where (r.user_id, r.order_id) = (o.user_id, o.id)) as returns,
    (select coalesce(json_agg(json_build_object(
        'clientRequestId', client_request_id, 'reason', reason, 'lines', lines,
        'cashbackP', cashback_p, 'refundP', refund_p) order by created_at), '[]')
      from guarantee_refunds g where (g.user_id, g.order_id) = (o.user_id, o.id)) as guarantee_refunds
  from orders o
  left join fulfilments f on (f.user_id, f.order_id) = (o.user_id, o.id)
  left join lateral (
    select p.id as payment_id, p.amount_p, p.refunded_p from payment_outcomes p
    where (p.user_id, p.ref_id) = (o.user_id, o.id) and p.purpose = 'order' and p.is_paid limit 1
  ) paid on true`;
