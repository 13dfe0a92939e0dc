import { addSeconds, DAY_S } from '../../../rules/time.js';
import {
  findPendingPayout,
  startPayout,
  walletBalance,
} from '../../domains/money/index.js';

// Money can still reach a deleted wallet: a failed top-up that the bank pays after all, or a refund by staff.
const FORWARDING_DAYS = 180;

export function startForwarding({ db, clock }, { userId, accountRef }) {
  const expiresAt = addSeconds(clock.now(), FORWARDING_DAYS * DAY_S);
  return db.run`
    insert into forwarding_accounts (user_id, account_ref, expires_at)
    values (${userId}, ${accountRef}, ${expiresAt})`;
}

export const stopForwarding = ({ db }, userId) =>
  db.run`delete from forwarding_accounts where user_id = ${userId}`;

const forward = (ctx, { userId, accountRef }) =>
  ctx.db.transactionFor(userId, async () => {
    const amountP = await walletBalance(ctx, userId);
    if (amountP > 0 && !(await findPendingPayout(ctx, userId))) {
      await startPayout(ctx, { userId, accountRef, amountP });
    }
  });

export async function forwardLateMoney(ctx) {
  const { db, clock } = ctx;
  const owed = await db.many`
    select user_id, account_ref from forwarding_accounts join wallet_balances using (user_id)
    where balance_p > 0`;
  for (const account of owed) {
    await forward(ctx, account);
  }
  await db.run`delete from forwarding_accounts where expires_at <= ${clock.now()}`;
}
