import { formatRupees } from '../../../../../rules/index.js';
import { MAX_PRICE_P } from '../../products/schemas.js';
import { readFlag, taxInclusionOf } from '../cells/flags.js';
import { readPaise, readRupees } from '../cells/numbers.js';
import { meansNothing } from '../cells/text.js';
import { remarksThatTaxIsExtra, saysPaise } from '../columns/names.js';
import { refuse } from '../problems.js';
import {
  createPeriodReader,
  discountOf,
  pricesAt,
  readUpcoming,
} from './sales.js';

const WITHOUT_TAX = {
  text: 'The file says that its prices leave out tax, but shoppers pay the price that is shown and no more.',
  advice: 'Use --add-tax to add each row’s GST rate.',
};

/** A price list may say only in its title or a footnote that tax is extra. */
export function checkRemark({ line, text }, { findings, prices }, { addTax }) {
  if (prices.length > 0 && !addTax && remarksThatTaxIsExtra(text)) {
    findings.doubt(WITHOUT_TAX, line);
  }
}

function moneyReaderFor(column, { paise }) {
  if (paise || saysPaise(column.name)) {
    return readPaise;
  }
  // 120.000 has no thousands point if it stands among the likes of 1250.000.
  const hasThreeDecimals =
    column.mostly(text => /\.\d{3}$/.test(text), 1) &&
    column.values.some(text => /(^0|\d{4}|,\d{3})\./.test(text));
  return hasThreeDecimals
    ? text => readRupees(text.replace(/\.\d{3}$/, '$&0'))
    : readRupees;
}

// Beside another price, "0" or "n/a" means that there is no offer, or no MRP.
function readAmount(text, { kind, readMoney }, surchargeP) {
  if (text === '' || (kind !== 'price' && meansNothing(text))) {
    return undefined;
  }
  const paise = readMoney(text);
  return kind === 'price'
    ? paise + surchargeP || refuse('is zero')
    : paise && paise + surchargeP;
}

const readSurcharge = text =>
  text && readRupees(text.replace(/^[-+]/, '')) * (text[0] === '-' ? -1 : 1);

function withTax(row, amounts, gstRateBp, { addTax }) {
  const { gstRate, cgstRate } = row.plan.fields;
  const rowLacksTax =
    taxInclusionOf(row.text('taxIncluded') ?? '') === 'excluded';
  const lacksTax = amount =>
    amount.kind !== 'mrp' && (rowLacksTax || amount.lacksTax);
  const bearsNone =
    gstRateBp === 0 ||
    (rowLacksTax &&
      (gstRate ?? cgstRate) &&
      meansNothing(row.textOf(gstRate ?? cgstRate)));
  if (bearsNone || !amounts.some(lacksTax)) {
    return amounts;
  }
  if (!addTax) {
    row.doubt(WITHOUT_TAX);
    return amounts;
  }
  const scale = 10_000 + (gstRateBp ?? refuse('It has no GST rate to add'));
  return amounts.map(amount =>
    lacksTax(amount)
      ? { ...amount, paise: Math.round((amount.paise * scale) / 10_000) }
      : amount,
  );
}

/** The row's prices that count, from the one that is usually lowest. */
function amountsOf(row, prices) {
  const surchargeP = row.read('surcharge', readSurcharge) || 0;
  const amounts = prices
    .map(price => ({
      paise: row.readColumns([price.column], text =>
        readAmount(text, price, surchargeP),
      ),
      ...price,
    }))
    .filter(({ paise }) => paise);
  const usual = amounts.find(({ kind }) => kind !== 'offer');
  const isCharged = ({ kind, paise }) =>
    kind === 'offer'
      ? !usual || row.read('saleIsOn', readFlag) !== false
      : kind !== 'compared' || paise >= usual.paise;
  const charged = amounts.filter(isCharged);
  const [lowest] = charged;
  const offP = lowest && discountOf(row, lowest.paise, lowest.readMoney);
  return offP
    ? [{ ...lowest, kind: 'offer', paise: lowest.paise - offP }, ...charged]
    : charged;
}

