import { sumOf } from '../../../../rules/money.js';
import { istDay } from '../../../../rules/time.js';
import { openJournal } from '../../../support/journal.js';

/** A payment is saved together with its postings, so no kill can part a debit from its cause. */
export function openBooks({ dataDir, clock, accounts }) {
  const journal = openJournal(dataDir, 'bank-payments');
  const byAccount = new Map();
  const inOrder = [];

  function enter(paymentId, { accountRef, amountP, at }) {
    if (!byAccount.has(accountRef)) {
      byAccount.set(accountRef, []);
    }
    byAccount.get(accountRef).push({ paymentId, amountP, at });
    inOrder.push({ paymentId, at });
  }
  journal
    .values()
    .flatMap(({ paymentId, postings }) =>
      postings.map(posting => [paymentId, posting]),
    )
    .sort(([, a], [, b]) => a.at.localeCompare(b.at))
    .forEach(entry => enter(...entry));

  const itemsOf = accountRef => byAccount.get(accountRef) ?? [];
  const total = items => sumOf(items, item => item.amountP);
  const netDebitP = ({ postings }) =>
    0 - total(postings.filter(posting => !posting.toPayee));

  return {
    get: journal.get,
    all: journal.values,
    netDebitP,

    save(payment, postings = []) {
      const dated = postings.map(posting => ({
        ...posting,
        at: clock.now().toISOString(),
      }));
      dated.forEach(posting => enter(payment.paymentId, posting));
      return journal.set(payment.paymentId, {
        ...payment,
        postings: [...(payment.postings ?? []), ...dated],
      });
    },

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

    partnerStatement({ from, to, cursor = '0' }, pageSize = 1000) {
      const end = Number(cursor) + pageSize;
      const inPeriod = inOrder
        .slice(Number(cursor), end)
        .filter(({ at }) => at >= from && at <= to);
      return {
        items: [...new Set(inPeriod.map(({ paymentId }) => paymentId))].map(
          paymentId => ({
            paymentId,
            netDebitP: netDebitP(journal.get(paymentId)),
          }),
        ),
        cursor: end < inOrder.length ? String(end) : undefined,
      };
    },
  };
}
