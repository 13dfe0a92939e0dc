import { conflict } from '../../../platform/errors.js';

function explainOverdraft(error) {
  throw error.constraint === 'wallet_not_negative'
    ? conflict('walletTooLow', 'Your wallet does not have enough for this.')
    : error;
}

/**
 * Moves money between one user's accounts. `legs` maps account to paise, credits positive, and
 * sums to zero. `key` names the journal entry, which the database lets happen once. Every user has
 * their own accounts, and the database refuses any but these:
 *
 *   wallet              theirs to spend
 *   held                wallet money set aside for a pending payment
 *   sales, payees       paid to Potli, and sent on to other people
 *   refundsPayable      owed back to their bank
 *   cashback            given by Potli
 *   forfeited           given up when the account was deleted
 *   writtenOff          losses and gains that the shop has accepted
 *   bank, cash, store   brought in by a payment partner, a courier or an app store
 *   settled             passed on by the gateway to the shop's bank account
 *   gatewayFees, gstOnFees, chargebacks   kept back by the gateway
 */
export function postJournalEntry(
  ctx,
  { userId, key, reason, paymentId = null, legs },
) {
  const { db, clock } = ctx;
  const accounts = Object.keys(legs).filter(account => legs[account] !== 0);
  const amounts = accounts.map(account => legs[account]);
  const post = () => db.run`
    with legs as (
      select * from unnest((select ${accounts}::text[]), (select ${amounts}::bigint[]))
        as legs (account, amount_p)
    ), changed as (
      update ledger_accounts a set balance_p = a.balance_p + legs.amount_p from legs
      where a.user_id = ${userId} and a.account = legs.account
      returning a.account, legs.amount_p, a.balance_p
    ), opened as (
      insert into ledger_accounts (user_id, account, balance_p)
      select ${userId}, account, amount_p from legs
      where account not in (select account from changed)
      returning account, balance_p as amount_p, balance_p
    )
    insert into ledger_entries
      (user_id, account, amount_p, balance_p, journal_entry, reason, payment_id, created_at)
    select ${userId}, account, amount_p, balance_p,
      ${key}, ${reason}, ${paymentId}, ${clock.now()}
    from (table changed union all table opened) as posted`;

  return db.transactionFor(userId, () =>
    db.withoutWaiting(post().catch(explainOverdraft)),
  );
}
