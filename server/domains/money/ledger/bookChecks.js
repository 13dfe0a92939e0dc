import { formatRupees } from '../../../../rules/index.js';
import { collectHooks } from '../../../platform/modules.js';

async function journalEntriesBalance({ db }) {
  const rows = await db.many`
    select user_id, journal_entry, sum(amount_p) as sum_p from ledger_entries
    group by user_id, journal_entry having sum(amount_p) <> 0`;
  return rows.map(
    ({ userId, journalEntry, sumP }) =>
      `Journal entry ${journalEntry} of user ${userId} sums to ${formatRupees(sumP)}.`,
  );
}

async function runningBalancesFollow({ db }) {
  const rows = await db.many`
    select * from (
      select id, user_id, account, balance_p,
        amount_p + lag(balance_p, 1, 0::bigint) over (partition by user_id, account order by id) as due_p
      from ledger_entries) as entries
    where balance_p <> due_p`;
  return rows.map(
    ({ id, userId, account, balanceP, dueP }) =>
      `Entry ${id} leaves the ${account} account of user ${userId} at ${formatRupees(balanceP)}, not ${formatRupees(dueP)}.`,
  );
}

async function accountsMatchEntries({ db }) {
  const rows = await db.many`
    select user_id, account, coalesce(balance_p, 0) as balance_p, coalesce(sum_p, 0) as sum_p
    from ledger_accounts full join (
      select user_id, account, sum(amount_p) as sum_p from ledger_entries group by user_id, account
    ) as sums using (user_id, account)
    where coalesce(balance_p, 0) <> coalesce(sum_p, 0)`;
  return rows.map(
    ({ userId, account, balanceP, sumP }) =>
      `The ${account} account of user ${userId} holds ${formatRupees(balanceP)}, but its entries come to ${formatRupees(sumP)}.`,
  );
}

export const bookChecks = [
  journalEntriesBalance,
  runningBalancesFollow,
  accountsMatchEntries,
];

/** Runs every feature's `bookChecks` on one snapshot, and gives a sentence for each difference. */
export const checkBooks = ctx =>
  ctx.db.transaction(async () => {
    await ctx.db
      .run`set transaction isolation level repeatable read, read only`;
    const differences = [];
    for (const check of collectHooks(ctx.allModules, 'bookChecks')) {
      differences.push(await check(ctx));
    }
    return differences.flat();
  });
