import { MAX_STOCK } from '../../products/schemas.js';
import { readFlag } from '../cells/flags.js';
import { readStock } from '../cells/numbers.js';
import { quoted } from '../problems.js';

const IN_A_MEASURE =
  /(?<=\d) ?(kg|ltr|litre|mtr|metre|doz|dzn|dozen|ctn|carton|case)s?\.?$/i;

const MEASURED_STOCK = {
  text: 'Some stock is in kilograms, litres, metres, dozens or cartons, and each of those was read as one that shoppers can buy at the row’s price.',
  advice: 'If you sell it in other packs, give the number of packs.',
};

export function stockOf(row, { pointMayGroup }) {
  if (
    row.readExtra('inStock', readFlag) === false ||
    row.readExtra('outOfStock', readFlag)
  ) {
    return 0;
  }
  function read(text, { name }) {
    if (IN_A_MEASURE.test(text)) {
      row.doubt(MEASURED_STOCK);
    }
    const count = readStock(text.replace(IN_A_MEASURE, ''), { pointMayGroup });
    if (/^[\d,]*\.\d*[1-9]\d*( |$)/.test(text)) {
      row.note(`${name} ${quoted(text)} was rounded down to ${count}`);
    }
    return count ?? [];
  }
  const [toSet] = row.readEach('newStock', read).flat();
  const counts = toSet >= 0 ? [toSet] : row.readEach('stock', read).flat();
  return counts.length > 0
    ? Math.min(
        counts.reduce((sum, count) => sum + count),
        MAX_STOCK,
      )
    : undefined;
}
