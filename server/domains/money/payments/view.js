import { bankDeadline } from '../../../../rules/complaints.js';
import { STAGES } from '../../../../rules/paymentStages.js';
import { awaitsBank, isApproved } from '../../../../rules/paymentStanding.js';
import {
  knownResponseCode,
  RESPONSE_CODES,
} from '../../../../rules/responseCodes.js';
import { hasPayerApproved } from './partners.js';

export const paymentStatus = ({ stage, amountP, refundedP }) =>
  refundedP === amountP ? 'refunded' : STAGES[stage].status;

/** Once the PIN has gone to the bank the payment waits for it, though the bank has said nothing yet. */
const responseCodeOf = payment =>
  payment.sentAt && awaitsBank(payment) && !isApproved(payment)
    ? '01'
    : payment.responseCode;

const awaitsPayer = payment =>
  payment.stage === 'pending' && !hasPayerApproved(payment);

/** Its partner has yet to say where the payer should go. */
export const needsResend = payment =>
  awaitsPayer(payment) && !payment.nextAction;

function nextActionOf(payment) {
  if (awaitsPayer(payment) && payment.nextAction) {
    const { url, upiLink, challenge } = payment.nextAction;
    return { url, upiLink, challenge };
  }
}

/** A payments row as the API shows it. Send it through `paymentSchema`, which drops the inner fields. */
export function paymentView(payment) {
  const { stage } = payment;
  const responseCode = responseCodeOf(payment);
  return {
    ...payment,
    status: paymentStatus(payment),
    payee: payment.bankRequest?.payee,
    gatewayRef: payment.gatewayRef ?? '',
    responseCode,
    message: responseCode
      ? RESPONSE_CODES[knownResponseCode(responseCode)].message
      : null,
    reversed: STAGES[stage].money === 'returned',
    reversalDueOn: stage === 'reversing' ? bankDeadline(payment) : null,
    needsResend: needsResend(payment),
    nextAction: nextActionOf(payment),
  };
}
