import { addSeconds, MINUTE_S } from '../../../rules/time.js';
import { isDeleted } from '../../domains/identity/index.js';
import {
  findPendingPayout,
  findPrimaryLink,
  sendPayout,
  startPayout,
  walletBalance,
} from '../../domains/money/index.js';
import { conflict } from '../../platform/errors.js';
import { sendNotice } from '../../platform/outbox.js';
import { eraseUser, findObstacles } from './erasing.js';
import { startForwarding, stopForwarding } from './forwarding.js';
import { REASONS } from './reasons.js';

// A request that was already past the guard may write a row after the first erasing.
const ERASE_AGAIN_AFTER_S = 2 * MINUTE_S;

/** What deleting the account would do now. */
export const planDeletion = (ctx, userId) =>
  ctx.db.transactionFor(userId, async () => {
    const obstacles = await findObstacles(ctx, userId);
    const walletP = await walletBalance(ctx, userId);
    const bankLink = (await findPrimaryLink(ctx, userId)) ?? null;
    const payout = await findPendingPayout(ctx, userId);
    if (walletP > 0 && !(bankLink && ctx.providers.bank)) {
      obstacles.push('nowhereToPayOut');
    }
    return { obstacles, walletP, bankLink, payingOutP: payout?.amountP ?? 0 };
  });

/** Empties the wallet or, once it is empty, erases the user. Gives the payout, if it started one. */
async function takeNextStep(ctx, userId, { walletP, bankLink }) {
  if (walletP > 0) {
    const { accountRef } = bankLink;
    return startPayout(ctx, { userId, accountRef, amountP: walletP });
  }
  if (bankLink) {
    await startForwarding(ctx, bankLink);
  }
  await eraseUser(ctx, { userId });
  const at = addSeconds(ctx.clock.now(), ERASE_AGAIN_AFTER_S);
  await ctx.jobs.enqueue('accountDeletion.eraseAgain', { userId }, { at });
  return null;
}

const beginDeletion = (ctx, userId) =>
  ctx.db.transactionFor(userId, async () => {
    const underWay = await findPendingPayout(ctx, userId);
    if (underWay || (await isDeleted(ctx, userId))) {
      return underWay;
    }
    const plan = await planDeletion(ctx, userId);
    const { obstacles } = plan;
    if (obstacles.length > 0) {
      const reasons = obstacles.map(name => REASONS[name]).join(' ');
      throw conflict(
        'accountInUse',
        `Your account cannot be deleted yet. ${reasons}`,
        { obstacles },
      );
    }
    return takeNextStep(ctx, userId, plan);
  });

/** Gives `deleted`, or `payingOut` when the deletion waits for the bank and will finish by itself. */
export async function deleteAccount(ctx, userId) {
  const payout = await beginDeletion(ctx, userId);
  const outcome =
    payout &&
    (await sendPayout(ctx, payout).catch(err =>
      ctx.log.warn({ err }, 'a payout is left to its job'),
    ));
  if (outcome === 'refused') {
    throw conflict(
      'payoutRefused',
      'Your bank refused the wallet’s balance, so it is back in your wallet. Make another bank account primary and try again.',
    );
  }
  if (await isDeleted(ctx, userId)) {
    return 'deleted';
  }
  // Landed yet not deleted: money or an obstacle arrived meanwhile.
  return outcome === 'landed' ? deleteAccount(ctx, userId) : 'payingOut';
}

/** The account stayed in use while the bank had the payout, so everything is checked afresh. */
export async function continueAfterPayout(ctx, { userId, amountP, outcome }) {
  const isRefused = outcome === 'refused';
  if (await isDeleted(ctx, userId)) {
    if (isRefused) {
      await stopForwarding(ctx, userId);
    }
    return;
  }
  const plan = await planDeletion(ctx, userId);
  if (isRefused || plan.obstacles.length > 0) {
    const code = isRefused ? 'payoutRefused' : 'deletionStopped';
    await sendNotice(ctx, { userId, code, params: { amountP } });
  } else {
    await takeNextStep(ctx, userId, plan);
  }
}
