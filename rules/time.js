export const MINUTE_S = 60;
export const HOUR_S = 60 * MINUTE_S;
export const DAY_S = 24 * HOUR_S;

// India has one zone and no daylight saving, so a fixed offset is exact.
export const IST_OFFSET_S = 5.5 * HOUR_S;

export const addSeconds = (time, seconds) =>
  new Date(new Date(time).getTime() + seconds * 1000);

/** The calendar day in India at that moment, as YYYY-MM-DD. */
export const istDay = time =>
  addSeconds(time, IST_OFFSET_S).toISOString().slice(0, 10);

export const startOfIstDay = day => new Date(`${day}T00:00:00+05:30`);

export const addDays = (day, days) =>
  istDay(addSeconds(startOfIstDay(day), days * DAY_S));

/** Takes and gives a month as YYYY-MM. */
export function addMonths(month, months) {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + months))
    .toISOString()
    .slice(0, 7);
}
