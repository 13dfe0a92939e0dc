import { addSeconds, HOUR_S } from '../../../../rules/time.js';
import { outsidePayee } from './directory.js';
import { newRef, openAgenda, operationRoutes, refuse } from './parts.js';

export function openPayouts(bank) {
  const { accounts, behaviour, books, clock, webhooks } = bank;
  const reversals = openAgenda(bank, 'bank-payout-reversals', 'payoutId');

  /** Money for an account at another bank leaves no trace in these books. */
  function send({ payoutId, amountP, to }) {
    const account = to.accountRef
      ? accounts.get(to.accountRef)
      : accounts.withVpa(to.vpa);
    const exists = account || to.account || (to.vpa && outsidePayee(to));
    if (!exists || behaviour.happens('refusedPayouts')) {
      books.save({ paymentId: payoutId, amountP, state: 'refused' });
      return;
    }
    books.save(
      { paymentId: payoutId, amountP, state: 'landed', ref: newRef() },
      account
        ? [{ accountRef: account.accountRef, amountP, kind: 'payout' }]
        : [],
    );
    if (behaviour.happens('reversedPayouts')) {
      reversals.save({ payoutId, dueAt: addSeconds(clock.now(), HOUR_S) });
    }
  }

  async function reverse({ payoutId }) {
    const { state, postings } = books.get(payoutId);
    if (state !== 'landed') {
      throw refuse(409, 'Only a payout that has landed can be reversed.');
    }
    reversals.save({ payoutId, dueAt: null });
    books.save(
      { paymentId: payoutId, state: 'reversed' },
      postings.map(posting => ({ ...posting, amountP: -posting.amountP })),
    );
    await webhooks.send('payouts', {
      kind: 'payout',
      payoutId,
      outcome: 'reversed',
    });
  }

  return {
    reverse,
    sweep: () => Promise.all(reversals.due().map(reverse)),
    payOut(payout) {
      if (!books.get(payout.payoutId) && !behaviour.happens('slowPayouts')) {
        send(payout);
      }
      const { state = 'pending', ref } = books.get(payout.payoutId) ?? {};
      return { outcome: state, ref };
    },
  };
}

export const payoutRoutes = (app, bank) =>
  operationRoutes(app, bank, 'payouts', { payOut: bank.payouts.payOut });
