import { rupees } from './money.js';
import { addDays, addSeconds, HOUR_S, istDay } from './time.js';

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

const isWorkingDay = ({ closedWeekdays, holidays }, day) =>
  !holidays.includes(day) &&
  !closedWeekdays.includes(new Date(day).getUTCDay());

/** The next `count` days on which a zone delivers. An order made after its cut-off hour counts as the next day's. */
export function workingDays(zone, orderedAt, count) {
  const days = [];
  let day = istDay(addSeconds(orderedAt, (24 - zone.cutOffHour) * HOUR_S));
  while (days.length < count) {
    day = addDays(day, 1);
    if (isWorkingDay(zone, day)) {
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
