import { formatRupees } from '../../../../rules/index.js';
import { PURPOSES } from '../../../../rules/paymentPurposes.js';
import { json } from '../../../platform/database/index.js';

// Worked out afresh in SQL, not with stages.js, so that a mistake there shows up here.
async function ledgerAgreesWithPayments({ db }) {
  const accounts = Object.fromEntries(
    Object.entries(PURPOSES).map(([name, { account }]) => [name, account]),
  );
  const rows = await db.many`
    with given_back as (
      select payment_id, sum(amount_p) as all_p, sum(wallet_p) as wallet_p,
        coalesce(sum(amount_p - wallet_p) filter (where landed_at is not null), 0) as landed_p,
        coalesce(sum(amount_p - wallet_p) filter (where by_chargeback), 0) as charged_back_p
      from refunds group by payment_id
    ), expected as (
      select p.id as payment_id, leg.account, leg.amount_p
      from payments p left join given_back r on r.payment_id = p.id
      cross join lateral (values
        ('wallet', -p.wallet_p, stage in ('pending', 'paid')),
        ('held', p.wallet_p, stage = 'pending'),
        (case method when 'cod' then 'cash' when 'store' then 'store' else 'bank' end,
          p.wallet_p - p.amount_p, stage in ('paid', 'reversing', 'paidLate', 'refundedLate')),
        ('refundsPayable', p.amount_p - p.wallet_p, stage = 'reversing'),
        (${json(accounts)} ->> purpose, p.amount_p - p.refunded_p, stage = 'paid'),
        ('wallet', r.wallet_p, p.refunded_p > 0),
        ('refundsPayable', r.all_p - r.wallet_p - r.landed_p, p.refunded_p > 0),
        ('chargebacks', r.charged_back_p, p.refunded_p > 0),
        ('bank', r.landed_p - r.charged_back_p, p.refunded_p > 0)
      ) as leg (account, amount_p, applies) where applies
    )
    select payment_id, account, sum(amount_p) as off_p from (
      select payment_id, account, amount_p from ledger_entries
      where payment_id is not null and reason not in ('cashback', 'settlement', 'writeOff')
      union all select payment_id, account, -amount_p from expected) as both_sides
    group by payment_id, account having sum(amount_p) <> 0`;
  return rows.map(
    ({ paymentId, account, offP }) =>
      `Payment ${paymentId}: the ledger’s ${account} account is off by ${formatRupees(offP)}.`,
  );
}

async function refundsAddUp({ db }) {
  const rows = await db.many`
    select p.id, p.refunded_p, coalesce(sum(r.amount_p), 0) as sum_p
    from payments p left join refunds r on (r.user_id, r.payment_id) = (p.user_id, p.id)
    group by p.user_id, p.id having p.refunded_p <> coalesce(sum(r.amount_p), 0)`;
  return rows.map(
    ({ id, refundedP, sumP }) =>
      `Payment ${id} shows ${formatRupees(refundedP)} refunded, but its refunds come to ${formatRupees(sumP)}.`,
  );
}

async function ledgerAgreesWithPayouts({ db }) {
  const rows = await db.many`
    select user_id, account, sum(amount_p) as off_p from (
      select user_id, account, amount_p from ledger_entries where reason in ('payout', 'payoutRefused')
      union all select user_id, 'wallet', amount_p from payouts where refund_id is null
      union all select user_id,
        case outcome when 'landed' then 'bank' when 'pending' then 'refundsPayable' else 'wallet' end,
        -amount_p from payouts where refund_id is null) as both_sides
    group by user_id, account having sum(amount_p) <> 0`;
  return rows.map(({ userId, account, offP }) => {
    const off = formatRupees(offP);
    return `Payouts of user ${userId}: the ledger’s ${account} account is off by ${off}.`;
  });
}

async function bankAgrees({ db }) {
  const rows = await db.many`select * from bank_differences order by found_at`;
  return rows.map(
    ({ paymentId, oursP, banksP }) =>
      `Payment ${paymentId}: the bank debited ${formatRupees(banksP)}, and our books say ${formatRupees(oursP)}.`,
  );
}

export const bookChecks = [
  ledgerAgreesWithPayments,
  refundsAddUp,
  ledgerAgreesWithPayouts,
  bankAgrees,
];
