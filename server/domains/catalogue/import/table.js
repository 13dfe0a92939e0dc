import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { badFile } from './problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 128 * 1024;
const HEADER_WITHIN_ROWS = 50;
const MAX_COLUMNS = 1000;
const MAX_ROW_BYTES = 1024 * 1024;

export const LINE_END = /\r\n|\n|\r/g;

const DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: MAX_ROW_BYTES,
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

/** Gives the start of the text, and the whole of it still to be read. */
async function peek(chunks) {
  let taken = '';
  while (taken.length < HEAD_LENGTH) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    taken += value;
  }
  async function* whole() {
    yield taken;
    yield* chunks;
  }
  return { head: taken.slice(0, HEAD_LENGTH), text: whole() };
}

const isFilled = cells => cells.some(cell => cell.trim());

// The parser keeps a cell's quotes when spaces follow the closing one.
const unquoted = cells => cells.map(cell => cell.replace(/^"(.*)" +$/s, '$1'));

const firstRows = (head, delimiter, to) =>
  parseText(head, {
    ...DIALECT,
    delimiter,
    to,
    skip_records_with_error: true,
    on_record: unquoted,
  });

function findHeader(head, isColumnName) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    firstRows(head, delimiter, HEADER_WITHIN_ROWS).map((header, place) => ({
      delimiter,
      header,
      place,
      known: new Set(header.filter(isColumnName)).size,
    })),
  ).filter(({ header }) => isFilled(header));
  if (candidates.length === 0) {
    throw badFile('The file is empty, or has no row of column names.');
  }
  const isTable = ({ header }) => header.filter(Boolean).length > 1;
  return candidates.sort(
    (a, b) => b.known - a.known || isTable(b) - isTable(a),
  )[0];
}

async function* rowsBelow({ delimiter, place }, text) {
  let nextLine = 1;
  let rowsRead = 0;
  function numbered(cells) {
    const line = nextLine;
    const lastLine = line + (cells.join().match(LINE_END)?.length ?? 0);
    nextLine = lastLine + 1;
    return rowsRead++ > place && isFilled(cells)
      ? { line, lastLine, cells: unquoted(cells) }
      : null;
  }
  try {
    // A failure reaches this loop through the parser, so the callback has nothing to do.
    yield* pipeline(
      text,
      parse({ ...DIALECT, delimiter, on_record: numbered }),
      () => {},
    );
  } catch (error) {
    throw error instanceof CsvError
      ? badFile(
          `Line ${nextLine} opens a quote (") that is never closed, or is longer than 1 MB.`,
        )
      : error;
  }
}

/**
 * Opens a stream of CSV bytes. The header is the early row, and the delimiter the one, that give
 * the most column names. `sample` holds the first rows' cells, and `rows` streams them all.
 */
export async function openTable(bytes, isColumnName) {
  const { head, text } = await peek(decode(bytes));
  const found = findHeader(head, isColumnName);
  const { header, delimiter, place } = found;
  if (header.filter(Boolean).length > MAX_COLUMNS) {
    throw badFile(`The file has more than ${MAX_COLUMNS} columns.`);
  }
  const sample = firstRows(head, delimiter)
    .slice(place + 1)
    .filter(isFilled);
  return { header, delimiter, sample, rows: rowsBelow(found, text) };
}
