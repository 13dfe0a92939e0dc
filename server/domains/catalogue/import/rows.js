import { readRupees } from './numberCells.js';
import { quoted, refuse, unlessRefused } from './problems.js';
import { LINE_END } from '../../../platform/tables/index.js';
import { tidy } from './textCells.js';

// "Apple" and "Apple iPhone" join as "Apple iPhone".
const joinWords = (start, rest) =>
  `${rest} `.toLowerCase().startsWith(`${start} `.toLowerCase())
    ? rest
    : `${start} ${rest}`.trim();

/** One row of the file, read by field. A field that has no column reads as undefined. */
class Row {
  constructor({ line, cells }, plan, findings) {
    Object.assign(this, { line, cells, plan, findings });
  }

  textOf(columns) {
    return columns
      .map(({ index }) => tidy(this.cells[index]))
      .reduce(joinWords);
  }

  text(field) {
    const columns = this.plan.fields[field];
    return columns && this.textOf(columns);
  }

  /** The cell as it was written, with its line breaks. */
  written(field) {
    return this.plan.fields[field]
      ?.map(({ index }) => this.cells[index])
      .join('\n');
  }

  readColumns(columns, parse, onProblem = refuse) {
    const text = this.textOf(columns);
    return unlessRefused(
      () => parse(text),
      reason => onProblem(`${columns[0].name} ${quoted(text)} ${reason}`),
    );
  }

  /** Refuses the row if the cell cannot be read. */
  read(field, parse) {
    const columns = this.plan.fields[field];
    return columns && this.readColumns(columns, parse);
  }

  /** For what a product can be sold without: a cell that cannot be read is noted and left out. */
  readExtra(field, parse, columns = this.plan.fields[field]) {
    return (
      columns &&
      this.readColumns(columns, parse, problem =>
        this.note(`${problem}, and was left out`),
      )
    );
  }

  note(text) {
    (this.notes ??= []).push(text);
  }

  /** Gives a list of the one product that `build` makes, or an empty one if the row is skipped. */
  toProducts(build) {
    const { line, findings } = this;
    return unlessRefused(
      () => {
        const product = build(this);
        this.notes?.forEach(text => findings.note(line, text));
        return [product];
      },
      reason => {
        findings.skip(line, reason);
        return [];
      },
    );
  }
}

/** Gives what is wrong with a row's shape, if anything: its cells would land in the wrong columns. */
function createShapeCheck({ header, delimiter, sample }, plan) {
  // Some programs end every row but the header with a separator.
  const endsWithSeparator = cells =>
    cells.length === header.length + 1 && cells.at(-1) === '';
  const hasSpareCell = sample.length > 1 && sample.every(endsWithSeparator);
  const lastRead = Math.max(...plan.uses.map(({ column }) => column.index));
  const isPrice = cell =>
    unlessRefused(
      () => readRupees(tidy(cell)) > 0,
      () => false,
    );
  const isWholeRow = cells =>
    cells.length >= header.length &&
    plan.prices.some(({ column }) => isPrice(cells[column.index]));
  const hasSwallowedRows = cells =>
    cells
      .join(delimiter)
      .split(LINE_END)
      .filter(text => isWholeRow(text.split(delimiter))).length > 1;

  return ({ line, lastLine, cells }) => {
    const isTooLong =
      cells.length > header.length &&
      !(hasSpareCell && endsWithSeparator(cells));
    const isMisshapen = isTooLong || cells.length <= lastRead;
    if (lastLine > line && (isMisshapen || hasSwallowedRows(cells))) {
      return `A stray quote (") or separator makes one row of lines ${line} to ${lastLine}`;
    }
    const hint = isTooLong
      ? '; a cell that holds the separator needs quotes'
      : '';
    return (
      isMisshapen &&
      `It has ${cells.length} cells, but there are ${header.length} columns${hint}`
    );
  };
}

export async function* wellFormedRows(table, plan, findings) {
  const problemOf = createShapeCheck(table, plan);
  for await (const record of table.rows) {
    const problem = problemOf(record);
    if (problem) {
      findings.skip(record.line, problem);
    } else {
      yield new Row(record, plan, findings);
    }
  }
}
