import { walletShareOfRefund } from '../../../../rules/refunds.js';
import { addSeconds, HOUR_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { sendNotice } from '../../../platform/outbox.js';
import { postJournalEntry } from '../ledger/index.js';
import { purposeOf } from './purposes.js';
import { getPayment } from './queries.js';
import { outsidePart } from './stages.js';

const tellRefunded = (ctx, code, { userId, id, title }, amountP) =>
  sendNotice(ctx, {
    userId,
    code,
    params: { amountP, title },
    about: { paymentId: id },
  });

/** Stores the refund first: the bank is then asked under the refund's id until it lands. */
async function openRefund(ctx, payment, { key, reason, amountP, walletP }) {
  const { userId, id: paymentId } = payment;
  const now = ctx.clock.now();
  const goesToBank = walletP < amountP;
  await ctx.db.run`
    update payments set refunded_p = refunded_p + ${amountP} where user_id = ${userId} and id = ${paymentId}`;
  const refund = await ctx.db.one`
    insert into refunds (user_id, id, payment_id, key, reason, amount_p, wallet_p, created_at, landed_at)
    values (${userId}, ${newId()}, ${paymentId}, ${key}, ${reason}, ${amountP}, ${walletP}, ${now},
      ${goesToBank ? null : now})
    returning *`;
  if (goesToBank) {
    await ctx.jobs.enqueue('payments.refund', { userId, refundId: refund.id });
  }
  return refund;
}

export const refundLateMoney = (ctx, payment) =>
  openRefund(ctx, payment, {
    key: 'late',
    reason: 'paidLate',
    amountP: outsidePart(payment),
    walletP: 0,
  });

/**
 * Gives back some of a paid purchase the way it came: the wallet's part first, and cash to the
 * wallet. The same `key` gives the same refund. `reason` is a code, such as `cancelled`.
 */
export function refundPayment(
  ctx,
  { userId, paymentId, amountP, key, reason },
) {
  const { db } = ctx;
  return db.transactionFor(userId, async () => {
    const earlier = await db.one`
      select * from refunds where user_id = ${userId} and payment_id = ${paymentId} and key = ${key}`;
    if (earlier && earlier.amountP !== amountP) {
      throw conflict(
        'requestIdReused',
        'That request was used for a different refund.',
      );
    }
    if (earlier) {
      return earlier;
    }
    const payment = await getPayment(ctx, userId, paymentId);
    const isRefundable =
      payment.stage === 'paid' && !purposeOf(ctx, payment).irrevocable;
    const refundableP = isRefundable ? payment.amountP - payment.refundedP : 0;
    if (amountP > refundableP) {
      throw conflict('refundTooLarge', 'That is more than is left to refund.', {
        refundableP,
      });
    }
    const walletP = walletShareOfRefund(payment, amountP);
    const refund = await openRefund(ctx, payment, {
      key,
      reason,
      amountP,
      walletP,
    });
    const legs = {
      sales: -amountP,
      wallet: walletP,
      refundsPayable: amountP - walletP,
    };
    await postJournalEntry(ctx, {
      userId,
      key: refund.id,
      reason: 'refund',
      paymentId,
      legs,
    });
    if (walletP > 0) {
      await tellRefunded(ctx, 'refundedToWallet', payment, walletP);
    }
    return refund;
  });
}

export async function sendRefundToBank(ctx, { userId, refundId }) {
  const { db, clock } = ctx;
  const refund =
    await db.one`select * from refunds where user_id = ${userId} and id = ${refundId}`;
  const { paymentId } = refund;
  const amountP = outsidePart(refund);
  const { landed } = await ctx.providers.bank.refund({
    refundId,
    paymentId,
    amountP,
  });
  if (!landed) {
    return { againAt: addSeconds(clock.now(), HOUR_S) };
  }
  await db.transactionFor(userId, async () => {
    const isNews = await db.run`
      update refunds set landed_at = ${clock.now()}
      where user_id = ${userId} and id = ${refundId} and landed_at is null`;
    if (isNews) {
      const legs = { refundsPayable: -amountP, bank: amountP };
      await postJournalEntry(ctx, {
        userId,
        key: `${refundId}:landed`,
        reason: 'refund',
        paymentId,
        legs,
      });
      await db.run`
        update payments set stage = 'refundedLate',
          history = history || ${json([{ stage: 'refundedLate', at: clock.now() }])}
        where user_id = ${userId} and id = ${paymentId} and stage = 'paidLate'`;
      await tellRefunded(
        ctx,
        'refundedToBank',
        await getPayment(ctx, userId, paymentId),
        amountP,
      );
    }
  });
  return null;
}
