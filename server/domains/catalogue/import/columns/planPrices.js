import { quoted, quotedNames } from '../problems.js';
import { numberIn } from './columns.js';
import { anyWord, names, saysWithoutTax } from './names.js';
import {
  doubtPaise,
  doubtPercentOff,
  doubtScale,
  lacksTax,
  PER_MEASURE,
} from './priceUnits.js';
import {
  NOT_THE_PRESENT,
  priceKindOf,
  PRIVATE,
  REVISED,
} from './priceNames.js';

const WORTH = names('(closing|stock|total)? (balance|stock)? (value|amount)');
const DISCOUNT =
  /^(sales? )?(discount|disc)( (percent|percentage|amount|value))?$|^percent off$/;
const NO_PRICE_AT_ALL = anyWord(
  'id, no, number, code, weight, length, width, height, stock, qty, quantity, count, tax, gst, discount',
);

const hasPrices = column => Boolean(column?.numbers.some(Boolean));
const isRevised = column => REVISED.test(column.words);
const isPerMeasure = column => PER_MEASURE.test(column.words);
const pricePairs = (a, b) => a.pairsWith(b).filter(pair => !pair.includes(0));
const differ = (a, b) =>
  hasPrices(a) &&
  hasPrices(b) &&
  b.numbers.some((number, row) => number && number !== a.numbers[row]);
const areRivals = (chosen, other) =>
  differ(chosen, other) &&
  isRevised(chosen) <= isRevised(other) &&
  isPerMeasure(chosen) >= isPerMeasure(other);
const isMostlyAbove = (a, b) =>
  pricePairs(a, b).filter(([x, y]) => x > y).length >
  pricePairs(a, b).length / 2;

const doubtBetween = (plan, [chosen, ...rivals]) =>
  plan.findings.doubt({
    text: `${quoted(chosen.name)} was read as the selling price, but ${quotedNames(rivals)} could equally be.`,
    advice: `Choose with --map "price=${rivals[0].name}" or --map "price=${chosen.name}".`,
  });

/** The unread columns of these kinds. Filled ones come first, and then those that include tax. */
function ofKinds(plan, ...kinds) {
  const kindOf = ({ words }) => kinds.indexOf(priceKindOf(words));
  const found = plan.unread
    .filter(column => kindOf(column) >= 0 && column !== plan.valuation?.rate)
    .filter(
      column =>
        priceKindOf(column.words) !== 'other' ||
        (hasPrices(column) && column.mostly(text => numberIn(text) >= 0)),
    )
    .sort(
      (a, b) =>
        hasPrices(b) - hasPrices(a) ||
        saysWithoutTax(a.name) - saysWithoutTax(b.name) ||
        isRevised(b) - isRevised(a) ||
        kindOf(a) - kindOf(b) ||
        a.words.length - b.words.length,
    );
  return found.filter((column, at) => at === 0 || !saysWithoutTax(column.name));
}

/** In a stock report, Quantity times Rate is the Value of the stock, mostly at cost. */
export function findValuation(plan) {
  const last = (words, columns = plan.columns) =>
    columns.findLast(column => words.test(column.words));
  const rate = last(/^(closing )?(balance )?rate$/);
  const value = plan.columns.findLast(column => column.rankAmong(WORTH) >= 0);
  const quantity = last(/\b(quantity|qty)$/);
  plan.valuation = rate && value && quantity && { rate, value, quantity };
}

function findSellingPrices(plan, hasMrp, list) {
  const [offer, ...otherOffers] = ofKinds(plan, 'offer');
  const [price, ...others] = ofKinds(plan, 'selling', 'plain', 'other');
  const kindOf = column => priceKindOf(column.words);
  const rivals = others.filter(other => areRivals(price, other));
  // Beside a Selling Price and nothing higher, a plain Price is the one that is struck out.
  const listed =
    !hasMrp &&
    rivals.length > 0 &&
    kindOf(price) === 'selling' &&
    kindOf(rivals[0]) === 'plain' &&
    pricePairs(price, rivals[0]).every(([selling, plain]) => selling <= plain)
      ? rivals.shift()
      : undefined;
  // Beside a Retail Price, one with a name that we do not know may well be a cost.
  if (
    differ(price, list) &&
    kindOf(price) === 'other' &&
    !isRevised(price) &&
    /retail/.test(list.words)
  ) {
    rivals.push(list);
  }
  const offerRivals = otherOffers.filter(other => areRivals(offer, other));
  const { saleStarts, saleDates } = plan.fields;
  if (
    differ(price, offer) &&
    (isMostlyAbove(offer, price) ||
      (/^sale/.test(offer.words) &&
        kindOf(price) !== 'plain' &&
        !(saleStarts ?? saleDates)))
  ) {
    offerRivals.push(price);
  }
  if (offerRivals.length > 0) {
    doubtBetween(plan, [offer, ...offerRivals]);
  } else if (rivals.length > 0) {
    doubtBetween(plan, [price, ...rivals]);
  }
  return { offer, price, listed };
}

