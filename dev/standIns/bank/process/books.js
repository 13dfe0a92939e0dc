import { sumOf } from '../../../../rules/money.js';
import { istDay } from '../../../../rules/time.js';
import { openAgenda } from './parts.js';

const total = items => sumOf(items, item => item.amountP);

/**
 * A record is saved together with its postings, so no kill can part a debit from its cause. A
 * posting is `{accountRef, amountP, at}`, and may have a `kind`, or be `toPayee`.
 */
export function openBooks(bank) {
  const { clock, accounts } = bank;
  const records = openAgenda(bank, 'bank-payments', 'paymentId');
  const byAccount = new Map();

  function enter(paymentId, { accountRef, amountP, at, kind }) {
    if (!byAccount.has(accountRef)) {
      byAccount.set(accountRef, []);
    }
    // The passbook already shows the transfer that paid this order.
    if (kind !== 'paidByTransfer') {
      byAccount.get(accountRef).push({ paymentId, amountP, at, kind });
    }
  }
  records
    .values()
    .flatMap(({ paymentId, postings }) =>
      postings.map(posting => [paymentId, posting]),
    )
    .sort(([, a], [, b]) => a.at.localeCompare(b.at))
    .forEach(entry => enter(...entry));

  const itemsOf = accountRef => byAccount.get(accountRef) ?? [];

  return {
    ...records,

    /** Changes the given fields of a record, and adds to its postings. */
    save(fields, postings = []) {
      const saved = records.get(fields.paymentId);
      const dated = postings.map(posting => ({
        ...posting,
        at: clock.now().toISOString(),
      }));
      dated.forEach(posting => enter(fields.paymentId, posting));
      return records.save({
        ...saved,
        ...fields,
        postings: [...(saved?.postings ?? []), ...dated],
      });
    },

    netDebitP: ({ postings }) =>
      0 - total(postings.filter(posting => !posting.toPayee)),

    passbook: accountRef => ({
      balanceP: accounts.get(accountRef).openingP + total(itemsOf(accountRef)),
      items: itemsOf(accountRef),
    }),

    spentTodayP: accountRef =>
      -total(
        itemsOf(accountRef).filter(
          ({ amountP, at }) =>
            amountP < 0 && istDay(at) === istDay(clock.now()),
        ),
      ),
  };
}
