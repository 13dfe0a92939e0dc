import { finished } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { peek } from './fileKinds.js';
import { badFile, HEAD, isFilled, MAX_ROW_LENGTH, tooWide } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];

// A spreadsheet may pad a table with empty cells up to its own edges.
const WIDEST_SHEET = 16_384;
const MAX_PADDING_CELLS = 20_000_000;
// The parser is slow on a line that is not as wide as the first, so one counts for this many cells.
const CELLS_PER_BLANK_LINE = 1000;

export const LINE_END = /\r\n|\n|\r/g;

const DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
};

async function* decode(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? badFile(
          'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
        )
      : error;
  }
}

// The parser keeps a cell's quotes when spaces follow the closing one.
const unquoted = cell =>
  cell.endsWith(' ') ? cell.replace(/^"(.*)" +$/s, '$1') : cell;

/** Gives a function that makes each next row of cells a record, or null if it is blank. */
function createNumberer() {
  let nextLine = 1;
  let width;
  let padding = 0;
  function numbered(cells) {
    if (cells.length > WIDEST_SHEET) {
      throw tooWide();
    }
    const line = nextLine;
    const lastLine = line + (cells.join().match(LINE_END)?.length ?? 0);
    nextLine = lastLine + 1;
    width ??= cells.length;
    if (isFilled(cells)) {
      padding -= 2 * CELLS_PER_BLANK_LINE;
      return { line, lastLine, cells: cells.map(unquoted) };
    }
    padding +=
      width > 1 && cells.length === width ? width : CELLS_PER_BLANK_LINE;
    if (padding > MAX_PADDING_CELLS) {
      throw badFile(
        `The file is nearly all blank lines up to line ${line}. Delete them.`,
      );
    }
    return null;
  }
  return { numbered, nextLine: () => nextLine };
}

async function* recordsOf(text, delimiter) {
  const { numbered, nextLine } = createNumberer();
  const parsed = [];
  const parser = parse({
    ...DIALECT,
    delimiter,
    on_record(cells) {
      parsed.push(cells);
    },
  });
  const failure = finished(parser.resume()).catch(error => error);
  const take = () => parsed.splice(0).map(numbered).filter(Boolean);
  const unending = () =>
    badFile(
      `Line ${nextLine()} opens a quote (") that is never closed, or is longer than 1 MB.`,
    );

  // The parser's own limit on a row does not count separators.
  let rowLength = 0;
  for await (const piece of text) {
    const error = await new Promise(done => parser.write(piece, done));
    rowLength = parsed.length > 0 ? 0 : rowLength + piece.length;
    yield* take();
    if (error || rowLength > MAX_ROW_LENGTH) {
      throw unending();
    }
  }
  parser.end();
  const error = await failure;
  yield* take();
  if (error) {
    throw unending();
  }
}

/** One way of reading the text for each delimiter that it might have. */
export async function csvReadings(bytes) {
  const { taken, isAll, whole } = await peek(decode(bytes), HEAD.length);
  const head = taken.join('');
  return DELIMITERS.map(delimiter => ({
    delimiter,
    firstRecords(to) {
      const rows = parseText(head, {
        ...DIALECT,
        delimiter,
        to,
        skip_records_with_error: true,
      });
      const isLastCut = !isAll && rows.length > 1 && rows.length < to;
      return (isLastCut ? rows.slice(0, -1) : rows)
        .filter(cells => cells.length <= WIDEST_SHEET)
        .map(createNumberer().numbered)
        .filter(Boolean);
    },
    records: () => recordsOf(whole, delimiter),
  }));
}
