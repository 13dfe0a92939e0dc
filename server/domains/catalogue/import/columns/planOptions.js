import { isFlag } from '../cells/flags.js';
import { quotedNames } from '../problems.js';
import { ATTRIBUTE_NAMES, OPTION_NAMES } from './meanings.js';
import { anyWord, names } from './names.js';

const MEASURE =
  /\d ?(k?g|gms?|grams?|ml|l|ltrs?|litres?|liters?)\b|pack|combo|dozen/i;
const PAIR_PART =
  /^(?:option|attribute|variation)(\d*|one|two|three)(name|values?|option|description|choices)(\d*)$/;
const A_SIZE = /^(\d?x*[sl]|m|(uk ?|size ?)?\d\d?)$/i;
const WEIGHT = names('(weight|wt) (in)? (g|gms|grams)?, volume');
const UNIT = names('unit, size quantity');
const VARIANT_NAME = names('(variant|variation) (name|title)?');
const OF_A_PARCEL = anyWord('length, width, height, breadth, depth, shipping');

export const holdsPackSizes = (column, share = 0.1) =>
  column.isFilled && column.mostly(text => MEASURE.test(text), share);

/** The Unit column that makes a Quantity of 200 into 200 gm. */
export const measuresColumn = plan =>
  plan
    .named(UNIT)
    .find(({ values }) => values.some(unit => MEASURE.test(`1 ${unit}`)));

/** Finds columns such as `Option1 Name` and `Option1 Value`, or `productOptionName1` and so on. */
function planPairs(plan) {
  const parts = plan.unread.flatMap(column => {
    const match = column.keys.map(key => PAIR_PART.exec(key)).find(Boolean);
    return match
      ? { column, isName: match[2] === 'name', number: match[1] + match[3] }
      : [];
  });
  for (const { column, number } of parts.filter(({ isName }) => isName)) {
    const value = parts.find(part => !part.isName && part.number === number);
    if (value) {
      const nameColumn = plan.use(column, 'variantName');
      plan.addOption(value.column, undefined, { nameColumn });
    }
  }
}

/** A weight is the pack's only where shoppers need it. Elsewhere it is the parcel's. */
function planWeight(plan, column) {
  const { sku, id, handle } = plan.fields;
  const unit = /\b(g|gms|grams)$/.test(column.words) ? 'g' : '';
  const isOfThePack = holdsPackSizes(column)
    ? !plan.mentions(OF_A_PARCEL)
    : unit && !(sku ?? id ?? handle);
  const isNeeded =
    !plan.mentions(OF_A_PARCEL) && !handle && plan.isToldApartBy(column);
  if (isOfThePack || isNeeded) {
    const isTaken = plan.options.some(({ name }) => name === 'Pack');
    plan.addOption(column, isTaken ? column.name : 'Pack', { unit });
  }
}

function doubtSizeColumns(plan) {
  const sizes = plan.unread.filter(
    column => A_SIZE.test(column.name) && column.isFilled,
  );
  if (sizes.length > 2) {
    plan.findings.doubt({
      text: `${quotedNames(sizes)} look like sizes, and were not read, so shoppers could not choose one.`,
      advice: 'Give each size a row, with a Size and a Stock column.',
    });
  }
}

export function planOptions(plan) {
  doubtSizeColumns(plan);
  planPairs(plan);
  // A file that names each row's options says by that what the variants differ in.
  const namesItsOwn = plan.options.some(({ nameColumn }) => nameColumn);
  for (const [name, usual] of OPTION_NAMES) {
    plan.named(usual).forEach((column, at) => {
      const shown = at === 0 ? name : column.name;
      if (namesItsOwn) {
        plan.addAttribute(column, shown);
      } else {
        plan.addOption(column, shown);
      }
    });
  }
  if (!namesItsOwn) {
    plan
      .named(UNIT)
      .filter(column => holdsPackSizes(column) && /\d/.test(column.values))
      .forEach(column => plan.addOption(column, 'Unit'));
    plan.named(WEIGHT).forEach(column => planWeight(plan, column));
  }
  for (const column of plan.named(VARIANT_NAME).slice(0, 1)) {
    plan.addOption(column, 'Variant', { isLastResort: namesItsOwn });
  }
}

export function planAttributes(plan) {
  for (const [name, usual] of ATTRIBUTE_NAMES) {
    const column = plan
      .named(usual)
      .find(one => name === 'Gender' || !one.isFilled || !one.mostly(isFlag));
    if (column) {
      plan.addAttribute(column, name);
    }
  }
}
