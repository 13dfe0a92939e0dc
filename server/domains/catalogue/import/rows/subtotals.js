const LONGEST_GROUP = 2000;
const NEARLY = 0.005;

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

/** Whether the first row is the sum of several that follow. At one rate, that may well be chance. */
function startsWithSum(rows) {
  const [first] = rows;
  let { quantity, value } = first;
  let hasOtherRates = false;
  for (let at = 1; at < rows.length && value > NEARLY; at++) {
    quantity -= rows[at].quantity;
    value -= rows[at].value;
    hasOtherRates ||= rows[at].value !== 0 && rows[at].rate !== first.rate;
  }
  return (
    hasOtherRates &&
    Math.abs(value) < NEARLY &&
    (first.quantity === 0 || Math.abs(quantity) < NEARLY)
  );
}

/** A stock report prints each group above its items, with figures that look like an item's. */
export async function* withoutSubtotals(rows) {
  const ahead = [];
  function* takeFirst() {
    const isSum = startsWithSum(ahead);
    const { row } = ahead.shift();
    if (isSum) {
      row.plan.findings.skip(row.line, 'It adds up the rows below it');
    } else {
      yield row;
    }
  }
  for await (const row of rows) {
    if (ahead.push(figuresOf(row)) > LONGEST_GROUP) {
      yield* takeFirst();
    }
  }
  while (ahead.length > 0) {
    yield* takeFirst();
  }
}
