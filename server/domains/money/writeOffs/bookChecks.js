import { formatRupees } from '../../../../rules/index.js';
import { UNBOOKED_LOSSES } from './chargebacks.js';

async function ledgerAgreesWithWriteOffs({ db }) {
  const rows = await db.many`
    select payment_id, sum(amount_p) as off_p from (
      select payment_id, amount_p from ledger_entries where reason = 'writeOff' and account = 'bank'
      union all select payment_id, off_p from written_off_differences join payments on id = payment_id) as both_sides
    group by payment_id having sum(amount_p) <> 0
    union all select * from (${UNBOOKED_LOSSES}) losses where unbooked_p <> 0`;
  return rows.map(
    ({ paymentId, offP }) =>
      `Write-offs of payment ${paymentId}: the ledger is off by ${formatRupees(offP)}.`,
  );
}

export const bookChecks = [ledgerAgreesWithWriteOffs];
