import { daysOfMonth, istMonth } from '@potli/rules/months.js';
import { addDays, addMonths, istDay } from '@potli/rules/time.js';
import { i18n } from '../../i18n';

const monthsAgo = (today, count) =>
  daysOfMonth(addMonths(istMonth(today), -count));

export const PERIODS = {
  today: today => ({ from: today }),
  week: today => ({ from: addDays(today, -6) }),
  month: today => monthsAgo(today, 0),
  lastMonth: today => monthsAgo(today, 1),
  earlier: today => ({ to: monthsAgo(today, 2).to }),
};

export const daysOf = period => PERIODS[period]?.(istDay(new Date()));

export const monthIndex = month => month.slice(5) - 1;

/** January 2027 */
export const monthName = month =>
  `${i18n.t(`transactions:month.names.${monthIndex(month)}`)} ${month.slice(0, 4)}`;
