import { cashbackAtDelivery } from '../../../../rules/refunds.js';
import {
  postJournalEntry,
  recordPayment,
  refundPayment,
} from '../../money/index.js';

/** Books the cash, notes which courier holds it, and gives the payment's id. */
export async function recordCash(ctx, { userId, id, number, totalP }) {
  // What a cancellation leaves may be wholly covered by the coupon.
  if (totalP === 0) {
    return null;
  }
  const payment = await recordPayment(ctx, {
    userId,
    key: id,
    purpose: 'order',
    refId: id,
    title: `Order ${number}`,
    subject: { number },
    amountP: totalP,
    method: 'cod',
  });
  await ctx.db.run`
    insert into fulfilments as old (user_id, order_id, cash_collected_p, cash_collected_at)
    values (${userId}, ${id}, ${totalP}, ${payment.createdAt})
    on conflict (user_id, order_id) do update set cash_collected_p = excluded.cash_collected_p,
      cash_collected_by = old.courier, cash_collected_at = excluded.cash_collected_at`;
  return payment.id;
}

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
  { key, reason, refundP, cashbackP = 0, toBank },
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
      toBank,
    });
  }
}
