import { MINUTE_S } from './time.js';

/** How long a payment may stay pending. */
export const TIME_OUT_S = 5 * MINUTE_S;

const AFTER_FAILING = {
  success: 'paidLate',
  debitedThenFailed: 'reversing',
  reversed: 'reversed',
};

/**
 * The whole life of a payment.
 *
 *   label    its name for staff
 *   status   what the API calls it
 *   money    where the payer's money is: unknown, untouched, kept, returning or returned
 *   next     the stage that each outcome leads to. Any other is a repeat or old news
 */
export const STAGES = {
  pending: {
    label: 'Pending',
    status: 'pending',
    money: 'unknown',
    next: {
      ...AFTER_FAILING,
      success: 'paid',
      declined: 'declined',
      timeUp: 'timedOut',
      payerLeft: 'abandoned',
    },
  },
  paid: { label: 'Paid', status: 'success', money: 'kept', next: {} },
  timedOut: {
    label: 'Timed out',
    status: 'failed',
    money: 'unknown',
    next: { ...AFTER_FAILING, declined: 'declined', payerLeft: 'abandoned' },
  },
  declined: {
    label: 'Declined',
    status: 'failed',
    money: 'untouched',
    next: AFTER_FAILING,
  },
  abandoned: {
    label: 'Left unpaid',
    status: 'failed',
    money: 'untouched',
    next: AFTER_FAILING,
  },
  reversing: {
    label: 'Being reversed',
    status: 'failed',
    money: 'returning',
    next: { success: 'paidLate', reversed: 'reversed' },
  },
  reversed: {
    label: 'Reversed',
    status: 'failed',
    money: 'returned',
    next: {},
  },
  paidLate: {
    label: 'Paid too late',
    status: 'refunded',
    money: 'returning',
    next: { reversed: 'reversed' },
  },
  refundedLate: {
    label: 'Refunded',
    status: 'refunded',
    money: 'returned',
    next: {},
  },
};

/** The names of the stages whose row passes the test. */
export const stagesWhere = test =>
  Object.keys(STAGES).filter(name => test(STAGES[name]));
