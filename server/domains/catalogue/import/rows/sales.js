import { dateOrdersOf, readMoment } from '../cells/dates.js';
import { readRupees } from '../cells/numbers.js';
import { meansNothing } from '../cells/text.js';
import { phraseOf } from '../columns/names.js';
import { refuse } from '../problems.js';

const MOST_UPCOMING = 10;

/** How much the row's discount takes off that price. */
export function discountOf(row, priceP, readMoney) {
  const type = row.text('discountType');
  const amounts = row.readEach('discount', (text, { name }) => {
    const isAmount = type
      ? !/percent|%/i.test(type)
      : /amount|\brs\b/.test(phraseOf(name)) || /₹|rs/i.test(text);
    if (meansNothing(text) || (isAmount && !text.includes('%'))) {
      return meansNothing(text) ? 0 : readMoney(text);
    }
    const hundredths = readRupees(text.replace(/ ?%( off)?$/i, ''));
    return Math.round((priceP * hundredths) / 10_000);
  });
  const offP = amounts.find(Boolean) ?? 0;
  return offP < priceP ? offP : refuse('Its discount leaves nothing to pay');
}

/** Gives `periodOf(row)`: when the row's offer starts and ends, where it says. */
export function createPeriodReader({ fields }, now) {
  const dated = [fields.saleStarts, fields.saleEnds].flat().filter(Boolean);
  const orders = dateOrdersOf(dated.flatMap(({ values }) => values));
  const [readStart, readEnd] = [false, true].map(
    isEnd => text => readMoment(text.trim(), { isEnd, orders, now }),
  );
  function readBoth(text) {
    const [from, until = ''] = text.split(/\/(?=\d{4}-)| to /);
    return { from: readStart(from), until: readEnd(until) };
  }
  return row =>
    row.read('saleDates', readBoth) ?? {
      from: row.read('saleStarts', readStart),
      until: row.read('saleEnds', readEnd),
    };
}

/** Reads the export's `2027-01-08T18:30:00.000Z=1500.00 …`. */
export const readUpcoming = (text, now) =>
  text
    .split(' ', MOST_UPCOMING)
    .filter(Boolean)
    .map(entry => {
      const [at, price = ''] = entry.split('=');
      return {
        at:
          readMoment(at, { orders: ['dayFirst'], now }) ??
          refuse('has no time'),
        priceP: readRupees(price) || refuse('has a price of zero'),
      };
    })
    .sort((a, b) => a.at - b.at);

/** The price now, and the `changes` that are still to come. */
export const pricesAt = (now, priceP, changes) => ({
  priceP: changes.findLast(({ at }) => at <= now)?.priceP ?? priceP,
  upcomingPrices: changes.filter(({ at }) => at > now),
});
