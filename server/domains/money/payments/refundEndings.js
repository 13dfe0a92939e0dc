import { json } from '../../../platform/database/index.js';
import { runHooks } from '../../../platform/modules.js';
import { postJournalEntry } from '../ledger/index.js';
import { listReversal } from './differences.js';
import { tellPayer } from './notices.js';
import { purposeOf } from './purposes.js';
import { getPayment } from './queries.js';
import { outsidePart } from './stages.js';

// Each of these runs inside the user's transaction, on the part of a refund that is not the wallet's.

const paymentOf = (ctx, { userId, paymentId }) =>
  getPayment(ctx, userId, paymentId);

const tell = async (ctx, code, refund) =>
  tellPayer(ctx, code, await paymentOf(ctx, refund), outsidePart(refund));

const move = (ctx, refund, key, from, to) =>
  postJournalEntry(ctx, {
    userId: refund.userId,
    key: `${refund.payoutId ?? refund.id}:${key}`,
    reason: 'refund',
    paymentId: refund.paymentId,
    legs: { [from]: -outsidePart(refund), [to]: outsidePart(refund) },
  });

/** A payment whose money came too late follows its refund. */
const restage = ({ db, clock }, { userId, paymentId }, from, stage) => db.run`
  update payments set stage = ${stage}, history = history || ${json([{ stage, at: clock.now() }])}
  where user_id = ${userId} and id = ${paymentId} and stage = ${from}`;

async function land(
  ctx,
  refund,
  { account, notice, ref = null, byReversal = false },
) {
  const walletP = account === 'wallet' ? refund.amountP : refund.walletP;
  await ctx.db.run`
    update refunds set landed_at = ${ctx.clock.now()}, refused_at = null, wallet_p = ${walletP},
      bank_ref = ${ref}, by_chargeback = ${account === 'chargebacks'}, by_reversal = ${byReversal}
    where user_id = ${refund.userId} and id = ${refund.id}`;
  await move(ctx, refund, 'landed', 'refundsPayable', account);
  await restage(ctx, refund, 'paidLate', 'refundedLate');
  await tell(ctx, notice, refund);
  await runHooks(ctx, 'refundLanded', refund);
}

export const landInBank = (ctx, refund, ref) =>
  land(ctx, refund, {
    account: 'bank',
    notice: refund.payoutId ? 'refundPaidOut' : 'refundedToBank',
    ref,
  });

export const landByChargeback = (
  ctx,
  refund,
  { notice = 'refundedToBank' } = {},
) => land(ctx, refund, { account: 'chargebacks', notice });

export async function landByReversal(ctx, refund) {
  await land(ctx, refund, {
    account: 'bank',
    notice: 'refundedToBank',
    byReversal: true,
  });
  await listReversal(ctx, await paymentOf(ctx, refund));
}

export const landInWallet = (ctx, refund) =>
  land(ctx, refund, { account: 'wallet', notice: 'refundedToWallet' });

/** For a refund that was refused for good, or came back. The shopper is asked where it should go. */
export async function holdForShopper(ctx, refund) {
  // What came out of the wallet simply goes back there.
  if (purposeOf(ctx, await paymentOf(ctx, refund)).account === 'wallet') {
    return landInWallet(ctx, refund);
  }
  if (refund.landedAt) {
    await move(ctx, refund, 'reversed', 'bank', 'refundsPayable');
    await restage(ctx, refund, 'refundedLate', 'paidLate');
  }
  await ctx.db.run`
    update refunds set refused_at = ${ctx.clock.now()}, landed_at = null, payout_id = null, bank_ref = null
    where user_id = ${refund.userId} and id = ${refund.id}`;
  return tell(ctx, 'refundRefused', refund);
}
