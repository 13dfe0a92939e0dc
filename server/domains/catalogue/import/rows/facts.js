import { tidyAttributeName } from '../../../../../rules/attributes.js';
import {
  DECLARATIONS,
  FORMER_GST_RATES_BP,
  PRODUCT_LIMITS as LIMITS,
} from '../../../../../rules/products.js';
import { remembering } from '../../../../platform/remembering.js';
import { readPairs } from '../cells/pairs.js';
import { readGstRate, readHsn } from '../cells/tax.js';
import { meansNothing, textUpTo } from '../cells/text.js';
import { ATTRIBUTE_NAMES, OPTION_NAMES } from '../columns/meanings.js';
import { keyOf, phraseOf } from '../columns/names.js';
import { PRIVATE } from '../columns/priceNames.js';
import { refuse } from '../problems.js';

const NO_OPTION = /^(-?|n\/a|default (title|variant|option value))$/i;
const ONLY_VARIANT = /^(regular|default)$/i;

const LIST_OF_SIZES = /^\w{1,4}( ?[,;|/] ?\w{1,4}){2,}$/;

const SEVERAL_SIZES = {
  text: 'Some rows list several sizes in one cell, so shoppers cannot choose one. Give each size a row.',
};
const FORMER_RATE = {
  text: 'Some products have a GST rate of 12% or 28%, which nearly all goods left in September 2025.',
};

const tidyName = remembering(tidyAttributeName);
const readName = textUpTo(LIMITS.name);
const readUnit = textUpTo(20);
const orNull = read => text => (meansNothing(text) ? null : read(text));

function pairIn(row, option) {
  const { name, nameColumn, column, unitColumn } = option;
  const unit = unitColumn
    ? row.readColumns([unitColumn], readUnit)
    : option.unit;
  const value = row.readColumns([column], readName);
  if (
    NO_OPTION.test(value) ||
    (unit && value === '0') ||
    (name === 'Variant' && ONLY_VARIANT.test(value))
  ) {
    return undefined;
  }
  const shownName =
    name ?? (row.readColumns([nameColumn], readName) || column.name);
  return [shownName, unit && /\d$/.test(value) ? `${value} ${unit}` : value];
}

const pairsIn = (row, options) =>
  options.map(option => pairIn(row, option)).filter(Boolean);

// On a product that has no variants, a pair of name and value columns only describes it.
const describes = (row, { nameColumn }) =>
  Boolean(nameColumn) &&
  !row.parent &&
  ['single', 'unshipped'].includes(row.kind);

/** What tells the row from the other variants of its item, as the file spells it. */
export function optionsOf(row) {
  const { options, fields } = row.plan;
  if (options.length === 0 && !fields.options && !row.listedOptions) {
    return undefined;
  }
  const pairs = [
    ...(row.listedOptions ?? row.read('options', readPairs) ?? []),
    ...pairsIn(
      row,
      options.filter(option => !option.isLastResort && !describes(row, option)),
    ),
  ].filter(([, value]) => value);
  if (pairs.length > LIMITS.options) {
    refuse(`It has more than ${LIMITS.options} options`);
  }
  if (
    pairs.some(
      ([name, value]) => /^size/i.test(name) && LIST_OF_SIZES.test(value),
    )
  ) {
    row.warn(SEVERAL_SIZES);
  }
  const lastResorts = options.filter(({ isLastResort }) => isLastResort);
  return Object.fromEntries(
    pairs.length > 0 ? pairs : pairsIn(row, lastResorts),
  );
}

const knownNameOf = name =>
  [...OPTION_NAMES, ...ATTRIBUTE_NAMES].find(([, usual]) =>
    usual.some(pattern => pattern.test(keyOf(name))),
  )?.[0];

/** An empty cell gives a null, which removes that attribute, unless nobody has filled in its column. */
export function attributesOf(row, options = {}) {
  const { plan } = row;
  const pairs = [
    ...(row.readExtra('specifications', readPairs) ?? []).filter(
      ([name]) => !PRIVATE.test(phraseOf(name)),
    ),
    // These may hold anything at all, so only what we know is shown.
    ...(row.readExtra('customFields', readPairs) ?? []).map(([name, value]) => [
      knownNameOf(name),
      value,
    ]),
    ...pairsIn(
      row,
      plan.options.filter(option => describes(row, option)),
    ).map(([name, value]) => [name, value.replace(/; ?/g, ', ')]),
    ...plan.attributes.map(({ name, column }) => [
      name,
      column.isFilled || row.cells[column.index]
        ? row.readExtra('attribute', orNull(readName), [column])
        : undefined,
    ]),
  ].filter(([name, value]) => name && value !== undefined);
  if (pairs.length === 0) {
    return undefined;
  }
  const taken = Object.keys(options).map(tidyName);
  return Object.fromEntries(
    pairs
      .filter(([name]) => !taken.includes(tidyName(name)))
      .slice(0, LIMITS.attributes),
  );
}

const readDeclaration = orNull(textUpTo(LIMITS.declaration));

export function declarationsOf(row) {
  const given = Object.keys(DECLARATIONS).filter(name => row.plan.fields[name]);
  return given.length > 0
    ? Object.fromEntries(
        given.map(name => [name, row.readExtra(name, readDeclaration)]),
      )
    : undefined;
}

export function taxOf(row) {
  const gstRateBp =
    row.readExtra('gstRate', readGstRate) ??
    row.readExtra('cgstRate', text => readGstRate(text, 2));
  if (FORMER_GST_RATES_BP.includes(gstRateBp)) {
    row.warn(FORMER_RATE);
  }
  return { hsn: row.readExtra('hsn', readHsn), gstRateBp };
}

export const keywordsOf = row =>
  row.plan.fields.keywords &&
  row
    .readEach('keywords', text => text)
    .filter(text => !meansNothing(text))
    .join(', ')
    .slice(0, LIMITS.keywords)
    .toWellFormed()
    .trim();
