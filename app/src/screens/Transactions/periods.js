import { addDays, istDay } from '@potli/rules/time.js';

const firstOfMonth = day => `${day.slice(0, 8)}01`;
const endOfMonthBefore = day => addDays(firstOfMonth(day), -1);

export const PERIODS = {
  today: today => ({ from: today }),
  week: today => ({ from: addDays(today, -6) }),
  month: today => ({ from: firstOfMonth(today) }),
  lastMonth: today => ({
    from: firstOfMonth(endOfMonthBefore(today)),
    to: endOfMonthBefore(today),
  }),
  earlier: today => ({ to: endOfMonthBefore(endOfMonthBefore(today)) }),
};

export const daysOf = period => PERIODS[period]?.(istDay(new Date()));
