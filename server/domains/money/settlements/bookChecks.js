import { formatRupees } from '../../../../rules/index.js';

async function ledgerAgreesWithSettlements({ db }) {
  const rows = await db.many`
    select payment_id, account, sum(amount_p) as off_p from (
      select payment_id, account, amount_p from ledger_entries where reason = 'settlement'
      union all
      select payment_id, leg.* from settlement_lines, lateral (values
        (case kind when 'chargeback' then 'chargebacks' else 'bank' end, -gross_p),
        ('gatewayFees', fee_p), ('gstOnFees', tax_p), ('settled', gross_p - fee_p - tax_p)) as leg
      where user_id is not null) as both_sides
    group by payment_id, account having sum(amount_p) <> 0`;
  return rows.map(
    ({ paymentId, account, offP }) =>
      `Settlement of payment ${paymentId}: the ledger’s ${account} account is off by ${formatRupees(offP)}.`,
  );
}

export const bookChecks = [ledgerAgreesWithSettlements];
