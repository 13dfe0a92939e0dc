import { formatRupees, groupDigits } from './money.js';
import { tryParse } from './tryParse.js';
import { parseAmount } from './typedInput.js';

export const typedAmountP = text => tryParse(parseAmount, text).value;

export const amountAsTyped = amountP =>
  amountP ? formatRupees(amountP).replace(/₹|\.00$/g, '') : '';

function regrouped(text) {
  const [, whole, fraction = ''] =
    /^0*(\d+)(\.\d*)?$/.exec(text.replace(/,/g, '')) ?? [];
  return whole ? groupDigits(whole) + fraction : text;
}

/** What an edit put in, when it made `after` of `before`. */
function inserted(before, after) {
  const most = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < most && before[start] === after[start]) {
    start += 1;
  }
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) {
    end += 1;
  }
  return after.slice(start, after.length - end);
}

/** An amount field's text after an edit. The user's own commas are never moved: `12,50` is not 1,250. */
export function groupAsTyped(before, after) {
  const commasAreOurs =
    before === regrouped(before) && !inserted(before, after).includes(',');
  return commasAreOurs || !after.includes(',') ? regrouped(after) : after;
}
