import { STAGES } from '../../../../rules/paymentStages.js';
import {
  knownResponseCode,
  RESPONSE_CODES,
} from '../../../../rules/responseCodes.js';
import { addDays, istDay } from '../../../../rules/time.js';

const statusOf = ({ stage, amountP, refundedP }) =>
  refundedP === amountP ? 'refunded' : STAGES[stage].status;

// RBI gives a bank until the next day for a transfer, and five days for a purchase.
const reversalDueOn = ({ bankRequest, createdAt }) =>
  addDays(istDay(createdAt), bankRequest.payee ? 1 : 5);

/** A payments row as the API shows it. Send it through `paymentSchema`, which drops the inner fields. */
export function paymentView(payment) {
  const { stage, responseCode, bankPageUrl } = payment;
  const awaitsPayer = stage === 'pending' && !responseCode;
  return {
    ...payment,
    status: statusOf(payment),
    payee: payment.bankRequest?.payee,
    gatewayRef: payment.gatewayRef ?? '',
    message: responseCode
      ? RESPONSE_CODES[knownResponseCode(responseCode)].message
      : null,
    reversed: STAGES[stage].money === 'returned',
    reversalDueOn: stage === 'reversing' ? reversalDueOn(payment) : null,
    needsResend: awaitsPayer && !bankPageUrl,
    nextAction: awaitsPayer && bankPageUrl ? { url: bankPageUrl } : undefined,
  };
}
