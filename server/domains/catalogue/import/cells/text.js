import { stripVTControlCharacters } from 'node:util';
import { decodeHTMLStrict } from 'entities';
import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { unguardText } from '../../../../platform/tables/index.js';
import { refuse } from '../problems.js';

// Joiners are not among these: Indian scripts spell with them.
const UNPRINTED =
  /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;
const BEYOND_ASCII = /[^ -~]/;
const UNTIDY = /[^ -~]| {2}|&#?\w+;/;
// Not every entity, since "Hat&cap;" may be part of a list.
const ENTITY =
  /&(#\d+|#x[\da-f]+|quot|apos|nbsp|lt|gt|reg|trade|copy|deg|[lr][sd]quo|[mn]dash);/gi;
export const UNUSUAL_SPACE = /\s{2,}|[^\S ]/g;
const ROUNDED_BY_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/i;
const NOTHING = /^([-–—]*|n\/?a|n\.a\.|nan|null|none)$/i;
const WEB_ADDRESS = /^https?:\/\/[^/\s]/i;
const OWN_PATH = /^\/\w[\w./-]*$/;
const PICTURE_FILE = /\.(jpe?g|png|webp|gif)$/i;

export const printable = cell =>
  BEYOND_ASCII.test(cell)
    ? stripVTControlCharacters(cell).replace(UNPRINTED, '').normalize('NFC')
    : cell;

/** A cell as one tidy line. The other readers take what this gives. */
export function tidy(cell) {
  if (!UNTIDY.test(cell)) {
    return unguardText(cell.trim());
  }
  const text = cell
    .replace(/&(amp;)+/g, '&')
    .replace(ENTITY, entity => decodeHTMLStrict(entity));
  return unguardText(printable(text).replace(UNUSUAL_SPACE, ' ').trim());
}

export const meansNothing = text => NOTHING.test(text);

export const textUpTo = length => text =>
  text.length > length ? refuse(`is longer than ${length} characters`) : text;

/** A SKU or an id. Shops put an apostrophe before one that is all digits. */
export function readCode(text) {
  if (ROUNDED_BY_SPREADSHEET.test(text)) {
    refuse('has lost digits in a spreadsheet; format the column as text');
  }
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(text)) {
    refuse('is a spreadsheet error');
  }
  return meansNothing(text)
    ? ''
    : textUpTo(PRODUCT_LIMITS.sku)(text.replace(/^'+(?=\d+$)/, ''));
}

export function readBarcode(text) {
  const barcode = readCode(text).replace(/[ -]|,(?=\d{3}\b)|\.0$/g, '');
  return /^([\da-z]{4,48})?$/i.test(barcode)
    ? barcode
    : refuse('is not a barcode');
}

export function readAddress(text) {
  if (meansNothing(text)) {
    return '';
  }
  const address = text.replace(/^\/\//, 'https://').replaceAll(' ', '%20');
  const isOurs = OWN_PATH.test(address) && !PICTURE_FILE.test(address);
  return WEB_ADDRESS.test(address) || isOurs
    ? textUpTo(PRODUCT_LIMITS.address)(address)
    : refuse('is not a web address');
}

/** Addresses may hold commas, so a list is split only where another address starts. */
export const readAddresses = text =>
  text
    .replace(/^\[["']?|["']?\]$/g, '')
    .split(/["']?[ ,;|]{1,3}["']?(?=https?:\/\/|\/)/i)
    .map(readAddress)
    .filter(Boolean);
