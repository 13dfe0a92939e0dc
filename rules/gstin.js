import { sumOf } from './money.js';
import { Refusal } from './refusal.js';
import { stateWithCode } from './states.js';
import { cleanTyped } from './typedInput.js';

const SHAPE = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

export const stateOfGstin = gstin => stateWithCode(gstin.slice(0, 2));

// Luhn's check, in base 36.
function passesCheck(gstin) {
  const values = [...gstin].map(
    (digit, place) => parseInt(digit, 36) * (1 + (place % 2)),
  );
  const sum = sumOf(values, value => Math.floor(value / 36) + (value % 36));
  return sum % 36 === 0;
}

export function parseGstin(text) {
  const gstin = cleanTyped(text).replace(/[ -]/g, '').toUpperCase();
  if (!SHAPE.test(gstin) || !stateOfGstin(gstin) || !passesCheck(gstin)) {
    throw new Refusal(
      'badGstin',
      'That is not a valid GSTIN. Check its 15 letters and digits.',
    );
  }
  return gstin;
}
