import { PURPOSES } from '../../../../rules/paymentPurposes.js';
import { walletShareOfRefund } from '../../../../rules/refunds.js';
import { conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { postJournalEntry } from '../ledger/index.js';
import { tellPayer } from './notices.js';
import { payOutRefund } from './payouts.js';
import { getPayment } from './queries.js';
import { primaryRecipient } from './recipients.js';
import { outsidePart } from './stages.js';

const LATE = 'late';

const addRefunded = ({ db }, { userId, id }, amountP) => db.run`
  update payments set refunded_p = refunded_p + ${amountP} where user_id = ${userId} and id = ${id}`;

/** Stores the refund first: a partner is then asked under its id until it lands. */
async function openRefund(
  ctx,
  payment,
  { key, reason, amountP, walletP, recipient },
) {
  const { userId, id: paymentId } = payment;
  const now = ctx.clock.now();
  const goesToBank = walletP < amountP;
  await addRefunded(ctx, payment, amountP);
  const refund = await ctx.db.one`
    insert into refunds (user_id, id, payment_id, key, reason, amount_p, wallet_p, created_at, landed_at)
    values (${userId}, ${newId()}, ${paymentId}, ${key}, ${reason}, ${amountP}, ${walletP}, ${now},
      ${goesToBank ? null : now})
    returning *`;
  if (recipient) {
    await payOutRefund(ctx, refund, recipient);
  } else if (goesToBank) {
    await ctx.jobs.enqueue('payments.refund', { userId, refundId: refund.id });
  }
  return refund;
}

export const refundLateMoney = (ctx, payment) =>
  openRefund(ctx, payment, {
    key: LATE,
    reason: 'paidLate',
    amountP: outsidePart(payment),
    walletP: 0,
  });

/** For late money that the gateway has sent back by itself. Gives false if ours has gone too. */
export async function withdrawLateRefund(ctx, payment) {
  const refund = await ctx.db.one`
    delete from refunds where user_id = ${payment.userId} and payment_id = ${payment.id}
      and key = ${LATE} and landed_at is null and payout_id is null
    returning amount_p`;
  if (refund) {
    await addRefunded(ctx, payment, -refund.amountP);
  }
  return Boolean(refund);
}

/** Cuts a refund that has not landed by `restP`, which becomes a refund of its own. Gives what is left. */
export async function splitRefund(ctx, refund, restP) {
  const { userId, id, paymentId, reason } = refund;
  const payment = { userId, id: paymentId };
  await addRefunded(ctx, payment, -restP);
  await openRefund(ctx, payment, {
    key: `rest:${id}`,
    reason,
    amountP: restP,
    walletP: 0,
  });
  return ctx.db.one`
    update refunds set amount_p = amount_p - ${restP} where user_id = ${userId} and id = ${id} returning *`;
}

async function findEarlier({ db }, { userId, paymentId, key, amountP }) {
  const earlier = await db.one`
    select * from refunds where user_id = ${userId} and payment_id = ${paymentId} and key = ${key}`;
  if (earlier && earlier.amountP !== amountP) {
    throw conflict(
      'requestIdReused',
      'That request was used for a different refund.',
    );
  }
  return earlier;
}

async function makeRefund(
  ctx,
  { userId, paymentId, amountP, key, reason, toBank },
) {
  const payment = await getPayment(ctx, userId, paymentId);
  const { account, goesToPayee } = PURPOSES[payment.purpose];
  const isRefundable = payment.stage === 'paid' && !goesToPayee;
  const refundableP = isRefundable ? payment.amountP - payment.refundedP : 0;
  if (amountP > refundableP) {
    throw conflict('refundTooLarge', 'That is more than is left to refund.', {
      refundableP,
    });
  }
  const recipient =
    toBank && payment.method === 'cod' && (await primaryRecipient(ctx, userId));
  const walletP = recipient ? 0 : walletShareOfRefund(payment, amountP);
  const refund = await openRefund(ctx, payment, {
    key,
    reason,
    amountP,
    walletP,
    recipient,
  });
  const legs = { wallet: walletP, refundsPayable: amountP - walletP };
  legs[account] = (legs[account] ?? 0) - amountP;
  await postJournalEntry(ctx, {
    userId,
    key: refund.id,
    reason: 'refund',
    paymentId,
    legs,
  });
  if (walletP > 0) {
    await tellPayer(ctx, 'refundedToWallet', payment, walletP);
  }
  return refund;
}

/**
 * Takes `{userId, paymentId, amountP, key, reason, toBank?}`, and gives back some of a payment the
 * way it came, the wallet's part first. Cash goes to the wallet or, with `toBank` and where that is
 * possible, to the primary account. The same `key` gives the same refund. `reason` is a code.
 */
export const refundPayment = (ctx, request) =>
  ctx.db.transactionFor(
    request.userId,
    async () => (await findEarlier(ctx, request)) ?? makeRefund(ctx, request),
  );
