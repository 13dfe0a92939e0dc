import { addSeconds, MINUTE_S } from '../../../rules/time.js';
import { isDeleted } from '../../domains/identity/index.js';
import {
  findPrimaryLink,
  forfeitWallet,
  hurryWithdrawal,
  payOutWallet,
  planWithdrawal,
  primaryRecipient,
  recipientFrom,
  refundTopUps,
  WALLET_CLOSED,
} from '../../domains/money/index.js';
import { json } from '../../platform/database/index.js';
import { conflict } from '../../platform/errors.js';
import { sendNotice } from '../../platform/outbox.js';
import { eraseUser, findObstacles } from './erasing.js';
import { startForwarding, stopForwarding } from './forwarding.js';
import { REASONS } from './reasons.js';

// A request that was already past the guard may write a row after the first erasing.
const ERASE_AGAIN_AFTER_S = 2 * MINUTE_S;

const findRequest = ({ db }, userId) =>
  db.one`select wishes from deletion_requests where user_id = ${userId}`;

/** What deleting the account would do now. `wishes` are `{recipient?, giveUpP?}`. */
export const planDeletion = (ctx, userId, wishes = {}) =>
  ctx.db.transactionFor(userId, async () => {
    const obstacles = await findObstacles(ctx, userId);
    const withdrawal = await planWithdrawal(ctx, userId);
    const bankLink = (await findPrimaryLink(ctx, userId)) ?? null;
    const recipient =
      withdrawal.canPayOut &&
      (wishes.recipient ?? (await primaryRecipient(ctx, userId)));
    const needsPayout = withdrawal.restP > (wishes.giveUpP ?? 0);
    if (needsPayout && !recipient) {
      obstacles.push('nowhereToPayOut');
    }
    return { ...withdrawal, obstacles, bankLink, recipient, needsPayout };
  });

/** Refunds the top-ups, or pays out the rest, or, once nothing is left to send, erases the user. */
async function takeNextStep(
  ctx,
  userId,
  { refundP, restP, needsPayout, recipient },
) {
  if (refundP > 0) {
    return refundTopUps(ctx, userId);
  }
  if (needsPayout) {
    return payOutWallet(ctx, { userId, recipient, amountP: restP });
  }
  if (restP > 0) {
    await forfeitWallet(ctx, userId, restP);
  }
  if (recipient) {
    await startForwarding(ctx, userId, recipient);
  }
  await eraseUser(ctx, { userId });
  const at = addSeconds(ctx.clock.now(), ERASE_AGAIN_AFTER_S);
  return ctx.jobs.enqueue('accountDeletion.eraseAgain', { userId }, { at });
}

const beginDeletion = (ctx, userId, { to, giveUpP }) =>
  ctx.db.transactionFor(userId, async () => {
    if ((await findRequest(ctx, userId)) || (await isDeleted(ctx, userId))) {
      return;
    }
    const wishes = {
      giveUpP,
      recipient: to && (await recipientFrom(ctx, userId, to)),
    };
    const plan = await planDeletion(ctx, userId, wishes);
    const { obstacles } = plan;
    if (obstacles.length > 0) {
      const reasons = obstacles.map(name => REASONS[name]).join(' ');
      throw conflict(
        'accountInUse',
        `Your account cannot be deleted yet. ${reasons}`,
        { obstacles },
      );
    }
    await ctx.db
      .run`insert into deletion_requests (user_id, wishes) values (${userId}, ${json(wishes)})`;
    // Money that a stopped deletion left on its way takes this one on when it lands.
    if (plan.payingOutP === 0) {
      await takeNextStep(ctx, userId, plan);
    }
  });

/**
 * Gives `deleted`, or `payingOut` when the deletion waits for a partner and will finish by itself.
 * `to` says where the rest of the wallet goes, and `giveUpP` is the most that the user gives up.
 */
export async function deleteAccount(ctx, userId, choices = {}) {
  await beginDeletion(ctx, userId, choices);
  const outcome = await hurryWithdrawal(ctx, userId).catch(err =>
    ctx.log.warn({ err }, 'emptying a wallet is left to the jobs'),
  );
  if (outcome === 'refused' || outcome === 'reversed') {
    throw conflict(
      'payoutRefused',
      'Your bank refused the wallet’s balance, so it is back in your wallet. Choose another account and try again.',
    );
  }
  if (await findRequest(ctx, userId)) {
    return 'payingOut';
  }
  // Neither under way nor done: an obstacle arrived meanwhile, which asking again names.
  return (await isDeleted(ctx, userId))
    ? 'deleted'
    : deleteAccount(ctx, userId, choices);
}

async function stopDeletion(ctx, { userId, amountP }, code) {
  await ctx.db.run`delete from deletion_requests where user_id = ${userId}`;
  await sendNotice(ctx, { userId, code, params: { amountP } });
}

/** The account stayed in use while its money was on its way, so everything is checked afresh. */
async function continueDeletion(ctx, sent) {
  const request = await findRequest(ctx, sent.userId);
  const plan =
    request && (await planDeletion(ctx, sent.userId, request.wishes));
  if (plan?.payingOutP === 0) {
    await (plan.obstacles.length > 0
      ? stopDeletion(ctx, sent, 'deletionStopped')
      : takeNextStep(ctx, sent.userId, plan));
  }
}

export async function continueAfterRefund(ctx, refund) {
  const { userId } = refund;
  if (await isDeleted(ctx, userId)) {
    // The report of money that came after the deletion has named, and may have saved, the card that paid.
    await ctx.jobs.enqueue('accountDeletion.eraseAgain', { userId });
  } else if (refund.reason === WALLET_CLOSED) {
    await continueDeletion(ctx, refund);
  }
}

export async function continueAfterPayout(ctx, payout) {
  if (payout.outcome === 'landed') {
    await continueDeletion(ctx, payout);
  } else if (await isDeleted(ctx, payout.userId)) {
    await stopForwarding(ctx, payout.userId);
  } else {
    await stopDeletion(ctx, payout, 'payoutRefused');
  }
}
