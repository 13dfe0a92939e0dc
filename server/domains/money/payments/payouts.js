import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { runHooks } from '../../../platform/modules.js';
import { postJournalEntry } from '../ledger/index.js';
import { partner } from './partners.js';
import { findRefund } from './queries.js';
import { holdForShopper, landInBank } from './refundEndings.js';
import { ageS, outsidePart } from './stages.js';

// Whoever starts a wallet's payout asks at once. Its job takes over if that brings no answer.
const FIRST_CHECK_S = 15;
const NEXT_CHECK_S = 5 * MINUTE_S;
// A bank can send back a payout that had landed.
const WATCHED_FOR_S = 7 * DAY_S;

/** The ledger account in which each outcome leaves a wallet's money, and the outcomes that can follow. */
const OUTCOMES = {
  pending: {
    account: 'refundsPayable',
    next: ['landed', 'refused', 'reversed'],
  },
  landed: { account: 'bank', next: ['reversed'] },
  refused: { account: 'wallet', next: [] },
  reversed: { account: 'wallet', next: [] },
};

export const findPayout = ({ db }, id) =>
  db.one`select * from payouts where id = ${id}`;

export const findPendingPayout = ({ db }, userId) => db.one`
  select * from payouts where user_id = ${userId} and outcome = 'pending' and refund_id is null`;

async function openPayout(
  { db, clock, jobs },
  { userId, amountP, recipient, refundId = null },
  at,
) {
  const id = newId();
  await db.run`
    insert into payouts (user_id, id, amount_p, recipient, refund_id, created_at)
    values (${userId}, ${id}, ${amountP}, ${json(recipient)}, ${refundId}, ${clock.now()})`;
  await jobs.enqueue('payments.payOut', { userId, id }, { at });
  return id;
}

/** Takes `{userId, amountP, recipient}` out of the wallet. A job then asks the partner until it answers. */
export function payOutWallet(ctx, payout) {
  const { userId, amountP } = payout;
  return ctx.db.transactionFor(userId, async () => {
    const key = await openPayout(
      ctx,
      payout,
      addSeconds(ctx.clock.now(), FIRST_CHECK_S),
    );
    const legs = { wallet: -amountP, refundsPayable: amountP };
    await postJournalEntry(ctx, { userId, key, reason: 'payout', legs });
  });
}

/** Sends a refund as a payout, inside the user's transaction. */
export async function payOutRefund(ctx, refund, recipient) {
  const { userId, id: refundId } = refund;
  const payoutId = await openPayout(ctx, {
    userId,
    amountP: outsidePart(refund),
    recipient,
    refundId,
  });
  await ctx.db.run`
    update refunds set payout_id = ${payoutId}, refused_at = null where user_id = ${userId} and id = ${refundId}`;
}

async function endWalletPayout(ctx, payout, { outcome }) {
  const { userId, id, amountP } = payout;
  await postJournalEntry(ctx, {
    userId,
    key: `${id}:${outcome}`,
    reason: outcome === 'landed' ? 'payout' : 'payoutRefused',
    legs: {
      [OUTCOMES[payout.outcome].account]: -amountP,
      [OUTCOMES[outcome].account]: amountP,
    },
  });
  await runHooks(ctx, 'payoutEnded', { ...payout, outcome });
}

async function endRefundPayout(ctx, { userId, refundId }, { outcome, ref }) {
  const refund = await findRefund(ctx, userId, refundId);
  await (outcome === 'landed'
    ? landInBank(ctx, refund, ref)
    : holdForShopper(ctx, refund));
}

/** Applies the partner's `{outcome, ref?}`, unless it is a repeat or old news. */
export const applyPayoutOutcome = (ctx, { userId, id }, answer) =>
  ctx.db.transactionFor(userId, async () => {
    const payout = await findPayout(ctx, id);
    const { outcome } = answer;
    if (OUTCOMES[payout.outcome].next.includes(outcome)) {
      const landedAt = outcome === 'landed' ? ctx.clock.now() : payout.landedAt;
      await ctx.db
        .run`update payouts set outcome = ${outcome}, landed_at = ${landedAt} where id = ${id}`;
      await (payout.refundId ? endRefundPayout : endWalletPayout)(
        ctx,
        payout,
        answer,
      );
    }
  });

/** Asks the partner, and gives the payout as it then stands. It is safe to repeat. */
export async function sendPayout(ctx, { id }) {
  const payout = await findPayout(ctx, id);
  const { recipient, amountP, outcome } = payout;
  if (recipient && OUTCOMES[outcome].next.length > 0) {
    const answer = await partner(ctx, 'payouts').payOut({
      payoutId: id,
      amountP,
      ...recipient,
    });
    await applyPayoutOutcome(ctx, payout, answer);
  }
  return findPayout(ctx, id);
}

export async function followPayout(ctx, { id }) {
  const { outcome, landedAt } = await sendPayout(ctx, { id });
  const mayComeBack =
    outcome === 'landed' && ageS(ctx, landedAt) < WATCHED_FOR_S;
  if (outcome === 'pending' || mayComeBack) {
    return {
      againAt: addSeconds(ctx.clock.now(), mayComeBack ? DAY_S : NEXT_CHECK_S),
    };
  }
  await ctx.db.run`update payouts set recipient = null where id = ${id}`;
  return null;
}
