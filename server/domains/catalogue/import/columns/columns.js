import { readRupees } from '../cells/numbers.js';
import { meansNothing, tidy } from '../cells/text.js';
import { unlessRefused } from '../problems.js';
import { ATTRIBUTE_NAMES, MEANINGS, OPTION_NAMES } from './meanings.js';
import { keysOf, wordsOf } from './names.js';
import { priceKindOf } from './priceNames.js';
import { stockKindOf } from './stockNames.js';

const MOST_HELP_ROWS = 4;
const LONGEST_NAME = 200;

const USUAL_NAME = new RegExp(
  [
    ...Object.values(MEANINGS).flatMap(({ names }) => names),
    ...[...OPTION_NAMES, ...ATTRIBUTE_NAMES].flatMap(([, names]) => names),
  ]
    .map(({ source }) => source)
    .join('|'),
);

const namesANumber = words => Boolean(priceKindOf(words) ?? stockKindOf(words));

export const isUsualName = name =>
  keysOf(name).some(key => USUAL_NAME.test(key)) || namesANumber(wordsOf(name));

/** Marketplaces explain each column in the rows below its name. Those have words where numbers belong. */
export function countHelpRows({ header, sample }) {
  const numeric = header.flatMap((name, index) =>
    namesANumber(wordsOf(name)) ? index : [],
  );
  const isProse = text =>
    text.includes(' ') ? /\p{L}{2} \p{L}{2}/u.test(text) : /^\D+$/.test(text);
  const isHelp = cells => {
    const texts = numeric.map(index => tidy(cells[index] ?? ''));
    return texts.length > 2 && texts.every(isProse);
  };
  const first = sample.findIndex(cells => !isHelp(cells));
  return first > 0 && first <= MOST_HELP_ROWS ? first : 0;
}

export const numberIn = text =>
  /\d/.test(text) ? unlessRefused(() => readRupees(text) / 100) : undefined;

/** A named column, with its cells in the file's first rows. */
class Column {
  #cells;
  #values;
  #numbers;

  constructor(name, index, sample) {
    Object.assign(this, { name, index, sample });
    this.words = wordsOf(name);
    this.keys = keysOf(name);
  }

  get cells() {
    return (this.#cells ??= this.sample.map(row =>
      tidy(row[this.index] ?? ''),
    ));
  }

  /** The cells that say something. */
  get values() {
    return (this.#values ??= this.cells.filter(text => !meansNothing(text)));
  }

  get isFilled() {
    return this.values.length > 0;
  }

  /** Each cell's number, or undefined. */
  get numbers() {
    return (this.#numbers ??= this.cells.map(numberIn));
  }

  /** Whether at least that share of the values pass. It is true of an empty column. */
  mostly(test, share = 0.5) {
    const { values } = this;
    return values.filter(text => test(text)).length >= values.length * share;
  }

  /** Which of the patterns is the first that fits the name, or -1. */
  rankAmong(names) {
    return names.findIndex(name => this.keys.some(key => name.test(key)));
  }

  /** `[own, other's]` for each row in which both columns have a number. */
  pairsWith(other) {
    return this.numbers
      .map((number, row) => [number, other.numbers[row]])
      .filter(pair => !pair.includes(undefined));
  }
}

export function columnsOf(table) {
  const sample = table.sample.slice(countHelpRows(table));
  return table.header.flatMap((cell, index) => {
    const name = tidy(cell).slice(0, LONGEST_NAME).toWellFormed();
    return name ? new Column(name, index, sample) : [];
  });
}
