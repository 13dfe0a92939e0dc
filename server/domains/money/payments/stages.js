const AFTER_FAILING = {
  success: 'paidLate',
  debitedThenFailed: 'reversing',
  reversed: 'reversed',
};

/** Stage → outcome → next stage. Any other pair is a repeat or old news, and changes nothing. */
const TRANSITIONS = {
  pending: {
    ...AFTER_FAILING,
    success: 'paid',
    declined: 'declined',
    timeUp: 'timedOut',
  },
  timedOut: { ...AFTER_FAILING, declined: 'declined' },
  declined: AFTER_FAILING,
  reversing: { success: 'paidLate', reversed: 'reversed' },
};

export function nextStage(stage, outcome, { irrevocable }) {
  const next = TRANSITIONS[stage]?.[outcome];
  return next === 'paidLate' && irrevocable ? 'paid' : next;
}

export const awaitsBank = ({ stage }) =>
  stage === 'pending' || stage === 'timedOut';

export const outsidePart = ({ amountP, walletP }) => amountP - walletP;

const OUTSIDE_ACCOUNTS = { cod: 'cash', store: 'store' };
const outsideAccount = ({ method }) => OUTSIDE_ACCOUNTS[method] ?? 'bank';

/** Where a payment's money sits in a stage, as `[account, paise]` pairs that sum to zero. */
export function position(payment, stage, { account = 'sales' }) {
  const { amountP, walletP } = payment;
  const outsideP = outsidePart(payment);
  switch (stage) {
    case 'pending':
      return [
        ['wallet', -walletP],
        ['held', walletP],
      ];
    case 'paid':
      return [
        ['wallet', -walletP],
        [outsideAccount(payment), -outsideP],
        [account, amountP],
      ];
    case 'reversing':
    case 'paidLate':
      return [
        ['bank', -outsideP],
        ['returning', outsideP],
      ];
    default:
      return [];
  }
}

/** The ledger movement that takes the money from where it sat to where it now belongs. */
export function legsBetween(payment, from, to, purpose) {
  const legs = {};
  for (const [stage, sign] of [
    [from, -1],
    [to, 1],
  ]) {
    for (const [account, paise] of position(payment, stage, purpose)) {
      legs[account] = (legs[account] ?? 0) + sign * paise;
    }
  }
  return legs;
}
