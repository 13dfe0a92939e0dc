import { setImmediate as letOthersRun } from 'node:timers/promises';
import { csvReadings } from './csv.js';
import { identify } from './fileKinds.js';
import {
  byLikelihood,
  likeliestHeader,
  readHeader,
  shortNamesOnly,
} from './header.js';
import { badFile, HEAD, MAX_COLUMNS, tooWide } from './limits.js';

const HEADER_WITHIN_ROWS = 50;
// One piece of a price list holds hundreds of rows, and a payment would wait for them at each of its queries.
const TURN_MS = 1;
const NOT_THE_DATA = /example|sample|instruction|help|definition|valid values/i;

async function readingsOf(file) {
  const { isWorkbook, bytes } = await identify(file);
  return isWorkbook
    ? (await import('./workbook.js')).sheetsOf(bytes)
    : csvReadings(bytes);
}

function tableOnSheet(tables, wanted) {
  const table = tables.find(
    ({ sheet }) => sheet.toLowerCase() === wanted.toLowerCase(),
  );
  if (!table) {
    const names = tables.map(({ sheet }) => sheet).join('”, “');
    throw badFile(`The workbook has no sheet “${wanted}”. It has “${names}”.`);
  }
  return table;
}

async function tablesIn(readings, isColumnName) {
  const tables = [];
  for (const reading of readings) {
    const records = await reading.firstRecords(HEADER_WITHIN_ROWS);
    const header = likeliestHeader(records, isColumnName);
    if (header) {
      const isData =
        header.known > 1 && !NOT_THE_DATA.test(reading.sheet ?? '');
      tables.push({ ...reading, ...header, isData });
    }
  }
  return tables.sort((a, b) => b.isData - a.isData || byLikelihood(a, b));
}

async function* recordsAfter(line, records, fitted) {
  let turnEndsAt = performance.now() + TURN_MS;
  for await (const record of records) {
    if (record.line > line) {
      yield fitted(record);
    }
    if (performance.now() > turnEndsAt) {
      await letOthersRun();
      turnEndsAt = performance.now() + TURN_MS;
    }
  }
}

// A sheet's cells cannot slip into other columns, so its rows are simply cut or padded.
const fitting = width => record => ({
  ...record,
  cells: Array.from({ length: width }, (_, at) => record.cells[at] ?? ''),
});

/**
 * Opens a stream of bytes that is a CSV file or an Excel workbook. The header is the early row, and
 * the delimiter or sheet the one, that give the most column names. `sample` holds the first rows'
 * cells, and `rows` streams every filled one as `{line, lastLine, cells}`. `titleRows` are those
 * above the header. Each cell is text.
 */
export async function openTable(bytes, isKnownName, { sheet } = {}) {
  const isColumnName = shortNamesOnly(isKnownName);
  const tables = await tablesIn(await readingsOf(bytes), isColumnName);
  if (tables.length === 0) {
    throw badFile('The file is empty, or has no row of column names.');
  }
  const table =
    sheet && tables[0].sheet ? tableOnSheet(tables, sheet) : tables[0];
  const others = tables.filter(other => other !== table);
  const fit = table.delimiter ? () => record => record : fitting;
  const first = await table.firstRecords(HEAD.rows);
  const head = first.map(fit(Math.max(...first.map(row => row.cells.length))));
  if (head[table.place].cells.findLastIndex(Boolean) >= MAX_COLUMNS) {
    throw tooWide();
  }
  const { header, last } = readHeader(head, table.place, isColumnName);
  return {
    header,
    delimiter: table.delimiter,
    sheet: table.sheet,
    otherSheets: others.flatMap(other => (other.isData && other.sheet) || []),
    titleRows: head.slice(0, table.place),
    sample: head.slice(last + 1).map(({ cells }) => cells),
    rows: recordsAfter(head[last].line, table.records(), fit(header.length)),
  };
}