function rangeOf(row, amounts) {
  const ordered = amounts.toSorted((a, b) => a.paise - b.paise);
  const [low, high] = [ordered[0], ordered.at(-1)];
  const [first, last] = [amounts[0], amounts.at(-1)];
  if (low.paise <= 0 || high.paise > MAX_PRICE_P) {
    refuse(`Its price is not from ₹0.01 to ${formatRupees(MAX_PRICE_P)}`);
  }
  const shown = ({ column, paise }) => `${column.name} ${formatRupees(paise)}`;
  if (last.paise < high.paise && (last.kind === 'mrp' || first.isMapped)) {
    refuse(`${shown(high)} is above ${shown(last)}`);
  }
  if (first.paise > low.paise || last.paise < high.paise) {
    row.note(
      `${shown(high)} is above ${shown(low)}, so the lower was taken as the price`,
    );
  }
  return { priceP: low.paise, mrpP: high.paise };
}

function changesOfSale(row, [offer, usual], periodOf, now) {
  if (offer.kind !== 'offer' || offer.paise >= usual?.paise) {
    return [];
  }
  const { from = now, until } = periodOf(row);
  if (from <= now && !until) {
    return [];
  }
  if (!usual) {
    refuse('Its sale has dates, but it has no usual price for the other days');
  }
  const unfilled = row.plan.prices.find(({ kind }) => kind !== 'offer');
  if (unfilled && unfilled.column !== usual.column) {
    row.note(
      `${unfilled.column.name} is empty, so outside its sale it sells at ${usual.column.name}`,
    );
  }
  return [
    { at: now, priceP: usual.paise },
    ...(from >= until ? [] : [{ at: from, priceP: offer.paise }]),
    ...(until ? [{ at: until, priceP: usual.paise }] : []),
  ];
}

/**
 * Gives `pricesOf(row, gstRateBp)`: the lowest of a row's selling prices, the highest as its MRP, and
 * when a sale will change the price. It gives undefined for a row that has no price.
 */
export function createPriceReader(plan, options) {
  const { now } = options;
  const prices = plan.prices.map(price => ({
    ...price,
    readMoney: moneyReaderFor(price.column, options),
  }));
  if (
    options.addTax &&
    !plan.fields.taxIncluded &&
    !prices.some(p => p.lacksTax)
  ) {
    prices.forEach(price => (price.lacksTax = true));
  }
  const [main] = prices;
  const givesMrp = prices.length > 1 || main?.kind === 'mrp';
  const { saleStarts, saleEnds, saleDates } = plan.fields;
  const periodOf = createPeriodReader(plan, now);

  return (row, gstRateBp) => {
    const amounts = withTax(row, amountsOf(row, prices), gstRateBp, options);
    const [first] = amounts;
    if (!first) {
      return undefined;
    }
    const isUpdate = !plan.fields.title;
    if (isUpdate && first.kind === 'mrp') {
      return { mrpP: first.paise };
    }
    if (
      first.column !== main.column &&
      (main.kind === 'price' || first.kind === 'mrp')
    ) {
      row.note(
        `${main.column.name} is empty, so it sells at ${first.column.name}`,
      );
    }
    const { priceP, mrpP } = rangeOf(row, amounts);
    const changes =
      (saleStarts ?? saleEnds ?? saleDates)
        ? changesOfSale(row, amounts, periodOf, now)
        : row.read('upcomingPrices', text => readUpcoming(text, now));
    return {
      priceP,
      mrpP: givesMrp && !(isUpdate && amounts.length === 1) ? mrpP : undefined,
      ...(changes && pricesAt(now, priceP, withinMrp(changes, mrpP))),
    };
  };
}

const withinMrp = (changes, mrpP) =>
  changes.map(({ at, priceP }) => ({ at, priceP: Math.min(priceP, mrpP) }));
