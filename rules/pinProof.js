import { Refusal } from './refusal.js';
import { cleanTyped } from './typedInput.js';

// What a bank asks for before it lets someone set a UPI PIN.

export function parseSixDigits(text) {
  const digits = cleanTyped(text).replace(/[ -]/g, '');
  if (!/^\d{6}$/.test(digits)) {
    throw new Refusal('notSixDigits', 'Enter all six digits.');
  }
  return digits;
}

export function parseCardExpiry(text) {
  const expiry = cleanTyped(text);
  if (!/^(0[1-9]|1[0-2])\/\d\d$/.test(expiry)) {
    throw new Refusal(
      'badCardExpiry',
      'Enter the month and year, such as 08/29.',
    );
  }
  return expiry;
}
