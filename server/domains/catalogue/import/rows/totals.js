import { refuse } from '../problems.js';

export const TOTAL =
  /^((grand|sub|net|page|group)[ -]?)?totals?( ?[:(].*| (for|of) .+|( (items|products|qty|quantity|stock|value|amount))+[ :\d]*)?$/i;
const MENTIONS_A_TOTAL = /\b(sub)?total\b/i;

export const refuseAsTotal = () => refuse('It is a row of totals');

/** Only its figures tell a spreadsheet's "Tea Total" from "Colgate Total": they add up those above. */
export function createSumCheck() {
  let sumP = 0;
  let units = 0;
  return ({ code, title = '', priceP = 0, stock = 0 }) => {
    if (
      !code &&
      priceP > 0 &&
      priceP === sumP &&
      stock === units &&
      MENTIONS_A_TOTAL.test(title)
    ) {
      [sumP, units] = [0, 0];
      refuseAsTotal();
    }
    sumP += priceP;
    units += stock;
  };
}
