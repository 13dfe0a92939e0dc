import { addSeconds, DAY_S } from '../../../rules/time.js';
import {
  payOutWallet,
  planWithdrawal,
  refundTopUps,
} from '../../domains/money/index.js';
import { json } from '../../platform/database/index.js';

// Money can still reach a deleted wallet: a failed top-up that the bank pays after all, or a refund by staff.
const FORWARDING_DAYS = 180;

export function startForwarding({ db, clock }, userId, { name, to }) {
  const expiresAt = addSeconds(clock.now(), FORWARDING_DAYS * DAY_S);
  // A linked account's UPI ID is about to be withdrawn, and could then become someone else's.
  const recipient = {
    name,
    to: to.accountRef ? { accountRef: to.accountRef } : to,
  };
  return db.run`
    insert into forwarding_accounts (user_id, recipient, expires_at)
    values (${userId}, ${json(recipient)}, ${expiresAt})`;
}

export const stopForwarding = ({ db }, userId) =>
  db.run`delete from forwarding_accounts where user_id = ${userId}`;

const forward = (ctx, { userId, recipient }) =>
  ctx.db.transactionFor(userId, async () => {
    await refundTopUps(ctx, userId);
    const { restP, payingOutP, canPayOut } = await planWithdrawal(ctx, userId);
    if (restP > 0 && payingOutP === 0 && canPayOut && recipient) {
      await payOutWallet(ctx, { userId, recipient, amountP: restP });
    }
  });

export async function forwardLateMoney(ctx) {
  const { db, clock } = ctx;
  const owed = await db.many`
    select w.user_id, recipient
    from user_profiles u join wallet_balances w on w.user_id = u.id
      left join forwarding_accounts f on f.user_id = u.id
    where deleted_at is not null and balance_p > 0`;
  for (const account of owed) {
    await forward(ctx, account);
  }
  await db.run`delete from forwarding_accounts where expires_at <= ${clock.now()}`;
}
