import {
  addDays,
  addSeconds,
  HOUR_S,
  IST_OFFSET_S,
  istDay,
  MINUTE_S,
} from '@potli/rules/time.js';
import { i18n } from '../i18n';

// All of these take a Date, an ISO time or a YYYY-MM-DD day, and answer in Indian Standard Time.

const t = i18n.getFixedT(null, 'common');
const twoDigits = number => String(number).padStart(2, '0');

function periodOf(hour) {
  if (hour < 4) {
    return t('dates.periods.smallHours');
  }
  if (hour < 12) {
    return t('dates.periods.morning');
  }
  if (hour < 16) {
    return t('dates.periods.afternoon');
  }
  return hour < 20 ? t('dates.periods.evening') : t('dates.periods.night');
}

function partsOf(time) {
  const ist = addSeconds(time, IST_OFFSET_S);
  return {
    weekday: t(`dates.weekdays.${ist.getUTCDay()}`),
    date: `${ist.getUTCDate()} ${t(`dates.months.${ist.getUTCMonth()}`)}`,
    year: ist.getUTCFullYear(),
    clock: `${ist.getUTCHours() % 12 || 12}:${twoDigits(ist.getUTCMinutes())}`,
    period: periodOf(ist.getUTCHours()),
    isAfterNoon: ist.getUTCHours() >= 12,
  };
}

const withPeriod = ({ clock, period }) => t('dates.time', { clock, period });

/** Fri */
export const formatWeekday = time => partsOf(time).weekday;

/** 8 Jan */
export const formatShortDate = time => partsOf(time).date;

/** Fri, 8 Jan */
export const formatDate = time =>
  `${formatWeekday(time)}, ${formatShortDate(time)}`;

/** Fri, 8 Jan 2027 */
export const formatFullDate = time =>
  `${formatDate(time)} ${partsOf(time).year}`;

/** 9:42 am */
export const formatTime = time => withPeriod(partsOf(time));

/** Fri, 8 Jan 2027 · 9:42 am */
export const formatDateTime = time =>
  `${formatFullDate(time)} · ${formatTime(time)}`;

/** Today, Tomorrow or Yesterday; any other day by `otherwise`, with its year unless that is this year. */
export function formatDay(time, otherwise = formatDate) {
  const today = istDay(new Date());
  const nearDays = {
    [addDays(today, -1)]: t('dates.yesterday'),
    [today]: t('dates.today'),
    [addDays(today, 1)]: t('dates.tomorrow'),
  };
  const { date, year } = partsOf(time);
  return (
    nearDays[istDay(time)] ??
    (year === partsOf(today).year ? otherwise(time) : `${date} ${year}`)
  );
}

/** 6–8 pm, or 11 am–1 pm */
export function formatTimeRange(start, end) {
  const [from, to] = [start, end]
    .map(partsOf)
    .map(parts => ({ ...parts, clock: parts.clock.replace(':00', '') }));
  const range =
    from.isAfterNoon === to.isAfterNoon
      ? withPeriod({ ...from, clock: `${from.clock}–${to.clock}` })
      : `${withPeriod(from)}–${withPeriod(to)}`;
  return t('dates.range', { range });
}

/** 0:24, or 1:02:05 */
export function formatDuration(seconds) {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / HOUR_S);
  const minutes = Math.floor((whole % HOUR_S) / MINUTE_S);
  const start = hours ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${start}:${twoDigits(whole % MINUTE_S)}`;
}
