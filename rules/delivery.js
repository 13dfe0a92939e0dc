import { rupees } from './money.js';
import { addDays, istDay } from './time.js';

export const DELIVERY_TYPES = ['standard', 'twoDay', 'oneDay', 'slot'];
export const FREE_DELIVERY_FROM_P = rupees(499);
const STANDARD_FEE_P = rupees(40);

const DAYS_TO_ARRIVE = { standard: 4, twoDay: 2, oneDay: 1 };

export const hasMemberPerk = (lines, isMember) =>
  isMember && lines.every(line => line.primeEligible);

/** `fastFeesP` holds the operator's fees for `oneDay` and `twoDay`. A slot costs the same as standard. */
export function deliveryFee(type, { subtotalP, memberPerk }, fastFeesP = {}) {
  if (memberPerk || subtotalP === 0) {
    return 0;
  }
  return (
    fastFeesP[type] ?? (subtotalP < FREE_DELIVERY_FROM_P ? STANDARD_FEE_P : 0)
  );
}

/** The day in India on which an order without a slot arrives. */
export function deliveryDay(type, { allGrocery }, orderedAt) {
  const days = type === 'standard' && allGrocery ? 1 : DAYS_TO_ARRIVE[type];
  return addDays(istDay(orderedAt), days);
}
