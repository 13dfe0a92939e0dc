import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { known, newRef, refuse } from './parts.js';

const REVERSAL_RETRY_S = 30 * MINUTE_S;
const USUAL_CODES = {
  success: '00',
  declined: 'U30',
  debitedThenFailed: 'U30',
};
const ANSWERABLE = ['waiting', 'silent', 'declined'];

/**
 * The payer's side of a gateway's order and of a transfer, which is a record with a `payee`. Each
 * is `waiting` for the payer, `silent`, `processing`, or in the state that a Report would name.
 */
export function openPayments(bank) {
  const { accounts, behaviour, books, clock } = bank;

  const debitOf = ({ accountRef, amountP }, kind) => ({
    accountRef,
    amountP: -amountP,
    kind,
  });
  const creditOf = ({ accountRef, amountP }, kind) => ({
    accountRef,
    amountP,
    kind,
  });

  async function reverse(payment) {
    const { paymentId } = payment;
    if (behaviour.happens('slowReversals')) {
      books.save({
        paymentId,
        dueAt: addSeconds(clock.now(), REVERSAL_RETRY_S),
      });
    } else if (books.get(paymentId).state === 'debitedThenFailed') {
      await bank.announce(
        books.save({ paymentId, state: 'reversed', dueAt: null }, [
          creditOf(payment),
        ]),
      );
    }
  }

  async function failAfterDebit(fields, postings) {
    const dueAt = addSeconds(clock.now(), REVERSAL_RETRY_S);
    const failed = books.save(
      { ...fields, state: 'debitedThenFailed', dueAt },
      postings,
    );
    await bank.announce(failed);
    await reverse(failed);
  }

  // Release 0.1.0's bank reversed a debit only when it was asked.
  books
    .values()
    .filter(({ state, dueAt }) => state === 'debitedThenFailed' && !dueAt)
    .forEach(({ paymentId }) => books.save({ paymentId, dueAt: clock.now() }));

  function postingsOfSuccess(payment) {
    if (payment.payee) {
      const payee = accounts.withVpa(payment.payee.vpa);
      return payee
        ? [
            {
              accountRef: payee.accountRef,
              amountP: payment.amountP,
              toPayee: true,
            },
          ]
        : [];
    }
    // The gateway itself refunds a second success on one order.
    return behaviour.happens('doubleSuccesses')
      ? [debitOf(payment, 'duplicate'), creditOf(payment, 'duplicate')]
      : [];
  }

  function finish(payment, postings = []) {
    const ended = { ...payment, ...payment.ending, dueAt: null };
    if (ended.state === 'debitedThenFailed') {
      return failAfterDebit(ended, postings);
    }
    if (ended.state !== 'success') {
      return bank.announce(books.save(ended, postings));
    }
    ended.capturedAt = clock.now().toISOString();
    const isLate = new Date(payment.expireBy) < clock.now();
    return isLate && behaviour.happens('ownRefunds')
      ? failAfterDebit({ ...ended, code: 'U69' }, postings)
      : bank.announce(
          books.save(ended, [...postings, ...postingsOfSuccess(payment)]),
        );
  }

  function debitRefusal({ accountRef, amountP, method }) {
    const { dailyLimitP, newUserLimitP } = behaviour.now;
    const passes = limitP =>
      limitP < Infinity && books.spentTodayP(accountRef) + amountP > limitP;
    const isNewUser = () =>
      method === 'upi' &&
      addSeconds(bank.bindings.lastChangeAt(accountRef), DAY_S) > clock.now();
    if (books.passbook(accountRef).balanceP < amountP) {
      return 'Z9';
    }
    return passes(dailyLimitP) || (passes(newUserLimitP) && isNewUser())
      ? 'Z7'
      : null;
  }

  async function decide(
    saved,
    { outcome, delayS, code = USUAL_CODES[outcome], debitKind, ...paidWith },
  ) {
    const payment = { ...saved, ...paidWith };
    if (outcome === 'silent') {
      books.save({ ...payment, state: 'silent', dueAt: null });
      return;
    }
    const refusal =
      outcome === 'declined' ? code : !debitKind && debitRefusal(payment);
    const debit = refusal ? [] : [debitOf(payment, debitKind)];
    payment.ending = {
      state: refusal ? 'declined' : outcome,
      code: refusal || code,
    };
    payment.ref = newRef();
    if (delayS) {
      const waitCode = payment.payee && !refusal ? 'RB' : '01';
      books.save(
        {
          ...payment,
          state: 'processing',
          code: waitCode,
          dueAt: addSeconds(clock.now(), delayS),
        },
        debit,
      );
    } else {
      await finish(payment, debit);
    }
  }

  /** An order stays open after a failed attempt. At the pad, a transfer's PIN is simply typed again. */
  const failAttempt = ({ paymentId, payee }, code) =>
    !payee && bank.announce(books.save({ paymentId, code }));

  return {
    failAttempt,

    /** A decline can be answered again, as when a bank authorises a failed payment days later. */
    async answer({ paymentId, ...answer }) {
      const isRetried = answer.outcome === 'retried';
      if (isRetried && books.get(paymentId)?.state === 'waiting') {
        await failAttempt(books.get(paymentId), 'ZM');
      }
      const outcome = isRetried ? 'success' : answer.outcome;
      const saved = known(books.get(paymentId), 'payment');
      if (saved.state === 'success' && outcome === 'success') {
        await bank.announce(saved);
      } else if (saved.cancelled || !ANSWERABLE.includes(saved.state)) {
        throw refuse(
          409,
          'That payment has already been answered or cancelled.',
        );
      } else {
        await decide(saved, { ...answer, outcome });
      }
      return books.get(paymentId);
    },

    /** The gateway sends back, unasked, money that it had reported as paid. */
    async takeBack(payment) {
      if (
        payment.state !== 'success' ||
        payment.payee ||
        books.netDebitP(payment) < payment.amountP
      ) {
        throw refuse(409, 'Only a paid order with no refund can be reversed.');
      }
      await failAfterDebit({ paymentId: payment.paymentId, code: 'U69' });
    },

    sweep: () =>
      Promise.all(
        books
          .due()
          .map(payment =>
            (payment.state === 'debitedThenFailed' ? reverse : finish)(payment),
          ),
      ),
  };
}

export const reportOf = ({ paymentId, state, amountP, code, ref }) => ({
  paymentId,
  outcome: ['waiting', 'silent', 'processing'].includes(state)
    ? 'pending'
    : state,
  amountP,
  code,
  ref,
});
