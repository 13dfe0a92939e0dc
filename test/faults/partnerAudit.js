import { formatRupees } from '../../rules/index.js';
import { sumOf } from '../../rules/money.js';

/** The ledger and the list of settlements agree with the shop's own bank statement, and the gateway owes nothing. */
async function auditSettlements({ bank, ctx: { db } }) {
  const { items: deposits } = await bank.get('/shop-statement');
  const listed = await db.many`select utr, net_p from settlements`;
  const { settledP, receivableP } = await db.one`
    select (select coalesce(-sum(balance_p), 0) from ledger_accounts where account = 'settled') as settled_p,
      (select coalesce(-sum(e.amount_p), 0) from ledger_entries e join payments p on p.id = e.payment_id
        where account = 'bank' and provider = 'gateway')
      + (select coalesce(sum(amount_p), 0) from payouts where refund_id is not null and outcome = 'landed')
      as receivable_p`;
  const depositedP = sumOf(deposits, ({ amountP }) => amountP);
  return [
    settledP !== depositedP &&
      `The ledger has ${formatRupees(settledP)} settled, and the shop’s bank account got ${formatRupees(depositedP)}.`,
    receivableP !== 0 &&
      `By the ledger, the gateway still owes ${formatRupees(receivableP)}.`,
    ...deposits
      .filter(
        ({ utr, amountP }) =>
          listed.find(row => row.utr === utr)?.netP !== amountP,
      )
      .map(({ utr }) => `Settlement ${utr} is not listed as it was paid.`),
  ];
}

/** A sentence, or false, for each thing that a partner could hold against Potli. */
export async function auditPartners(potli) {
  const { breaches } = await potli.bank.get('/npci');
  const { disabled, failing } = await potli.bank.get('/webhooks');
  return [
    ...(await auditSettlements(potli)),
    ...breaches,
    ...disabled.map(name => `The ${name} webhook was disabled.`),
    failing > 0 && `${failing} events are still being refused.`,
  ];
}
