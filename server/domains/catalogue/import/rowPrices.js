import { formatRupees } from '../../../../rules/index.js';
import { saysPaise } from './columnNames.js';
import { readPaise, readRupees } from './numberCells.js';
import { quotedNames, refuse } from './problems.js';
import { meansNothing } from './textCells.js';

const ENOUGH_TO_JUDGE = 20;
const COST = /cost|purchase|buy|wholesale|dealer|supplier|landing|trade/;

// Beside another price, "0" or "n/a" means that there is no offer, or no MRP.
function readAmount(text, { kind, readMoney }) {
  const mayBeAbsent = kind !== 'price';
  if (text === '' || (mayBeAbsent && meansNothing(text))) {
    return undefined;
  }
  return readMoney(text) || (mayBeAbsent ? undefined : refuse('is zero'));
}

function checkOrder(row, amounts, priceP, mrpP) {
  const [first, last] = [amounts[0], amounts.at(-1)];
  if (first.paise === priceP && last.paise === mrpP) {
    return;
  }
  const [high, low] = [mrpP, priceP].map(paise =>
    amounts.find(amount => amount.paise === paise),
  );
  const shown = ({ column, paise }) => `${column.name} ${formatRupees(paise)}`;
  if (last.paise < mrpP && (last.kind === 'mrp' || first.isMapped)) {
    refuse(`${shown(high)} is above ${shown(last)}`);
  }
  row.note(
    `${shown(high)} is above ${shown(low)}, so the lower was taken as the price`,
  );
}

function amountsOf(row, prices) {
  const amounts = prices.map(price => {
    const { column, kind, isMapped } = price;
    const paise = row.readColumns([column], text => readAmount(text, price));
    return { column, kind, isMapped, paise };
  });
  return amounts.filter(({ paise }) => paise);
}

/**
 * Gives `pricesOf(row, charged)`: the lowest of a row's selling prices, and the highest as its MRP.
 * A layout may pass `charged(amounts)` to leave out those that its shop software ignores.
 */
export function createPriceReader(plan, options) {
  const prices = plan.prices.map(price => ({
    ...price,
    readMoney:
      options.paise || saysPaise(price.column.name) ? readPaise : readRupees,
  }));
  const [main] = prices;
  const givesMrp = prices.length > 1 || main.kind === 'mrp';

  return (row, charged = all => all) => {
    const amounts = charged(amountsOf(row, prices));
    if (amounts.length === 0) {
      refuse('It has no price, or a price of zero');
    }
    const priceP = Math.min(...amounts.map(({ paise }) => paise));
    const mrpP = Math.max(...amounts.map(({ paise }) => paise));
    checkOrder(row, amounts, priceP, mrpP);
    if (main.kind === 'price' && amounts[0].kind !== 'price') {
      row.note(
        `${main.column.name} is empty, so it sells at ${amounts[0].column.name}`,
      );
    }
    return { priceP, mrpP: givesMrp ? mrpP : undefined };
  };
}

function looksLikePaise(columns) {
  const values = columns.flatMap(column => column.values);
  const round = values.filter(text => /^\d+00$/.test(text));
  return (
    values.length >= ENOUGH_TO_JUDGE && round.length >= values.length * 0.95
  );
}

export function priceDoubts(plan, { paise }) {
  const columns = plan.prices.map(({ column }) => column);
  const isInRupees = !paise && !columns.some(({ name }) => saysPaise(name));
  const bearsOnPrice = columns.length > 1 ? /price|mrp/ : /price|mrp|discount/;
  const others = [...plan.unread].filter(
    ({ key }) =>
      bearsOnPrice.test(key) && !COST.test(key) && !key.startsWith('date'),
  );
  return [
    isInRupees &&
      looksLikePaise(columns) &&
      'The prices were read as rupees, but nearly all end in 00. If they are paise, import again with --paise.',
    columns.length > 2 &&
      `Of ${quotedNames(columns)}, each row’s lowest was read as the price and its highest as the MRP. Choose with --map price=Column,mrp=Column.`,
    others.length > 0 &&
      `Not read as prices: ${quotedNames(others)}. If one is, use --map price=Column or mrp=Column.`,
  ].filter(Boolean);
}
