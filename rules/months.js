import { addDays, addMonths, istDay } from './time.js';

// A month is YYYY-MM, in India.

export const istMonth = time => istDay(time).slice(0, 7);

export const daysOfMonth = month => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});