/** Goods must not go on sale at the MRP because their price stands under a name that we do not know. */
function doubtUnreadPrices(plan) {
  const [{ column: mrp }] = plan.prices;
  const isBelowMrp = column => {
    const pairs = pricePairs(column, mrp);
    return (
      pairs.some(([price, most]) => price < most) &&
      pairs.every(([price, most]) => price <= most && price >= most / 5)
    );
  };
  const suspects = plan.unread.filter(
    column =>
      ![PRIVATE, NOT_THE_PRESENT, NO_PRICE_AT_ALL].some(words =>
        words.test(column.words),
      ) && isBelowMrp(column),
  );
  if (suspects.length > 0) {
    doubtBetween(plan, [mrp, ...suspects]);
  }
}

function planDiscounts(plan, filled, isListOnly) {
  const { discountType, saleStarts } = plan.fields;
  const discounts = plan.unread.filter(
    ({ words, values }) =>
      DISCOUNT.test(words) &&
      (discountType || values.some(text => /[1-9]/.test(text))),
  );
  // Beside two prices, a discount only describes the gap between them.
  if (discounts.length === 0 || (filled.length > 1 && !discountType)) {
    return;
  }
  const [{ name, words, values }] = discounts;
  const hasUnit = /percent|amount/.test(words) || values[0]?.includes('%');
  if (discountType || (hasUnit && (isListOnly || saleStarts))) {
    plan.setField('discount', discounts);
  } else {
    plan.findings.doubt({
      text: `${quoted(name)} was not taken off the prices, which may already allow for it.`,
      advice: `To take it off, use --map "discount=${name}". Bare numbers are then per cent.`,
    });
  }
}

// An Old Price is shown struck out, unless this is a list of revisions.
const hasRisenFrom = (list, price) =>
  list &&
  price &&
  /\bold/.test(list.words) &&
  pricePairs(price, list).some(([now, then]) => now > then);

export function planPrices(plan, mapped, { paise }) {
  const [mrp] = mapped.mrp ?? ofKinds(plan, 'mrp');
  const [list] = ofKinds(plan, 'list');
  const [compared] = ofKinds(plan, 'compared');
  const { offer, price, listed } = mapped.price
    ? { price: mapped.price[0] }
    : findSellingPrices(plan, [mrp, list, compared].some(hasPrices), list);
  const higher =
    mapped.mrp && (offer || price)
      ? {}
      : {
          list: listed ?? (hasRisenFrom(list, price) ? undefined : list),
          compared,
        };
  plan.prices = Object.entries({ offer, price, ...higher, mrp })
    .filter(([, column]) => column)
    .map(([kind, column]) => ({
      kind,
      column,
      isMapped: kind in mapped,
      lacksTax: lacksTax(plan, column),
    }));
  const filled = plan.prices.filter(({ column }) => hasPrices(column));
  const lowest = filled[0] ?? plan.prices[0];
  for (const entry of plan.prices) {
    const isSelling =
      ['offer', 'price'].includes(entry.kind) && entry !== filled.at(-1);
    const isPrice = entry.kind !== 'mrp' && (entry === lowest || isSelling);
    plan.use(entry.column, isPrice ? 'price' : 'mrp');
  }

  const isListOnly = filled.length > 0 && !offer && !price;
  if (!plan.fields.discount) {
    planDiscounts(plan, filled, isListOnly);
  }
  if (isListOnly && filled.length === 1 && !plan.fields.discount) {
    doubtUnreadPrices(plan);
  }
  if (!paise) {
    doubtPaise(plan);
  }
  doubtScale(plan);
  doubtPercentOff(plan);
}
