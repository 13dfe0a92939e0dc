import { paiseFromDecimal } from './money.js';
import { Refusal } from './refusal.js';

const INVISIBLE_MARKS =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|\u034f|[\ufe00-\ufe0f]/g;
const NUMBER_PUNCTUATION =
  /[ ()[\]{}\u2010-\u2015\u2043\u2212\u2e3a\u2e3b\ufe58\ufe63\uff0d-]/g;
const DEVANAGARI_ZERO = 0x966;

const MAX_NAME_LENGTH = 80;

export const cleanTyped = text =>
  String(text ?? '')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[०-९]/g, digit => digit.charCodeAt(0) - DEVANAGARI_ZERO)
    .replace(/\s+/g, ' ')
    .trim();

function take(pattern, text, code, message) {
  const match = pattern.exec(text);
  if (!match) {
    throw new Refusal(code, message);
  }
  return match[1];
}

export const parseMobile = text =>
  take(
    /^(?:\+91|0091|091|91|0)?([6-9]\d{9})$/,
    cleanTyped(text).replace(NUMBER_PUNCTUATION, ''),
    'badMobile',
    'Enter a 10-digit Indian mobile number.',
  );

export const parsePincode = text =>
  take(
    /^([1-9]\d{5})$/,
    cleanTyped(text).replace(/ /g, ''),
    'badPincode',
    'Enter a 6-digit pincode.',
  );

export const parseSignInCode = text =>
  take(
    /^(\d{6})$/,
    cleanTyped(text).replace(/[ -]/g, ''),
    'badCode',
    'Enter the 6-digit code.',
  );

export const parseVpa = text =>
  take(
    /^([a-z0-9._-]{1,190}@(?:[a-z0-9]{1,64}|[a-z]{4}0[a-z0-9]{6}\.ifsc\.npci))$/,
    cleanTyped(text).toLowerCase(),
    'badPayee',
    'Enter a UPI ID such as name@bank.',
  );

export const parseUpiNumber = text =>
  take(
    /^(\d{8,10})$/,
    cleanTyped(text).replace(/[ -]/g, ''),
    'badUpiNumber',
    'Enter a UPI number of 8 to 10 digits.',
  );

export const parseAccountNumber = text =>
  take(
    /^(\d{9,18})$/,
    cleanTyped(text).replace(/[ -]/g, ''),
    'badAccountNumber',
    'Enter an account number of 9 to 18 digits.',
  );

export const parseIfsc = text =>
  take(
    /^([A-Z]{4}0[A-Z0-9]{6})$/,
    cleanTyped(text).replace(/ /g, '').toUpperCase(),
    'badIfsc',
    'Enter an IFSC such as SBIN0001234.',
  );

export const parseEmail = text =>
  take(
    /^([\w.%+'-]{1,64}@(?:[a-z0-9-]{1,63}\.){1,4}[a-z]{2,24})$/,
    cleanTyped(text).toLowerCase(),
    'badEmail',
    'Enter an e-mail address such as name@example.com.',
  );

export function parseName(text) {
  // Joiners stay in a name: Indian scripts spell with them.
  const name = String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!cleanTyped(name) || name.length > MAX_NAME_LENGTH) {
    throw new Refusal(
      'badName',
      `Enter a name of up to ${MAX_NAME_LENGTH} letters.`,
    );
  }
  return name;
}

export function parseAmount(text) {
  const paise = paiseFromDecimal(
    cleanTyped(text)
      .replace(/^(?:₹|rs\.?|inr) ?/i, '')
      .replace(/ ?\/-$/, ''),
  );
  if (!paise) {
    throw new Refusal('badAmount', 'Enter an amount such as 250 or 250.50.');
  }
  return paise;
}
