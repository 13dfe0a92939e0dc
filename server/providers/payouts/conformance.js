import { newId } from '../../platform/ids.js';
import { object, string } from '../../platform/schemas.js';
import {
  exactly,
  expectShape,
  finalAnswer,
  isDecided,
} from '../expectations.js';
import { CHECK_AMOUNT_P, forgedEventCheck } from '../paymentExpectations.js';

async function payOutTwice(payouts, { approve, name, vpa }) {
  await approve(`Send ₹2.00 of the shop’s money to ${vpa}?`);
  const payout = {
    payoutId: newId(),
    amountP: CHECK_AMOUNT_P,
    name,
    to: { vpa },
  };
  const outcome = exactly('landed');
  const { ref } = expectShape(
    await finalAnswer(() => payouts.payOut(payout), isDecided),
    object({ outcome, ref: string }),
  );
  expectShape(
    await payouts.payOut(payout),
    object({ outcome, ref: exactly(ref) }),
  );
}

export default [
  forgedEventCheck,
  {
    title: 'pays ₹2 to your UPI ID, once though asked twice',
    needs: ['name', 'vpa', 'pay'],
    run: payOutTwice,
  },
];
