import { formatRupees } from '../../../../rules/index.js';
import { conflict } from '../../../platform/errors.js';
import { runHooks } from '../../../platform/modules.js';
import { AWAITS_BANK } from '../payments/index.js';

const MOST_TOP_UPS_NAMED = 3;

/**
 * All that may yet land in the wallet counts as already there: top-ups still with the bank, money
 * held for a payment, and what it paid for the `cancellablePurchases` that other modules list.
 */
export async function roomInWallet(ctx, userId) {
  const cancellable = await runHooks(ctx, 'cancellablePurchases', userId);
  const refIds = cancellable.flat().map(({ id }) => id);
  const { takenP } = await ctx.db.one`
    select (
      select coalesce(sum(balance_p), 0) from ledger_accounts
      where user_id = ${userId} and account in ('wallet', 'held')
    ) + (
      select coalesce(sum(amount_p), 0) from payments
      where user_id = ${userId} and ref_id is null and purpose = 'addMoney' and ${AWAITS_BANK}
    ) + (
      select coalesce(sum(greatest(wallet_p - refunded_p, 0)), 0) from payment_outcomes
      where user_id = ${userId} and ref_id = any(${refIds}::uuid[]) and is_paid
    ) as taken_p`;
  return Math.max(ctx.settings.WALLET_LIMIT_P - takenP, 0);
}

export const listUnfinishedTopUps = ({ db }, userId) => db.many`
  select id, amount_p, created_at from payments
  where user_id = ${userId} and purpose = 'addMoney' and ${AWAITS_BANK}
  order by amount_p desc limit ${MOST_TOP_UPS_NAMED}`;

export const addMoney = {
  async owed(ctx, { userId, amountP }) {
    const roomP = await roomInWallet(ctx, userId);
    if (amountP > roomP) {
      throw conflict(
        'walletLimit',
        `You can add up to ${formatRupees(roomP)} more.`,
        { roomP },
      );
    }
    return { amountP, title: 'Potli wallet' };
  },
};
