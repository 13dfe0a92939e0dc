import { rupees } from './money.js';
import { addSeconds, HOUR_S, IST_OFFSET_S } from './time.js';

export const DELIVERY_TYPES = ['standard', 'twoDay', 'oneDay', 'slot'];
export const OPTIONAL_SPEEDS = DELIVERY_TYPES.slice(1);
export const FREE_DELIVERY_FROM_P = rupees(499);
const STANDARD_FEE_P = rupees(40);

const FAST_DAYS = { twoDay: 2, oneDay: 1 };

/** Delivery to a pincode that no zone names, until the operator changes it. */
export const DEFAULT_ZONE = {
  name: 'Everywhere else',
  pincodes: [],
  isServed: true,
  standardDays: 4,
  groceryDays: 1,
  speeds: OPTIONAL_SPEEDS,
  cutOffHour: 24,
  closedWeekdays: [],
  holidays: [],
  takesCash: true,
};

export const hasMemberPerk = (lines, isMember) =>
  isMember && lines.every(line => line.primeEligible);

/** A slot costs the same as standard delivery. */
export const hasStandardFee = type => !FAST_DAYS[type];

/** `fastFeesP` holds the operator's fees for `oneDay` and `twoDay`. */
export function deliveryFee(type, { subtotalP, memberPerk }, fastFeesP) {
  if (memberPerk || subtotalP === 0) {
    return 0;
  }
  if (!hasStandardFee(type)) {
    return fastFeesP[type];
  }
  return subtotalP < FREE_DELIVERY_FROM_P ? STANDARD_FEE_P : 0;
}

/** The next `count` days on which a zone delivers. An order made after its cut-off hour counts as the next day's. */
export function workingDays(zone, orderedAt, count) {
  const { cutOffHour, closedWeekdays, holidays } = zone;
  const days = [];
  const date = addSeconds(orderedAt, (24 - cutOffHour) * HOUR_S + IST_OFFSET_S);
  while (days.length < count) {
    date.setUTCDate(date.getUTCDate() + 1);
    const day = date.toISOString().slice(0, 10);
    if (!closedWeekdays.includes(date.getUTCDay()) && !holidays.includes(day)) {
      days.push(day);
    }
  }
  return days;
}

/** The day in India on which an order without a slot arrives. */
export function deliveryDay(type, goods, orderedAt, zone = DEFAULT_ZONE) {
  const standardDays =
    (goods.allGrocery && zone.groceryDays) || zone.standardDays;
  return workingDays(zone, orderedAt, FAST_DAYS[type] ?? standardDays).pop();
}
