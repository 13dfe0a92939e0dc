import { fold } from './text/words.js';

/** Writes tsvector and tsquery literals. Every term is quoted, so no text is ever an operator. */

export const quote = term => `'${term.replace(/['\\]/g, '$&$&')}'`;

/** Where in a product a word stands, as a tsvector weight. */
export const ZONE = { thing: 'A', name: 'B', category: 'C', elsewhere: 'D' };

export const nameKey = name =>
  fold(name).replace(/\s+/g, ' ').trim().slice(0, 200).toWellFormed();

const IS = '#is:';

/** Terms that no word can equal, with which the one index also serves the filters. */
export const tag = {
  brand: name => quote(`#brand:${nameKey(name)}`),
  category: name => quote(`#category:${nameKey(name)}`),
  thing: term => quote(IS + term),
  grocery: isGrocery => quote(isGrocery ? '#grocery' : '#goods'),
  sample: oneIn => quote(`#1/${oneIn}`),
  nothing: quote('#nothing'),
  accessory: quote('#accessory'),
};

/** Where search_words counts the products of one shelf that are this thing. No word starts with `#`. */
export const thingOnShelf = (term, shelf = '') => `${IS}${term} ${shelf}`;

export const thingsAmong = terms =>
  terms.filter(term => term.startsWith(IS)).map(term => term.slice(IS.length));

/** The samples that a product may be in: one product in 4, one in 16, and so on. */
export const SAMPLES = [4, 16, 64, 256, 1024, 4096, 16384];

/** A reading is terms, of letters and digits only, with spaces between. They must stand in that order. */
export function phrase(reading, zones) {
  const close = zones ? `':${zones}` : "'";
  return `'${reading.replaceAll(' ', `${close}<->'`)}${close}`;
}

export const anyOf = queries => `(${queries.join('|')})`;

export const allOf = queries => queries.join('&');

export const anyReading = (readings, zones) =>
  anyOf(readings.map(reading => phrase(reading, zones)));
