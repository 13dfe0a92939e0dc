import { sumOf } from '../../../../rules/money.js';
import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { newId } from '../../../platform/ids.js';
import { postJournalEntry, walletBalance } from '../ledger/index.js';
import {
  findPendingPayout,
  refundPayment,
  sendPayout,
  sendRefund,
  stageIs,
} from '../payments/index.js';

// A wallet is emptied only when its account is deleted. Its balance goes back against its top-ups,
// so that it cannot turn card money into cash.

/** The reason on a top-up's refund. */
export const WALLET_CLOSED = 'walletClosed';

// Gateways refuse to refund a payment that is older.
const REFUNDABLE_FOR_S = 180 * DAY_S;
const REFUNDS_HURRIED = 20;

/** The share of `walletP` that each top-up takes back, newest first. */
async function topUpShares({ db, clock, providers }, userId, walletP) {
  if (!providers.gateway || walletP === 0) {
    return [];
  }
  return db.many`
    select payment_id, least(left_p, ${walletP}::bigint - (through_p - left_p)) as amount_p from (
      select id as payment_id, amount_p - refunded_p as left_p,
        sum(amount_p - refunded_p) over (order by created_at desc, id desc) as through_p
      from payments
      where user_id = ${userId} and purpose = 'addMoney' and refunded_p < amount_p
        and ${stageIs(({ money }) => money === 'kept')}
        and created_at > ${addSeconds(clock.now(), -REFUNDABLE_FOR_S)}) top_ups
    where through_p - left_p < ${walletP}::bigint order by through_p`;
}

const refundsOnTheirWay = ({ db }, userId) => db.many`
  select * from refunds where user_id = ${userId} and reason = ${WALLET_CLOSED} and landed_at is null order by id`;

/** How the balance divides between `refundP` and `restP`, and what is already on its way out. */
export async function planWithdrawal(ctx, userId) {
  const walletP = await walletBalance(ctx, userId);
  const totalOf = rows => sumOf(rows, row => row?.amountP ?? 0);
  const refundP = totalOf(await topUpShares(ctx, userId, walletP));
  return {
    walletP,
    refundP,
    restP: walletP - refundP,
    payingOutP: totalOf([
      ...(await refundsOnTheirWay(ctx, userId)),
      await findPendingPayout(ctx, userId),
    ]),
    // A wallet with no licence may pay no cash out.
    canPayOut:
      Boolean(ctx.providers.payouts) && !ctx.settings.WALLET_OWN_GOODS_ONLY,
  };
}

export const refundTopUps = (ctx, userId) =>
  ctx.db.transactionFor(userId, async () => {
    for (const share of await topUpShares(
      ctx,
      userId,
      await walletBalance(ctx, userId),
    )) {
      await refundPayment(ctx, {
        ...share,
        userId,
        key: newId(),
        reason: WALLET_CLOSED,
      });
    }
  });

export const forfeitWallet = (ctx, userId, amountP) =>
  postJournalEntry(ctx, {
    userId,
    key: newId(),
    reason: 'forfeited',
    legs: { wallet: -amountP, forfeited: amountP },
  });

/** Asks the partners now, in place of waiting for the jobs. Gives the outcome of any payout. */
export async function hurryWithdrawal(ctx, userId) {
  const refunds = await refundsOnTheirWay(ctx, userId);
  for (const { id } of refunds.slice(0, REFUNDS_HURRIED)) {
    await sendRefund(ctx, { userId, refundId: id });
  }
  const payout = await findPendingPayout(ctx, userId);
  return payout && (await sendPayout(ctx, payout)).outcome;
}
