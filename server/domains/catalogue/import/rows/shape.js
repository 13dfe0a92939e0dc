import { LINE_END } from '../../../../platform/tables/index.js';
import { tidy } from '../cells/text.js';
import { countHelpRows, numberIn } from '../columns/columns.js';
import { Row } from './row.js';

const LONGEST_REMARK = 500;
const DITTO = /^(-+ ?do ?-+|ditto|["”〃]|same as above) *$/i;

/** Gives what is wrong with a row's shape, if anything: its cells would land in the wrong columns. */
function createShapeCheck({ header, delimiter, sample }, plan) {
  // Some programs end every row but the header with a separator.
  const endsWithSeparator = cells =>
    cells.length === header.length + 1 && cells.at(-1) === '';
  const hasSpareCell = sample.length > 1 && sample.every(endsWithSeparator);
  const lastRead = Math.max(...plan.uses.map(({ column }) => column.index));
  const isWholeRow = cells =>
    cells.length >= header.length &&
    plan.prices.some(({ column }) => numberIn(tidy(cells[column.index])) > 0);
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

/** `onRemark({line, text})` hears of each row that has only one cell filled. */
export async function* wellFormedRows(table, plan, onRemark) {
  const problemOf = createShapeCheck(table, plan);
  let above = [];
  let helpRows = countHelpRows(table);
  for await (const record of table.rows) {
    const filled = record.cells.filter(Boolean);
    if (filled.length === 1) {
      onRemark({ line: record.line, text: filled[0].slice(0, LONGEST_REMARK) });
    }
    const problem =
      helpRows-- > 0 ? 'It explains the columns' : problemOf(record);
    if (problem) {
      plan.findings.skip(record.line, problem);
    } else {
      above = record.cells.map((cell, at) =>
        DITTO.test(cell) ? (above[at] ?? '') : cell,
      );
      yield new Row({ line: record.line, cells: above }, plan);
    }
  }
}
