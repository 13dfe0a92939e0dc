import { isApproved } from '../../../../rules/paymentStanding.js';
import { CANCELLED_BY_PAYER } from '../../../../rules/responseCodes.js';
import { sendNotice } from '../../../platform/outbox.js';
import { ageS } from './stages.js';
import { noticeTitle } from './titles.js';

// An answer this prompt finds the payer still watching the screen.
const PROMPT_ANSWER_S = 5;

const ALWAYS = {
  timedOut: 'paymentTimedOut',
  reversing: 'reversalStarted',
  reversed: 'paymentReversed',
  paidLate: 'latePaymentRefunded',
};
const AFTER_A_WAIT = {
  paid: 'latePaymentSucceeded',
  declined: 'paymentDeclined',
};
const AFTER_FAILING = { ...AFTER_A_WAIT, declined: 'latePaymentDeclined' };

const mayHaveLeft = (ctx, payment) =>
  isApproved(payment) ||
  Boolean(payment.source.upiApp) ||
  ageS(ctx, payment.sentAt ?? payment.createdAt) >= PROMPT_ANSWER_S;

/** The code of the notice, if any, for a payment that has moved on from how it was `before`. */
export function noticeFor(ctx, { stage, responseCode }, before) {
  if (!before || ALWAYS[stage]) {
    return ALWAYS[stage];
  }
  if (before.stage !== 'pending') {
    return AFTER_FAILING[stage];
  }
  const isNews =
    responseCode !== CANCELLED_BY_PAYER && mayHaveLeft(ctx, before);
  return isNews ? AFTER_A_WAIT[stage] : undefined;
}

export const tellPayer = (ctx, code, payment, amountP) =>
  sendNotice(ctx, {
    userId: payment.userId,
    code,
    params: { amountP, title: noticeTitle(ctx, payment) },
    about: { paymentId: payment.id },
  });
