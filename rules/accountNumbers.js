import { cleanTyped } from './typedInput.js';

/** A number copied from a bill or a TV screen, without its spaces and dashes, or null if it does not fit the format. */
export function readAccountNumber(text, { minLength, maxLength, digitsOnly }) {
  const number = cleanTyped(text)
    .replace(/[ \u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
  const fits =
    number.length >= minLength &&
    number.length <= maxLength &&
    (digitsOnly ? /^\d+$/ : /^[A-Z\d/]+$/).test(number);
  return fits ? number : null;
}
