import { addSeconds, IST_OFFSET_S } from './time.js';

/** What NPCI allows one user in an Indian day. */
export const DAILY_LIMITS = {
  bindings: 3,
  accountSearches: 25,
  balanceChecks: 50,
};

/** NPCI may be asked about one payment only so often, and only so long after it was sent. */
export const STATUS_CHECKS = { max: 3, firstAfterS: 90 };

const PEAK_HOURS = [
  ['10:00', '13:00'],
  ['17:00', '21:30'],
];

/** In these hours NPCI takes only the calls that a user is waiting for. */
export function isPeakHour(time) {
  const timeOfDay = addSeconds(time, IST_OFFSET_S).toISOString().slice(11, 16);
  return PEAK_HOURS.some(([from, to]) => timeOfDay >= from && timeOfDay < to);
}
