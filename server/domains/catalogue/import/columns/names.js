const UNITS = /\b(in )?(rs|inr|rupees|paise|pcs|nos)\b/g;
const TAX = '(of )?(all )?(gst|tax|taxes|vat)';
const WITH_TAX = `(inc|incl|including|inclusive|with|after) ${TAX}|${TAX} (inc|incl|included|inclusive)`;
const WITHOUT_TAX = `(ex|exc|excl|excluding|exclusive|without|wo|before|pre|plus) ${TAX}|${TAX} (exc|excl|excluded|exclusive|extra)`;
const TAX_REMARK = new RegExp(`(?<=. )(${WITH_TAX}|${WITHOUT_TAX})\\b`, 'g');
const SAYS_WITHOUT_TAX = new RegExp(`\\b(${WITHOUT_TAX}|taxable|basic)\\b`);
const TAX_IS_EXTRA = new RegExp(
  `\\b(${WITHOUT_TAX}|${TAX}( \\w+){1,4} extra)\\b`,
);
const OWNER =
  /^(googleshopping|metaattribute(pa)?|product|item|variant(?!title|name|id))+(?=.)/;

/** `M.R.P. (Rs.)` gives `mrp rs`, and `option1Name` gives `option 1 name`. */
export const phraseOf = name =>
  name
    .normalize('NFKC')
    .replace(/(?<=[a-z])(?=[A-Z])|(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu, ' ')
    .toLowerCase()
    .replaceAll('%', ' percent ')
    .replaceAll('₹', ' rs ')
    .replace(/[$€£]/g, ' foreign ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
    .trim();

/** A name's words, less those that only give its unit or say whether tax is included. */
export const wordsOf = name =>
  phraseOf(name)
    .replace(TAX_REMARK, '')
    .replace(UNITS, '')
    .replace(/ +/g, ' ')
    .trim();

export const keyOf = name => wordsOf(name).replaceAll(' ', '');

/** What a name may be known as: whole or without its brackets, with or without a leading "Product". */
export function keysOf(name) {
  const keys = [name, name.replace(/[([].*[)\]]/, '')].map(keyOf);
  return [...new Set([...keys, ...keys.map(key => key.replace(OWNER, ''))])];
}

export const saysPaise = name => /\bpais[ae]\b/.test(phraseOf(name));

export const saysWithoutTax = name => SAYS_WITHOUT_TAX.test(phraseOf(name));

export const remarksThatTaxIsExtra = text => TAX_IS_EXTRA.test(phraseOf(text));

/** Makes patterns for whole keys from a list such as `sku (code|id)?, item code`. Spaces mean nothing. */
export const names = list =>
  list.split(/,\s+/).map(name => new RegExp(`^(${name.replace(/\s/g, '')})$`));

/** Makes a pattern that finds any of these words in a phrase. One that ends in * may go on. */
export const anyWord = list =>
  new RegExp(`\\b(${list.split(/,\s+/).join('|').replaceAll('*', '\\w*')})\\b`);
