import { rupees } from './money.js';
import { awaitsBank, isPaid } from './paymentStanding.js';
import { addDays, DAY_S, istDay } from './time.js';

export const LATE_REVERSAL_DAILY_P = rupees(100);
export const OMBUDSMAN_AFTER_DAYS = 30;

const hasFailed = ({ stage }) =>
  ['declined', 'reversing', 'reversed'].includes(stage);
const mayHaveArrived = payment =>
  isPaid(payment) || awaitsBank(payment) || payment.stage === 'paidLate';

/** NPCI's reason codes, with the payments that each fits. */
export const COMPLAINT_REASONS = {
  U010: { toShop: false, fits: awaitsBank },
  U005: { toShop: false, fits: hasFailed },
  U009: { toShop: true, fits: hasFailed },
  U022: { toShop: true, fits: mayHaveArrived },
  U008: { toShop: true, fits: mayHaveArrived },
  U021: { toShop: true, fits: mayHaveArrived },
  U023: { toShop: true, fits: mayHaveArrived },
};

export const isToShop = ({ purpose, subject }) =>
  purpose !== 'transfer' || Boolean(subject?.isShop);

/** Only these go through Potli's UPI bank, which takes the complaints. */
export const isFromLinkedAccount = ({ source }) => Boolean(source?.bankLinkId);

export const isComplaintOpen = ({ status }) =>
  status === 'sending' || status === 'open';

/** The reasons that may be given now. One complaint is open at a time, and the bank answers each reason once. */
export function complaintReasons(payment, earlier) {
  if (!isFromLinkedAccount(payment) || earlier.some(isComplaintOpen)) {
    return [];
  }
  const isAnswered = code =>
    earlier.some(
      ({ reason, status }) => reason === code && status === 'closed',
    );
  return Object.entries(COMPLAINT_REASONS)
    .filter(
      ([, { toShop, fits }]) => toShop === isToShop(payment) && fits(payment),
    )
    .map(([code]) => code)
    .filter(code => !isAnswered(code));
}

/** RBI gives a bank until the next day to put right a payment to a person, and five days for one to a shop. */
export const bankDeadline = (payment, since = payment.createdAt) =>
  addDays(istDay(since), isToShop(payment) ? 5 : 1);

/** `{dueOn, days, owedP}` for a failed debit that is, or was, returned late. Otherwise null. */
export function lateReversal(payment, now) {
  const { stage, history } = payment;
  const until = { reversing: now, reversed: history.at(-1)?.at }[stage];
  // One first heard of as reversed may have been returned long before Potli asked.
  if (!until || !history.some(step => step.stage === 'reversing')) {
    return null;
  }
  const dueOn = bankDeadline(payment);
  const days = (new Date(istDay(until)) - new Date(dueOn)) / 1000 / DAY_S;
  return days > 0 ? { dueOn, days, owedP: days * LATE_REVERSAL_DAILY_P } : null;
}
