import { formatRupees, rupees } from './money.js';
import { Refusal } from './refusal.js';

/**
 * Every way to pay: its name for staff, and the ledger account that its money comes from. A
 * method whose account is `bank` goes through a payment partner.
 */
export const METHODS = {
  wallet: { label: 'Wallet', account: 'wallet' },
  upi: { label: 'UPI', account: 'bank' },
  card: { label: 'Card', account: 'bank' },
  emi: { label: 'EMI', account: 'bank' },
  netbanking: { label: 'Net banking', account: 'bank' },
  cod: { label: 'Cash on delivery', account: 'cash' },
  store: { label: 'App store', account: 'store' },
};

/** Those that a shopper chooses in Potli. */
export const PAY_METHODS = Object.keys(METHODS).filter(
  name => name !== 'store',
);

export const COD_LIMIT_P = rupees(50_000);
export const EMI_MINIMUM_P = rupees(3_000);

const AMOUNT_LIMITS = {
  cod: {
    refuses: amountP => amountP > COD_LIMIT_P,
    code: 'codAboveLimit',
    message: `Cash on delivery is for orders up to ${formatRupees(COD_LIMIT_P)}.`,
  },
  emi: {
    refuses: amountP => amountP < EMI_MINIMUM_P,
    code: 'emiBelowMinimum',
    message: `EMI needs a card payment of ${formatRupees(EMI_MINIMUM_P)} or more.`,
  },
};

/** Why `method` cannot pay `amountP`, or null when it can. */
export function methodRefusal(method, amountP) {
  const limit = AMOUNT_LIMITS[method];
  return limit?.refuses(amountP)
    ? new Refusal(limit.code, limit.message)
    : null;
}

export const methodsFor = amountP =>
  PAY_METHODS.filter(method => !AMOUNT_LIMITS[method]?.refuses(amountP));

/** Reducing-balance EMI, worked in whole numbers and rounded to the nearest paisa. */
export function emiPlan(principalP, { months, yearlyRateBp }) {
  const scale = BigInt(12 * 10_000);
  const rate = BigInt(yearlyRateBp);
  let grown = BigInt(1);
  let discounted = BigInt(0);
  for (let month = 0; month < months; month++) {
    discounted = (discounted + grown) * scale;
    grown *= scale + rate;
  }
  const two = BigInt(2);
  const monthlyP = Number(
    (BigInt(principalP) * grown * two + discounted) / (discounted * two),
  );
  const totalP = yearlyRateBp === 0 ? principalP : monthlyP * months;
  return {
    months,
    yearlyRateBp,
    monthlyP,
    totalP,
    interestP: totalP - principalP,
  };
}

/** For each tenure among some EMI plans, the highest rate: the most that a card of an unknown issuer pays. */
export const dearestEmiRates = plans =>
  [...new Set(plans.map(plan => plan.months))]
    .sort((a, b) => a - b)
    .map(months => ({
      months,
      yearlyRateBp: Math.max(
        ...plans
          .filter(plan => plan.months === months)
          .map(plan => plan.yearlyRateBp),
      ),
    }));

/** Whether the gateway's `down` list covers a method, at every bank or at this one. */
export const isDown = (down, method, bankId) =>
  down.some(
    outage =>
      outage.method === method && (!outage.bankId || outage.bankId === bankId),
  );
