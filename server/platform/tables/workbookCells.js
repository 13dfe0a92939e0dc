import { DAY_S } from '../../../rules/time.js';

// Excel counts days from 30 December 1899 or, in some Mac files, from 1 January 1904.
const DAYS_BEFORE_1970 = { usual: 25_569, from1904: 24_107 };
const LAST_DAY = 2_958_465;
const EXACT_DIGITS = 15;

const BUILT_IN_FORMATS = [
  [[1, 2, 3, 4, 5, 6, 7, 8, 37, 38, 39, 40, 41, 42, 43, 44], '0.00'],
  [[9, 10], '0%'],
  [[14, 15, 16, 17, 22], 'yyyy-mm-dd'],
];

export const builtInFormat = id =>
  BUILT_IN_FORMATS.find(([ids]) => ids.includes(Number(id)))?.[1] ?? '';

const exactly = number => Number(number.toPrecision(EXACT_DIGITS));

// Beyond 15 digits Excel has lost the rest, and shows so in this way.
const asNumber = number =>
  Math.abs(number) < 10 ** EXACT_DIGITS
    ? String(exactly(number))
    : number.toExponential().toUpperCase();

function asDate(days, from1904) {
  const since1970 = days - DAYS_BEFORE_1970[from1904 ? 'from1904' : 'usual'];
  return new Date(Math.round(since1970 * DAY_S) * 1000)
    .toISOString()
    .replace(/(T00:00:00)?\.000Z/, '')
    .replace('T', ' ');
}

/** Gives a function that writes a number of this format as text that means what the sheet shows. */
export function numberWriter(format, from1904) {
  const signs = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|general/gi, '');
  if (/[dy]/i.test(signs)) {
    return days =>
      days >= 0 && days <= LAST_DAY ? asDate(days, from1904) : asNumber(days);
  }
  if (signs.includes('%')) {
    return share => `${exactly(share * 100)}%`;
  }
  if (/^00+$/.test(signs)) {
    return number => asNumber(number).padStart(signs.length, '0');
  }
  const hidesFractions = signs.includes('0') && !/\.[0#]{3}|e/i.test(signs);
  return hidesFractions
    ? number => asNumber(Number(number.toFixed(2)))
    : asNumber;
}

/** Excel writes a character that XML cannot hold as `_x000D_`. */
export const unescaped = text =>
  text
    .replace(/_x([\dA-F]{4})_/g, (_, code) =>
      String.fromCharCode(parseInt(code, 16)),
    )
    .toWellFormed();
