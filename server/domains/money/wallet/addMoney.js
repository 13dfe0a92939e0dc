import { formatRupees } from '../../../../rules/index.js';
import { conflict } from '../../../platform/errors.js';

/** Top-ups still with the bank, and wallet money held for a payment, count as already there. */
export async function roomInWallet({ db, settings }, userId) {
  const { takenP } = await db.one`
    select (
      select coalesce(sum(balance_p), 0) from ledger_accounts
      where user_id = ${userId} and account in ('wallet', 'held')
    ) + (
      select coalesce(sum(amount_p), 0) from payments
      where user_id = ${userId} and ref_id is null and purpose = 'addMoney'
        and stage in ('pending', 'timedOut')
    ) as taken_p`;
  return Math.max(settings.WALLET_LIMIT_P - takenP, 0);
}

export const addMoney = {
  methods: ['upi', 'card', 'netbanking'],
  account: 'wallet',
  irrevocable: true,
  needsNoRef: true,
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
