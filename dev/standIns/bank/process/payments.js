import { randomInt, randomUUID } from 'node:crypto';
import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { openBooks } from './books.js';
import { mainAccountRef } from './directory.js';

const PAGE_LIFE_S = 30 * MINUTE_S;
const USUAL_CODES = {
  success: '00',
  declined: 'U30',
  debitedThenFailed: 'U30',
};
const PENDING_STATES = ['waiting', 'silent', 'processing'];

const refuse = (statusCode, message) =>
  Object.assign(new Error(message), { statusCode, code: 'refused' });

/** A payment is `waiting` for the payer, `silent`, `processing`, or in the state that its Report names. */
export function openPayments(bank) {
  const { accounts, behaviour, clock } = bank;
  const books = openBooks(bank);
  const timed = new Set(
    books
      .all()
      .filter(({ dueAt }) => dueAt)
      .map(({ paymentId }) => paymentId),
  );

  function save(payment, postings) {
    timed[payment.dueAt ? 'add' : 'delete'](payment.paymentId);
    return books.save(payment, postings);
  }

  function report(paymentId) {
    const {
      state = 'unknown',
      amountP,
      code,
      ref,
      source,
      card,
      pageKey,
    } = books.get(paymentId) ?? {};
    return {
      paymentId,
      amountP,
      outcome: PENDING_STATES.includes(state) ? 'pending' : state,
      code,
      ref,
      source,
      card,
      url:
        state === 'waiting'
          ? `${bank.publicUrl}/pay/${paymentId}/${pageKey}`
          : undefined,
    };
  }

  function finish(payment, postings = []) {
    const { paymentId, ending, amountP } = payment;
    const payee =
      ending.state === 'success' &&
      payment.payee &&
      accounts.withVpa(payment.payee.vpa);
    const credit = payee
      ? [{ accountRef: payee.accountRef, amountP, toPayee: true }]
      : [];
    save({ ...payment, ...ending, dueAt: null }, [...postings, ...credit]);
    return bank.callBack(report(paymentId));
  }

  function debitRefusal({ accountRef, amountP }) {
    if (books.passbook(accountRef).balanceP < amountP) {
      return 'Z9';
    }
    const { dailyLimitP } = behaviour.now;
    return dailyLimitP < Infinity &&
      books.spentTodayP(accountRef) + amountP > dailyLimitP
      ? 'Z7'
      : null;
  }

  return {
    books,
    report,

    start(request) {
      if (!books.get(request.paymentId)) {
        save({
          accountRef: mainAccountRef(request.phone),
          ...request,
          state: 'waiting',
          pageKey: randomUUID(),
          dueAt: addSeconds(clock.now(), PAGE_LIFE_S),
          ending: { state: 'declined', code: 'U69' },
          refundIds: [],
        });
      }
      return report(request.paymentId);
    },

    /** A decline can be answered again, as when a bank authorises a failed payment days later. */
    async answer({
      paymentId,
      outcome,
      delayS,
      code = USUAL_CODES[outcome],
      ...paidWith
    }) {
      const saved = books.get(paymentId);
      if (!saved) {
        throw refuse(404, 'The bank has no such payment.');
      }
      if (saved.state === outcome && outcome === 'success') {
        await bank.callBack(report(paymentId));
        return report(paymentId);
      }
      if (
        saved.cancelled ||
        !['waiting', 'silent', 'declined'].includes(saved.state)
      ) {
        throw refuse(
          409,
          'That payment has already been answered or cancelled.',
        );
      }
      const payment = { ...saved, ...paidWith };
      if (outcome === 'silent') {
        save({ ...payment, state: 'silent', dueAt: null });
        return report(paymentId);
      }
      const refusal = outcome === 'declined' ? code : debitRefusal(payment);
      const debit = refusal
        ? []
        : [{ accountRef: payment.accountRef, amountP: -payment.amountP }];
      payment.ending = {
        state: refusal ? 'declined' : outcome,
        code: refusal ?? code,
      };
      payment.ref = String(randomInt(1e11, 1e12));
      if (delayS) {
        save(
          {
            ...payment,
            state: 'processing',
            code: '01',
            dueAt: addSeconds(clock.now(), delayS),
          },
          debit,
        );
      } else {
        await finish(payment, debit);
      }
      return report(paymentId);
    },

    finishDue: () =>
      Promise.all(
        [...timed]
          .map(books.get)
          .filter(({ dueAt }) => new Date(dueAt) <= clock.now())
          .map(payment => finish(payment)),
      ),

    cancel({ paymentId }) {
      const payment = books.get(paymentId) ?? { paymentId, state: 'waiting' };
      if (payment.state === 'waiting') {
        save({
          ...payment,
          state: 'declined',
          code: 'ZA',
          cancelled: true,
          dueAt: null,
        });
      }
      return report(paymentId);
    },

    reverse({ paymentId }) {
      const payment = books.get(paymentId);
      if (
        payment?.state === 'debitedThenFailed' &&
        !behaviour.happens('slowReversals')
      ) {
        save({ ...payment, state: 'reversed' }, [
          { accountRef: payment.accountRef, amountP: payment.amountP },
        ]);
      }
      return report(paymentId);
    },

    payOut({ payoutId, accountRef, amountP }) {
      if (!books.get(payoutId) && !behaviour.happens('slowPayouts')) {
        const isRefused = behaviour.happens('refusedPayouts');
        save(
          {
            paymentId: payoutId,
            amountP,
            state: isRefused ? 'refused' : 'landed',
          },
          isRefused ? [] : [{ accountRef, amountP }],
        );
      }
      return { outcome: books.get(payoutId)?.state ?? 'pending' };
    },

    refund({ refundId, paymentId, amountP }) {
      const payment = books.get(paymentId);
      if (payment?.refundIds?.includes(refundId)) {
        return { landed: true };
      }
      if (payment?.state !== 'success' || amountP > books.netDebitP(payment)) {
        throw refuse(409, 'That is more than was paid.');
      }
      if (behaviour.happens('refusedRefunds')) {
        return { landed: false };
      }
      save({ ...payment, refundIds: [...payment.refundIds, refundId] }, [
        { accountRef: payment.accountRef, amountP },
      ]);
      return { landed: true };
    },
  };
}
