import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { newId } from '../../../platform/ids.js';
import { runHooks } from '../../../platform/modules.js';
import { findPrimaryLink } from '../bankLinks/index.js';
import { postJournalEntry } from '../ledger/index.js';

const FIRST_CHECK_S = 15;
const NEXT_CHECK_S = 5 * MINUTE_S;

/** Where the money ends up, for each of the bank's final answers. */
const ENDINGS = {
  landed: { account: 'bank', reason: 'payout' },
  refused: { account: 'wallet', reason: 'payoutRefused' },
};

export const canRefundToBank = async (ctx, userId) =>
  Boolean(ctx.providers.payouts && (await findPrimaryLink(ctx, userId)));

export const findPendingPayout = ({ db }, userId) =>
  db.one`select * from payouts where user_id = ${userId} and outcome = 'pending'`;

/** Takes money out of the wallet for the user's own bank account. A job then asks the bank until it answers. */
export function startPayout(ctx, { userId, accountRef, amountP }) {
  const { db, clock, jobs } = ctx;
  const id = newId();
  return db.transactionFor(userId, async () => {
    await db.run`
      insert into payouts (user_id, id, amount_p, account_ref, created_at)
      values (${userId}, ${id}, ${amountP}, ${accountRef}, ${clock.now()})`;
    await postJournalEntry(ctx, {
      userId,
      key: id,
      reason: 'payout',
      legs: { wallet: -amountP, refundsPayable: amountP },
    });
    const at = addSeconds(clock.now(), FIRST_CHECK_S);
    await jobs.enqueue('payments.payOut', { userId, id }, { at });
    return { userId, id };
  });
}

/** Features hear of it through `payoutEnded(ctx, payout)`, in the same transaction. */
const endPayout = (ctx, { userId, id, amountP }, outcome) =>
  ctx.db.transactionFor(userId, async () => {
    const ended = await ctx.db.one`
      update payouts set outcome = ${outcome}, account_ref = null
      where user_id = ${userId} and id = ${id} and outcome = 'pending' returning *`;
    if (!ended) {
      return;
    }
    const { account, reason } = ENDINGS[outcome];
    await postJournalEntry(ctx, {
      userId,
      key: `${id}:ended`,
      reason,
      legs: { refundsPayable: -amountP, [account]: amountP },
    });
    await runHooks(ctx, 'payoutEnded', ended);
  });

/** Asks the bank, and gives the outcome so far. It is safe to repeat. */
export async function sendPayout(ctx, { userId, id }) {
  const payout = await ctx.db.one`
    select * from payouts where user_id = ${userId} and id = ${id}`;
  if (payout.outcome !== 'pending') {
    return payout.outcome;
  }
  const { accountRef, amountP } = payout;
  const { outcome } = await ctx.providers.bank.payOut({
    payoutId: id,
    accountRef,
    amountP,
  });
  if (outcome !== 'pending') {
    await endPayout(ctx, payout, outcome);
  }
  return outcome;
}

export async function followPayout(ctx, payout) {
  const isPending = (await sendPayout(ctx, payout)) === 'pending';
  return isPending
    ? { againAt: addSeconds(ctx.clock.now(), NEXT_CHECK_S) }
    : null;
}
