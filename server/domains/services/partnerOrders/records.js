import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { sendNotice } from '../../../platform/outbox.js';
import { findNoticeTitle, refundPayment } from '../../money/index.js';

const PRICE_HOLDS_S = 30 * MINUTE_S;

/** The payment of an order for the same thing, which is still with the bank or with the partner. */
const findRepeated = ({ db }, { userId, purpose, title, amountP }) => db.one`
  select p.id as payment_id, p.is_paid, p.created_at
  from partner_orders o join payment_outcomes p on (p.user_id, p.ref_id) = (o.user_id, o.id)
  where o.user_id = ${userId} and o.purpose = ${purpose} and o.title = ${title} and o.amount_p = ${amountP}
    and (o.status = 'awaitingPayment' and p.is_pending or o.status = 'processing' and p.is_paid)
  order by p.created_at desc limit 1`;

/** Records a partner's price, and moves no money. While it is unpaid, the same `quoteKey` gives the same order. */
export async function createPartnerOrder(
  ctx,
  { purpose },
  { userId, title, amountP, details, quoteKey = null },
) {
  const now = ctx.clock.now();
  const payBy = addSeconds(now, PRICE_HOLDS_S);
  const order = await ctx.db.one`
    insert into partner_orders (user_id, id, purpose, title, amount_p, details, quote_key, pay_by, created_at, status_at)
    values (${userId}, ${newId()}, ${purpose}, ${title}, ${amountP},
      ${json(details)}, ${quoteKey}, ${payBy}, ${now}, ${now})
    on conflict (user_id, quote_key) where status = 'awaitingPayment' do update set pay_by = excluded.pay_by
    returning *`;
  return { ...order, repeats: await findRepeated(ctx, order) };
}

export const findPartnerOrder = ({ db }, { purpose }, { userId, id }) =>
  db.one`select * from partner_orders where user_id = ${userId} and id = ${id} and purpose = ${purpose}`;

export const getPartnerOrder = async (ctx, kind, key) =>
  found(await findPartnerOrder(ctx, kind, key), kind.purpose);

export const noteAcknowledged = ({ db }, { userId, id }) =>
  db.run`update partner_orders set is_acknowledged = true where user_id = ${userId} and id = ${id}`;

/** Makes an obstacle to deleting an account: an order that its partner may yet refund. */
export const unanswered =
  ({ purpose }) =>
  ({ db }, userId) =>
    db.one`
  select id from partner_orders
  where user_id = ${userId} and purpose = ${purpose} and status in ('processing', 'cancelling') limit 1`;

/**
 * Takes an order from the status that it was read in to `status`, together with its `refund`
 * (`{amountP, reason}`) and its `notice`. Gives null, and does nothing, if it has moved meanwhile.
 */
export function movePartnerOrder(
  ctx,
  order,
  {
    status,
    partnerRef = order.partnerRef,
    failureReason = null,
    refund,
    notice,
  },
) {
  const { userId, id, paymentId, amountP } = order;
  const refundP = refund?.amountP ?? 0;
  const now = ctx.clock.now();
  return ctx.db.transactionFor(userId, async () => {
    const moved = await ctx.db.one`
      update partner_orders set status = ${status}, status_at = ${now}, payment_id = ${paymentId},
        partner_ref = ${partnerRef}, refund_p = ${refundP}, failure_reason = ${failureReason}
      where user_id = ${userId} and id = ${id} and status = ${order.status}
      returning *`;
    if (!moved) {
      return null;
    }
    if (notice) {
      const title = await findNoticeTitle(ctx, order);
      const params = { title, amountP, refundP, partnerRef };
      await sendNotice(ctx, {
        userId,
        code: notice,
        params,
        about: { paymentId },
      });
    }
    if (refundP > 0) {
      await refundPayment(ctx, { ...refund, userId, paymentId, key: status });
    }
    return moved;
  });
}

export async function forgetUnpaid({ db, clock }) {
  const dayAgo = addSeconds(clock.now(), -DAY_S);
  await db.run`
    delete from partner_orders b where status = 'awaitingPayment' and pay_by < ${dayAgo}
      and not exists (select from payment_outcomes p where (p.user_id, p.ref_id) = (b.user_id, b.id) and is_pending)`;
}
