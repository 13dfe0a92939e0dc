import { readGstRate } from '../cells/tax.js';
import { quoted, unlessRefused } from '../problems.js';
import { numberIn } from './columns.js';
import { anyWord, names, saysPaise, saysWithoutTax } from './names.js';
import { holdsPackSizes } from './planOptions.js';
import { priceKindOf, PRIVATE } from './priceNames.js';

// Whether a price column's figures are rupees for one piece, with tax.

const ENOUGH_TO_JUDGE = 20;
const SCALED = anyWord(
  'thousands?, lakhs?, lacs?, crores?, 000, dozen, doz, per 100*',
);

export const PER_MEASURE = /(per|price|rate) (kg|kilo|gram|gm|ltr|litre)$/;
const PRICED_PER = names('(price|rate)? per, (price|rate) unit');
const SEVERAL = /^(dozen|doz|dzn|gross|100)/i;
const LARGEST_PERCENT_OFF = 90;

export function doubtPaise(plan) {
  const columns = plan.prices.map(({ column }) => column);
  const values = columns.flatMap(column => column.values);
  const share = pattern =>
    values.filter(text => pattern.test(text)).length / values.length;
  if (
    !columns.some(({ name }) => saysPaise(name)) &&
    values.length >= ENOUGH_TO_JUDGE &&
    share(/^\d+00$/) >= 0.95 &&
    share(/^\d{4,}$/) >= 0.8
  ) {
    plan.findings.doubt({
      text: 'The prices were read as rupees, but nearly all end in 00, as prices in paise do.',
      advice: 'If they are paise, use --paise.',
    });
  }
}

export function doubtScale(plan) {
  const hasPacks = plan.options.some(({ column }) => holdsPackSizes(column));
  const guessed = plan.prices.filter(({ isMapped }) => !isMapped);
  const scaled = guessed.find(
    ({ column: { words } }) =>
      SCALED.test(words) || (hasPacks && PER_MEASURE.test(words)),
  );
  const per = plan
    .named(PRICED_PER)
    .find(({ values }) => values.some(text => SEVERAL.test(text)));
  const doubted = scaled ?? (per && guessed[0]);
  if (doubted) {
    plan.findings.doubt({
      text: `${quoted(doubted.column.name)} was read as the rupees that a shopper pays for one, though ${scaled ? 'its name' : quoted(per.name)} says otherwise.`,
      advice: 'Give the price of one in rupees, in a column named Price.',
    });
  }
}

export function doubtPercentOff(plan) {
  const [offer, usual] = plan.prices;
  const pairs =
    usual && !offer.isMapped && offer.column.words === 'offer'
      ? offer.column.pairsWith(usual.column).filter(([figure]) => figure > 0)
      : [];
  if (
    pairs.length > 0 &&
    pairs.every(
      ([figure, price]) => figure <= LARGEST_PERCENT_OFF && figure < price / 2,
    )
  ) {
    const { name } = offer.column;
    plan.findings.doubt({
      text: `${quoted(name)} was read as the selling price, but its figures are so low that they may be per cent off.`,
      advice: `Choose with --map "discount=${name}" or --map "price=${name}".`,
    });
  }
}

/** Whether a price leaves out tax: its name says so, or another column is that price plus GST. */
export function lacksTax(plan, column) {
  const rates = plan.fields.gstRate?.[0].cells ?? [];
  const taxed = rates.flatMap((text, row) => {
    const tax =
      (column.numbers[row] * unlessRefused(() => readGstRate(text))) / 10_000;
    return tax > 1 ? { row, total: column.numbers[row] + tax } : [];
  });
  const isTotal = other =>
    !PRIVATE.test(other.words) &&
    !priceKindOf(other.words) &&
    taxed.every(
      ({ row, total }) => Math.abs(numberIn(other.cells[row]) - total) < 1,
    );
  return (
    saysWithoutTax(column.name) ||
    (taxed.length > 1 && plan.unread.some(isTotal))
  );
}
