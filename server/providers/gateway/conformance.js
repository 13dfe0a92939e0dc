import { parseUpiQr } from '../../../rules/index.js';
import { addDays, addSeconds, istDay, MINUTE_S } from '../../../rules/time.js';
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
} from '../expectations.js';
import {
  CHECK_AMOUNT_P as amountP,
  customerFrom,
  forgedEventCheck,
  reportOf,
  unknownPaymentCheck,
} from '../paymentExpectations.js';

const DAYS_READ = 7;

const options = object({
  banks: array(object({ id: string, name: string })),
  emi: array(
    object({ issuer: string, minP: count, months: count, yearlyRateBp: count }),
  ),
  down: array(object({ method: string })),
});

const settledPage = object({
  items: array(
    object({
      id: string,
      kind: enumOf(['payment', 'refund', 'chargeback', 'adjustment']),
      grossP: count,
      feeP: count,
      taxP: count,
      utr: string,
    }),
  ),
});

async function startTwice(gateway, given, choices, next) {
  const payment = {
    paymentId: newId(),
    amountP,
    customer: customerFrom(given),
    expiresAt: addSeconds(systemClock.now(), 5 * MINUTE_S),
    returnUrl: given.returnUrl,
    ...choices,
  };
  const pending = reportOf(payment, ['pending'], {
    amountP: exactly(amountP),
    next: object(next),
  });
  const first = expectShape(await gateway.startPayment(payment), pending);
  const second = expectShape(await gateway.startPayment(payment), pending);
  expectThat(first.handle === second.handle, 'a repeat made a second payment');
  return second;
}

const startByCard = (gateway, given) =>
  startTwice(gateway, given, { method: 'card' }, { url: address });

async function startAndLeave(gateway, given) {
  const { paymentId, handle } = await startByCard(gateway, given);
  expectShape(
    await gateway.getPayment({ paymentId }),
    reportOf({ paymentId }, ['pending']),
  );
  if (gateway.cancelPayment) {
    expectShape(
      await gateway.cancelPayment({ paymentId, handle }),
      reportOf({ paymentId }, ['pending', 'declined']),
    );
  }
}

async function startByUpi(gateway, given) {
  const { next } = await startTwice(
    gateway,
    given,
    { method: 'upi', upiApp: 'qr' },
    { upiLink: string },
  );
  expectThat(
    parseUpiQr(next.upiLink).amountP === amountP,
    `${next.upiLink} is not for ₹2.00`,
  );
}

async function payAndRefund(gateway, given) {
  await given.approve('Pay ₹2.00 by card, and have it refunded?');
  const { paymentId, next } = await startByCard(gateway, given);
  const form = next.fields ? `, posting ${JSON.stringify(next.fields)},` : '';
  await given.tell(`Pay within five minutes${form} at ${next.url}`);
  const paid = reportOf({ paymentId }, ['success'], {
    amountP: exactly(amountP),
  });
  const ask = () => gateway.getPayment({ paymentId });
  const { handle } = expectShape(await finalAnswer(ask, isDecided), paid);
  // Had the repeat paid again, nothing would be left for the last refund.
  const [first, last] = [newId(), newId()];
  for (const refundId of [first, first, last]) {
    expectShape(
      await gateway.refund({
        refundId,
        paymentId,
        handle,
        amountP: amountP / 2,
      }),
      object({ outcome: enumOf(['pending', 'landed']) }),
    );
  }
  expectShape(await ask(), paid);
}

export default [
  {
    title: 'lists the banks, the EMI plans and what is down',
    run: async gateway => expectShape(await gateway.listOptions(), options),
  },
  unknownPaymentCheck,
  forgedEventCheck,
  {
    title: 'lists the last week’s settlements',
    async run(gateway) {
      for (let back = 1; back <= DAYS_READ; back++) {
        const day = addDays(istDay(systemClock.now()), -back);
        expectShape(await gateway.listSettled({ day }), settledPage);
      }
    },
  },
  {
    title:
      'starts a ₹2 card payment that nobody pays, and finds it without its handle',
    needs: ['phone'],
    run: startAndLeave,
  },
  {
    title: 'gives a UPI link for ₹2 that nobody pays',
    needs: ['phone'],
    run: startByUpi,
  },
  {
    title: 'takes ₹2 from you, and refunds each half once though asked twice',
    needs: ['phone', 'pay'],
    run: payAndRefund,
  },
];
