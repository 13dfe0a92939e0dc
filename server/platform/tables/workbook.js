import { posix } from 'node:path';
import { SAVE_AS } from './fileKinds.js';
import {
  badFile,
  HEAD,
  isFilled,
  MAX_COLUMNS,
  MAX_ROW_LENGTH,
  MB,
  tooWide,
} from './limits.js';
import { builtInFormat, numberWriter, unescaped } from './workbookCells.js';
import { itemsOf, openParts, tooLarge } from './workbookParts.js';

// A sheet is streamed, which the workbook libraries of a modest size cannot do. Only the texts
// that its cells share are held in memory.

const MAX_SHARED_TEXT_MB = 48;
const MAX_ITEMS = 2 ** 21;
const MAX_SHEET_TEXT = 500 * MB;
const MAX_SHEETS = 50;
const MAX_INDEX_MB = 10;
const LONGEST_FORMAT = 255;

async function listOf(part, maxMb, handlersFor) {
  if (part?.size > maxMb * MB) {
    throw tooLarge(`its texts or styles come to over ${maxMb} MB`);
  }
  const items = [];
  for await (const item of part ? itemsOf(part, handlersFor) : []) {
    if (items.push(item) > MAX_ITEMS) {
      throw tooLarge('it has too many different texts');
    }
  }
  return items;
}

/** Each tag of a small part, with those of its attributes that are named. */
const tagsOf = (part, names) =>
  listOf(part, MAX_INDEX_MB, emit => ({
    open: (tag, attribute) =>
      emit({
        tag,
        ...Object.fromEntries(names.map(name => [name, attribute(name)])),
      }),
  }));

/** Gathers a cell's text from its runs, leaving out formulas and phonetic guides. */
function createGatherer() {
  let gathered = '';
  let isText = false;
  let isGuide = false;
  return {
    open(tag) {
      isGuide ||= tag === 'rPh';
      isText = !isGuide && (tag === 't' || tag === 'v');
    },
    text(text) {
      gathered += isText ? text : '';
    },
    close(tag) {
      isGuide &&= tag !== 'rPh';
      isText = false;
    },
    take() {
      const text = unescaped(gathered);
      gathered = '';
      return text;
    },
  };
}

const sharedTextsOf = part =>
  listOf(part, MAX_SHARED_TEXT_MB, emit => {
    const gatherer = createGatherer();
    return {
      ...gatherer,
      close: tag =>
        tag === 'si' ? emit(gatherer.take()) : gatherer.close(tag),
    };
  });

async function numberWritersOf(part, from1904) {
  const tags = await tagsOf(part, ['numFmtId', 'formatCode']);
  const start = tags.findIndex(({ tag }) => tag === 'cellXfs');
  const formats = new Map(
    tags
      .slice(0, start)
      .filter(({ formatCode }) => formatCode?.length <= LONGEST_FORMAT)
      .map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return tags
    .slice(start)
    .filter(({ tag }) => tag === 'xf')
    .map(({ numFmtId: id }) =>
      numberWriter(formats.get(id) ?? builtInFormat(id), from1904),
    );
}

const columnOf = address =>
  [.../^[A-Z]*/.exec(address)[0]].reduce(
    (column, letter) => column * 26 + parseInt(letter, 36) - 9,
    0,
  ) - 1;

const plainNumber = numberWriter('');

function textOfCell({ type = 'n', style = 0 }, value, { texts, writers }) {
  if (value === '') {
    return value;
  }
  if (type === 'n' && Number.isFinite(Number(value))) {
    return (writers[style] ?? plainNumber)(Number(value));
  }
  if (type === 'b') {
    return value === '1' ? 'TRUE' : 'FALSE';
  }
  return type === 's' ? (texts[Number(value)] ?? '') : value;
}

const END = Symbol('the end of the rows');

const rowHandlers = book => emit => {
  const gatherer = createGatherer();
  let row = { line: 0 };
  let cell;
  return {
    text: gatherer.text,
    open(tag, attribute) {
      gatherer.open(tag);
      if (tag === 'row') {
        const line = Math.min(Number(attribute('r')) || row.line + 1, 2 ** 30);
        row = { line: Math.max(line, row.line + 1), cells: [] };
        cell = { column: -1 };
      } else if (tag === 'c') {
        const address = attribute('r');
        const column = address ? columnOf(address) : cell.column + 1;
        cell = { column, type: attribute('t'), style: attribute('s') };
      }
    },
    close(tag) {
      gatherer.close(tag);
      const text = tag === 'c' && textOfCell(cell, gatherer.take(), book);
      if (text && cell.column >= MAX_COLUMNS) {
        throw tooWide();
      } else if (text) {
        row.cells[cell.column] = text;
      } else if (tag === 'row' || tag === 'sheetData') {
        emit(tag === 'row' ? row : END);
      }
    },
  };
};

const lengthOf = cells => cells.reduce((sum, cell) => sum + cell.length, 0);

async function* recordsOf(part, book) {
  let [count, length] = [0, 0];
  for await (const row of itemsOf(part, rowHandlers(book))) {
    if (row === END) {
      return;
    }
    const cells = Array.from(row.cells, cell => cell ?? '');
    const rowLength = lengthOf(cells);
    length += rowLength;
    if (rowLength > MAX_ROW_LENGTH) {
      throw badFile(`Row ${row.line} is longer than 1 MB.`);
    }
    if (++count > MAX_ITEMS || length > MAX_SHEET_TEXT) {
      throw tooLarge('it has more rows or text than a sheet can hold');
    }
    if (isFilled(cells)) {
      yield { line: row.line, lastLine: row.line, cells };
    }
  }
}

async function firstOf(records, count) {
  const first = [];
  let length = 0;
  for await (const record of records) {
    length += lengthOf(record.cells);
    if (first.push(record) === count || length > HEAD.length) {
      break;
    }
  }
  return first;
}

/** The visible sheets of an .xlsx file, each with the same functions as a reading of a CSV file. */
export async function sheetsOf(bytes) {
  const parts = await openParts(bytes);
  const partAt = path =>
    parts.get(posix.resolve('/xl', path).slice(1).toLowerCase());
  if (!partAt('workbook.xml')) {
    throw badFile(
      `This is a zip file, or a spreadsheet of another kind than .xlsx. Unpack it, or open it and ${SAVE_AS}.`,
    );
  }
  const index = await tagsOf(partAt('workbook.xml'), [
    'name',
    'id',
    'state',
    'date1904',
  ]);
  const links = await tagsOf(partAt('_rels/workbook.xml.rels'), [
    'Id',
    'Target',
  ]);
  const from1904 = index.some(({ date1904 }) => /1|true/.test(date1904));
  const book = {
    texts: await sharedTextsOf(partAt('sharedStrings.xml')),
    writers: await numberWritersOf(partAt('styles.xml'), from1904),
  };
  return index
    .filter(({ tag, state }) => tag === 'sheet' && !/hidden/i.test(state))
    .slice(0, MAX_SHEETS)
    .map(({ name, id }) => {
      const part = partAt(links.find(({ Id }) => Id === id)?.Target ?? '');
      return {
        sheet: name,
        firstRecords: count => firstOf(recordsOf(part, book), count),
        records: () => recordsOf(part, book),
      };
    });
}
