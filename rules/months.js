import { addDays, istDay } from './time.js';

// A month is YYYY-MM, in India.

export const istMonth = time => istDay(time).slice(0, 7);

export function addMonths(month, count) {
  const [year, number] = month.split('-').map(Number);
  return istMonth(Date.UTC(year, number - 1 + count));
}

export const daysOfMonth = month => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});
