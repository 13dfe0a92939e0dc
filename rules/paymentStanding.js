import { PURPOSES } from './paymentPurposes.js';
import { STAGES } from './paymentStages.js';
import { RESPONSE_CODES } from './responseCodes.js';

const moneyOf = ({ stage }) => STAGES[stage]?.money;

export const awaitsBank = payment => moneyOf(payment) === 'unknown';

export const isPaid = payment => moneyOf(payment) === 'kept';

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

/** The payer has approved it, and the banks have yet to finish. */
export const isApproved = ({ responseCode }) =>
  RESPONSE_CODES[responseCode]?.next === 'wait';

/** Time ran out with no sign that the payer approved it, so it can still be given up. */
export const seemsAbandoned = payment =>
  payment.stage === 'timedOut' && !isApproved(payment);
