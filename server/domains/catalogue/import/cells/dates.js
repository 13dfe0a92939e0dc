import {
  addDays,
  addSeconds,
  HOUR_S,
  istDay,
  MINUTE_S,
  startOfIstDay,
} from '../../../../../rules/time.js';
import { refuse } from '../problems.js';
import { meansNothing } from './text.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DATE_AND_TIME =
  /^(\w{1,9})[-/. ](\w{1,9})[-/., ]{1,2}(\d{1,4})(?:[T, ]{1,2}(\d\d?):(\d\d)(?::(\d\d))?(?:\.\d+)? ?([ap]m)?(?: ?IST)?)?$/i;
const WITH_ZONE = /^\d{4}-\d\d-\d\dT[\d:.]{5,12}(Z|[+-]\d\d:?\d\d)$/;

const notADate = () => refuse('is not a date such as 2027-01-31');

const monthOf = text =>
  Number(text) || MONTHS.indexOf(text.slice(0, 3).toLowerCase()) + 1;

function dayOf(year, month, day) {
  const two = number => String(number).padStart(2, '0');
  const written = `${year.padStart(4, '20')}-${two(monthOf(month))}-${two(day)}`;
  const start = startOfIstDay(written);
  return !Number.isNaN(+start) && istDay(start) === written ? written : null;
}

/** What a date means if its day is first, and if its month is. Null where it cannot be. */
function readingsOf(text) {
  const [, a, b, c] = DATE_AND_TIME.exec(text) ?? [];
  if (!a || /^\d{4}$/.test(a)) {
    const day = a ? dayOf(a, b, c) : null;
    return { dayFirst: day, monthFirst: day };
  }
  return { dayFirst: dayOf(c, b, a), monthFirst: dayOf(c, a, b) };
}

/** The orders, `dayFirst` and `monthFirst`, that no date among these rules out. */
export function dateOrdersOf(texts) {
  const dates = texts
    .map(readingsOf)
    .filter(date => date.dayFirst || date.monthFirst);
  const orders = ['dayFirst', 'monthFirst'];
  const fitting = orders.filter(order => dates.every(date => date[order]));
  return fitting.length > 0 ? fitting : orders;
}

function onlyDayOf(text, { orders, now }) {
  const readings = readingsOf(text);
  const days = [...new Set(orders.flatMap(order => readings[order] ?? []))];
  // Which of two days in the past was meant changes no price.
  if (days.length > 1 && days.some(day => day >= istDay(now))) {
    refuse(`could be ${days.join(' or ')}; write it in that form`);
  }
  return days[0] ?? notADate();
}

/** A moment, in India's time unless it names a zone. An end that is only a day lasts through that day. */
export function readMoment(text, { isEnd, ...reading }) {
  if (meansNothing(text) || text.startsWith('0000-')) {
    return undefined;
  }
  if (WITH_ZONE.test(text)) {
    return Number.isNaN(Date.parse(text)) ? notADate() : new Date(text);
  }
  const day = onlyDayOf(text, reading);
  const [hour = 0, minute = 0, second = 0, half] =
    DATE_AND_TIME.exec(text).slice(4);
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const seconds = hours * HOUR_S + minute * MINUTE_S + Number(second);
  return isEnd && seconds === 0
    ? startOfIstDay(day < '9999' ? addDays(day, 1) : day)
    : addSeconds(startOfIstDay(day), seconds);
}
