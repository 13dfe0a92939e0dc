// A late success stands for these, so a second try could move the money twice.
const IRREVOCABLE = ['transfer', 'addMoney'];

export const awaitsBank = ({ stage }) =>
  stage === 'pending' || stage === 'timedOut';

export const hasRefundOnItsWay = ({ refunds = [] }) =>
  refunds.some(({ landedAt }) => !landedAt);

/** Its money has yet to come to rest. */
export const isUnsettled = payment =>
  awaitsBank(payment) ||
  ['reversing', 'paidLate'].includes(payment.stage) ||
  hasRefundOnItsWay(payment);

export const mayBeTriedAgain = payment =>
  payment.status === 'failed' &&
  !(awaitsBank(payment) && IRREVOCABLE.includes(payment.purpose));

/** Time ran out with no sign that the payer approved it, so the bank may still cancel it. */
export const seemsAbandoned = ({ stage, responseCode }) =>
  stage === 'timedOut' && !responseCode;
