import { cashbackAtDelivery } from '../../../../rules/refunds.js';
import {
  postJournalEntry,
  recordPayment,
  refundPayment,
} from '../../money/index.js';

export const recordCash = (ctx, order) =>
  recordPayment(ctx, {
    userId: order.userId,
    key: order.id,
    purpose: 'order',
    refId: order.id,
    title: `Order ${order.number}`,
    subject: { number: order.number },
    amountP: order.totalP,
    method: 'cod',
  });

/** Gives the amount credited. */
export async function creditCashback(ctx, order, paymentId) {
  const { userId, id } = order;
  const amountP = cashbackAtDelivery(order);
  if (amountP > 0) {
    await postJournalEntry(ctx, {
      userId,
      paymentId,
      key: `${id}:cashback`,
      reason: 'cashback',
      legs: { cashback: -amountP, wallet: amountP },
    });
    await ctx.db.run`
      insert into fulfilments (user_id, order_id, cashback_credited_p) values (${userId}, ${id}, ${amountP})
      on conflict (user_id, order_id) do update set cashback_credited_p = excluded.cashback_credited_p`;
  }
  return amountP;
}

/** Refunds `refundP`, and books the `cashbackP` that was kept out of it. Either may be nothing. */
export async function payBack(
  ctx,
  order,
  { key, reason, refundP, cashbackP = 0 },
) {
  const { userId, id, paymentId } = order;
  if (cashbackP > 0) {
    await postJournalEntry(ctx, {
      userId,
      paymentId,
      key: `${id}:${key}:cashback`,
      reason: 'cashback',
      legs: { sales: -cashbackP, cashback: cashbackP },
    });
  }
  if (refundP > 0) {
    await refundPayment(ctx, {
      userId,
      paymentId,
      amountP: refundP,
      key,
      reason,
    });
  }
}
