import { TOTAL } from './totals.js';

const LONGEST_GROUP = 2000;
const NEARLY = 0.005;

const MAY_BE_A_GROUP = {
  text: 'A row was read as a product, but its figures are the sum of those below it, as a stock group’s are.',
  advice:
    'If it is a group, delete its row, or export the report with its Grand Total.',
};

function figuresOf(row) {
  const { quantity, rate, value } = row.plan.valuation;
  const figure = column =>
    parseFloat(row.textOf([column]).replace(/[,()]/g, '')) || 0;
  return {
    row,
    quantity: figure(quantity),
    rate: figure(rate),
    value: figure(value),
  };
}

/** `group` if that row is the sum of those that follow, but `unsure` if they have its rate, which may be chance. */
function kindOf(rows, start) {
  const first = rows[start];
  let { quantity, value } = first;
  let hasOtherRates = false;
  for (let at = start + 1; at < rows.length && value > NEARLY; at++) {
    quantity -= rows[at].quantity;
    value -= rows[at].value;
    hasOtherRates ||= rows[at].value !== 0 && rows[at].rate !== first.rate;
  }
  const isSum =
    first.value > NEARLY &&
    Math.abs(value) < NEARLY &&
    (first.quantity === 0 || Math.abs(quantity) < NEARLY);
  if (isSum && hasOtherRates) {
    return 'group';
  }
  return isSum && !first.row.text('sku') ? 'unsure' : 'item';
}

/** What the unsure rows are, if the grand total tells. `earlier` is the value of the items before these rows. */
function settledBy(total, rows, kinds, earlier) {
  const addUp = (...counted) => {
    const sum = rows.reduce(
      (value, row, at) => value + (counted.includes(kinds[at]) ? row.value : 0),
      earlier,
    );
    return Math.abs(sum - total.value) < NEARLY;
  };
  if (addUp('item', 'unsure')) {
    return 'item';
  }
  return addUp('item') ? 'group' : 'unsure';
}

/** A stock report prints each group above its items, with figures that look like an item's. */
export async function* withoutSubtotals(rows) {
  const ahead = [];
  let valueSoFar = 0;
  function* take({ row, value }, kind) {
    if (kind === 'group') {
      row.plan.findings.skip(row.line, 'It adds up the rows below it');
      return;
    }
    if (kind === 'unsure') {
      row.doubt(MAY_BE_A_GROUP);
    }
    valueSoFar += value;
    yield row;
  }
  for await (const row of rows) {
    if (ahead.push(figuresOf(row)) > LONGEST_GROUP) {
      const kind = kindOf(ahead, 0);
      yield* take(ahead.shift(), kind);
    }
  }
  const total = TOTAL.test(ahead.at(-1)?.row.text('title')) && ahead.pop();
  const kinds = ahead.map((_, at) => kindOf(ahead, at));
  const settled = total ? settledBy(total, ahead, kinds, valueSoFar) : 'unsure';
  for (const [at, kind] of kinds.entries()) {
    yield* take(ahead[at], kind === 'unsure' ? settled : kind);
  }
  if (total) {
    yield total.row;
  }
}
