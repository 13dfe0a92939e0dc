import { formatRupees, paiseFromDecimal } from '../../../../../rules/money.js';
import { cleanTyped } from '../../../../../rules/typedInput.js';
import { remembering } from '../../../../platform/remembering.js';
import { MAX_PRICE_P, MAX_STOCK } from '../../products/schemas.js';
import { refuse } from '../problems.js';
import { isFlag, readFlag } from './flags.js';
import { meansNothing } from './text.js';

const RUPEE_SIGNS =
  /^(m\.?r\.?p\.?:? ?)?(₹|rs\.?|re\.?|inr|रु\.?)? ?|( ?(\/[-–=]|₹|rs\.?|inr|rupees?|only))+$/gi;
const PAISE_SIGN = / ?(p|paise)$/i;
const PIECE =
  `pc piece unit no number item ea each box boxe pkt packet pack pac btl bottle set pair pr strip
  bag tin can jar tube sachet pouch pouche vial roll bundle bdl ream sheet copy copie unt drm drum coil rol tub kit`.replace(
    /\s+/g,
    '|',
  );
const UNITS = new RegExp(` ?(${PIECE})s?\\.?$`, 'i');
const PER_PIECE = new RegExp(`( ?/ ?| per )(${PIECE})s?\\.?$| each$`, 'i');
const NEGATIVE = /^(\(-\)|[-−–]) ?\d[\d.,]*$|^\(\d[\d.,]*\)$|^\d[\d.,]*-$/;
const DECIMAL_COMMA = /^(\d+|\d{1,3}([. ]\d{3})+),\d{1,2}$/;
const EXPONENT = /^\d(\.\d+)?e[+-]?\d{1,2}$/i;
const FINER_THAN_PAISE = /^\d+\.\d{4,}$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;
const MAX_LENGTH = 60;

const plainDigits = text =>
  text.length > MAX_LENGTH
    ? refuse('is not a number')
    : cleanTyped(text.normalize('NFKC'));

/** Rewrites a number as `1,234.5`, from the other ways in which spreadsheets save it. */
function asDecimal(text) {
  if (DECIMAL_COMMA.test(text)) {
    return text.replace(/[. ]/g, '').replace(',', '.');
  }
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    refuse(
      `could be ${text.replace('.', '')} or a decimal; write it without the point, or with two decimals`,
    );
  }
  const decimal = EXPONENT.test(text) ? Number(text).toFixed(8) : text;
  return FINER_THAN_PAISE.test(decimal)
    ? Number(decimal).toFixed(2)
    : decimal.replace(/(\.\d\d)0+$/, '$1');
}

const hundredthsOf = text => paiseFromDecimal(asDecimal(text));

function wholeNumberOf(text) {
  const hundredths = hundredthsOf(text);
  return hundredths === null || hundredths % 100 !== 0
    ? null
    : hundredths / 100;
}

const withinPriceLimit = paise =>
  paise > MAX_PRICE_P
    ? refuse(`is more than ${formatRupees(MAX_PRICE_P)}`)
    : paise;

export const readRupees = remembering(text =>
  withinPriceLimit(
    hundredthsOf(
      plainDigits(text).replace(PER_PIECE, '').replace(RUPEE_SIGNS, ''),
    ) ?? refuse('is not an amount in rupees'),
  ),
);

export const readPaise = text =>
  withinPriceLimit(
    wholeNumberOf(plainDigits(text).replace(PAISE_SIGN, '')) ??
      refuse('is not a whole number of paise'),
  );

export function readCount(text) {
  if (meansNothing(text)) {
    return undefined;
  }
  const count =
    wholeNumberOf(plainDigits(text).replace(UNITS, '')) ??
    refuse('is not a whole number, zero or more');
  return count > MAX_STOCK ? refuse(`is more than ${MAX_STOCK}`) : count;
}

/**
 * "Sold out" and a count below zero are none, and a part of a unit cannot be sold. "In stock" gives
 * no number, like an empty cell. Where `pointMayGroup`, 1.500 may as well be 1,500.
 */
export function readStock(text, { pointMayGroup } = {}) {
  if (meansNothing(text) || /^parent$/i.test(text)) {
    return /^none$/i.test(text) ? 0 : undefined;
  }
  if (isFlag(text) && !/\d/.test(text)) {
    return readFlag(text) ? undefined : 0;
  }
  const number = plainDigits(text)
    .replace(UNITS, '')
    .replace(/(?<=\d)\+$/, '');
  if (NEGATIVE.test(number) || /^nil$/i.test(number)) {
    return 0;
  }
  const isDecimal =
    /^[\d,]*\.\d+$/.test(number) &&
    !(pointMayGroup && THOUSANDS_OR_DECIMALS.test(number));
  return readCount(isDecimal ? number.split('.')[0] || '0' : number || text);
}

export function readRating(text) {
  if (meansNothing(text) || /^(no|not|un) ?(yet )?rat/i.test(text)) {
    return undefined;
  }
  const stars = plainDigits(text)
    .replace(/ ?(\/ ?5|out of 5)? ?(stars?)?$/i, '')
    .replace(',', '.');
  const isNumber = /^\d(\.\d+)?$/.test(stars) || EXPONENT.test(stars);
  return isNumber && Number(stars) <= 5
    ? Number(Number(stars).toFixed(8))
    : refuse('is not a rating from 0 to 5');
}
