import { addSeconds, HOUR_S } from '../../../rules/time.js';
import { systemClock } from '../../platform/clock.js';
import { newId } from '../../platform/ids.js';
import {
  array,
  count,
  enumOf,
  object,
  string,
} from '../../platform/schemas.js';
import {
  address,
  exactly,
  expectShape,
  expectThat,
  finalAnswer,
  isDecided,
  nothing,
} from '../expectations.js';
import { accountChecks, whileLinked } from './accountConformance.js';

const amountP = 200;
const REFUND_P = 100;

const report = ({ paymentId }, outcome, more) =>
  object({
    paymentId: exactly(paymentId),
    outcome: enumOf([outcome]),
    ...more,
  });

const newPayment = ({ phone, returnUrl }) => ({
  paymentId: newId(),
  amountP,
  method: 'card',
  phone,
  returnUrl,
});

const statementPage = object({
  items: array(object({ paymentId: string, netDebitP: count })),
});

async function lastHoursStatement(bank) {
  const to = systemClock.now();
  const lines = [];
  let cursor;
  do {
    const page = await bank.statement({
      from: addSeconds(to, -HOUR_S),
      to,
      cursor,
    });
    lines.push(...expectShape(page, statementPage).items);
    cursor = page.cursor;
  } while (cursor);
  return lines;
}

async function expectOnStatement(bank, id, wantedP) {
  const line = (await lastHoursStatement(bank)).find(
    ({ paymentId }) => paymentId === id,
  );
  expectThat(line, `${id} is not on the statement`);
  expectThat(
    line.netDebitP === wantedP,
    `the statement has ${line.netDebitP} paise for ${id}, not ${wantedP}`,
  );
}

async function startTwice(bank, payment) {
  const pending = report(payment, 'pending', {
    amountP: exactly(amountP),
    url: address,
  });
  expectShape(await bank.startPayment(payment), pending);
  return expectShape(await bank.startPayment(payment), pending);
}

async function expectCancelledForGood(bank, payment) {
  const { paymentId } = payment;
  const declined = report(payment, 'declined');
  expectShape(await bank.cancelPayment({ paymentId }), declined);
  expectShape(await bank.startPayment(payment), declined);
  expectShape(await bank.reversePayment({ paymentId }), declined);
  expectShape(await bank.getPayment({ paymentId }), declined);
}

async function payAndRefund(bank, given) {
  await given.approve('Pay ₹2.00 by card, and have ₹1.00 refunded?');
  const payment = newPayment(given);
  const { paymentId, url } = await startTwice(bank, payment);
  await given.tell(`Pay within five minutes at ${url}`);
  expectShape(
    await finalAnswer(() => bank.getPayment({ paymentId }), isDecided),
    report(payment, 'success', { amountP: exactly(amountP) }),
  );
  const refund = { refundId: newId(), paymentId, amountP: REFUND_P };
  await finalAnswer(
    () => bank.refund(refund),
    answer => answer.landed !== false,
  );
  expectShape(await bank.refund(refund), object({ landed: exactly(true) }));
  await expectOnStatement(bank, paymentId, amountP - REFUND_P);
}

async function payOut(bank, given) {
  await given.approve('Send ₹2.00 of Potli’s money to your account?');
  const { accountRef } = await whileLinked(bank, given, account => account);
  const payout = { payoutId: newId(), accountRef, amountP };
  const landed = object({ outcome: exactly('landed') });
  expectShape(await finalAnswer(() => bank.payOut(payout), isDecided), landed);
  expectShape(await bank.payOut(payout), landed);
  await expectOnStatement(bank, payout.payoutId, -amountP);
}

export default [
  ...accountChecks,
  {
    title: 'has never heard of a made-up payment',
    async run(bank) {
      const payment = { paymentId: newId() };
      expectShape(await bank.getPayment(payment), report(payment, 'unknown'));
    },
  },
  {
    title: 'refuses a callback that is not signed',
    async run(bank) {
      const body = JSON.stringify({
        paymentId: newId(),
        amountP,
        outcome: 'success',
      });
      expectShape(await bank.readCallback({ headers: {}, body }), nothing);
    },
  },
  { title: 'gives the last hour’s statement', run: lastHoursStatement },
  {
    title: 'starts a ₹2 payment, and cancels it for good before anyone pays',
    needs: ['phone'],
    async run(bank, given) {
      const payment = newPayment(given);
      await startTwice(bank, payment);
      await expectCancelledForGood(bank, payment);
    },
  },
  {
    title: 'cancels a ₹2 payment that has yet to arrive',
    needs: ['phone'],
    run: (bank, given) => expectCancelledForGood(bank, newPayment(given)),
  },
  {
    title: 'takes ₹2 from you, and refunds ₹1 once though asked twice',
    needs: ['phone', 'pay'],
    run: payAndRefund,
  },
  {
    title: 'pays ₹2 out to your account, once though asked twice',
    needs: ['phone', 'bankId', 'name', 'pay'],
    run: payOut,
  },
];
