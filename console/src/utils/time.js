import {
  addSeconds,
  DAY_S,
  HOUR_S,
  IST_OFFSET_S,
  MINUTE_S,
  startOfIstDay,
} from '@potli/rules/time.js';

const inIndia = options =>
  new Intl.DateTimeFormat('en-IN', { timeZone: 'Asia/Kolkata', ...options });

const MOMENT = inIndia({ dateStyle: 'medium', timeStyle: 'short' });
const DAY = inIndia({ weekday: 'short', day: 'numeric', month: 'short' });
const SHORT_DAY = inIndia({ day: 'numeric', month: 'short' });
const DATE = inIndia({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const WEEKDAY = inIndia({ weekday: 'long' });
const MONTH = inIndia({ month: 'long', year: 'numeric' });
const HOUR = inIndia({ timeStyle: 'short' });

export const formatTime = time => MOMENT.format(new Date(time));

export const formatDay = day => DAY.format(startOfIstDay(day));

export const formatShortDay = day => SHORT_DAY.format(startOfIstDay(day));

export const formatMonth = month => MONTH.format(startOfIstDay(`${month}-01`));

export const formatDate = time =>
  DATE.format(new Date(time)).replace(/,(?= \d{4})/, '');

export const formatWeekday = time => WEEKDAY.format(new Date(time));

export const formatHour = time => HOUR.format(new Date(time));

export const formatHours = (from, to) =>
  HOUR.formatRange(new Date(from), new Date(to));

export function formatWait(seconds) {
  if (seconds < HOUR_S) {
    return `${Math.floor(seconds / MINUTE_S)} min`;
  }
  return seconds < 2 * DAY_S
    ? `${Math.floor(seconds / HOUR_S)} h`
    : `${Math.floor(seconds / DAY_S)} days`;
}

/** The value of a datetime-local field, on India's clock whatever the computer's zone. */
export const toIstField = time =>
  addSeconds(time, IST_OFFSET_S).toISOString().slice(0, 16);
