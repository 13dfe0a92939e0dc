import { setImmediate as yieldTurn } from 'node:timers/promises';
import { badFile } from './limits.js';

const PIECE_BYTES = 8 * 1024;
const TELLING_BYTES = 200;

export const SAVE_AS = 'save it as an Excel workbook (.xlsx) or as “CSV UTF-8”';

const OTHER_KINDS = [
  [
    /^\xd0\xcf.\xe0/s,
    `This is an older Excel file (.xls), or a workbook with a password. Open it, remove any password, and ${SAVE_AS}.`,
  ],
  [
    /^(\xef\xbb\xbf)?\s*<(!doctype html|html|table|meta|style)/i,
    `This is a web page (HTML), which some programs save under the name .xls. Open it in your spreadsheet, and ${SAVE_AS}.`,
  ],
  [
    /^(\xef\xbb\xbf)?\s*<[?!a-z]|^\xff\xfe</i,
    `This is an XML file, such as a product feed. Export it again as a table, or open it in your spreadsheet and ${SAVE_AS}.`,
  ],
  [
    /^\s*(\[\s*)?\{\s*"/,
    'This is a JSON file. Export it again as CSV or as an Excel workbook (.xlsx).',
  ],
  [
    /^%PDF/,
    'This is a PDF. Export it again as CSV or as an Excel workbook (.xlsx).',
  ],
];

// Other requests are served between the pieces.
async function* inPieces(chunks) {
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
      yield chunk.subarray(start, start + PIECE_BYTES);
      await yieldTurn();
    }
  }
}

/** Reads chunks until they come to `length`. Gives those as `taken`, and every chunk as `whole`. */
export async function peek(chunks, length) {
  const taken = [];
  let isAll = false;
  for (let total = 0; total < length && !isAll;) {
    const { done, value } = await chunks.next();
    isAll = done;
    total += done ? 0 : value.length;
    taken.push(...(done ? [] : [value]));
  }
  async function* whole() {
    yield* taken;
    yield* chunks;
  }
  return { taken, isAll, whole: whole() };
}

/** Tells a workbook from text by its first bytes, and refuses by name the kinds that are neither. */
export async function identify(bytes) {
  const { taken, whole } = await peek(inPieces(bytes), TELLING_BYTES);
  const start = Buffer.concat(taken).toString('latin1', 0, TELLING_BYTES);
  const [, refusal] = OTHER_KINDS.find(([sign]) => sign.test(start)) ?? [];
  if (refusal) {
    throw badFile(refusal);
  }
  return { isWorkbook: start.startsWith('PK\x03\x04'), bytes: whole };
}
