/** What a bank's response code means, and what the payer can do next. */
export const RESPONSE_CODES = {
  '00': { next: 'none', message: 'Paid.' },
  '01': { next: 'wait', message: 'Waiting for your bank. Don’t pay again.' },
  RB: {
    next: 'wait',
    message: 'Debited, and waiting for the payee’s bank. Don’t pay again.',
  },
  ZM: { next: 'retry', message: 'The UPI PIN was wrong. Try again.' },
  Z6: {
    next: 'resetPin',
    message: 'Too many wrong PINs. Reset your PIN, or wait 24 hours.',
  },
  AM: {
    next: 'resetPin',
    message: 'This account has no UPI PIN yet. Set one first.',
  },
  Z9: {
    next: 'otherMethod',
    message: 'There is not enough in your bank account.',
  },
  Z7: {
    next: 'otherMethod',
    message:
      'This amount is over what is left of your bank’s daily limit. Pay less, or try tomorrow.',
  },
  Z8: {
    next: 'otherMethod',
    message: 'This is above your bank’s limit for one payment.',
  },
  U16: {
    next: 'otherMethod',
    message: 'A UPI risk check declined this payment.',
  },
  U30: {
    next: 'retry',
    message: 'Your bank could not complete the payment. Try later.',
  },
  U69: {
    next: 'retry',
    message: 'The bank’s page expired before the payment was approved.',
  },
  ZA: {
    next: 'retry',
    message: 'The payment was cancelled. Any debit for it will come back.',
  },
  other: { next: 'retry', message: 'Your bank declined the payment.' },
};

export const CANCELLED_BY_PAYER = 'ZA';

/** The key in RESPONSE_CODES for whatever a bank sent. */
export const knownResponseCode = code =>
  Object.keys(RESPONSE_CODES).includes(code) ? code : 'other';
