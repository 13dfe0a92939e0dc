import { PURPOSES } from './paymentPurposes.js';
import { STAGES } from './paymentStages.js';

const moneyOf = ({ stage }) => STAGES[stage]?.money;

export const awaitsBank = payment => moneyOf(payment) === 'unknown';

export const hasRefundOnItsWay = ({ refunds = [] }) =>
  refunds.some(({ landedAt }) => !landedAt);

/** Its money has yet to come to rest. */
export const isUnsettled = payment =>
  awaitsBank(payment) ||
  moneyOf(payment) === 'returning' ||
  hasRefundOnItsWay(payment);

/** Where a late success stands, a second try could move the money twice. */
export const mayBeTriedAgain = payment =>
  payment.status === 'failed' &&
  !(awaitsBank(payment) && PURPOSES[payment.purpose]?.irrevocable);

/** Time ran out with no sign that the payer approved it, so the bank may still cancel it. */
export const seemsAbandoned = ({ stage, responseCode }) =>
  stage === 'timedOut' && !responseCode;
