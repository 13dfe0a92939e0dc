import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { ApiError } from '../errors.js';
import { SAVE_AS } from './fileKinds.js';
import { badFile, MB } from './limits.js';

const MAX_PACKED_MB = 50;
const MAX_UNPACKED_MB = 500;
const MAX_PARTS = 20_000;
const MAX_ITEM_LENGTH = 2 * MB;

export const tooLarge = reason =>
  badFile(
    `This workbook is too large: ${reason}. Save its sheet as “CSV UTF-8”.`,
  );

const explained = error =>
  error instanceof ApiError
    ? error
    : badFile(`This workbook is damaged. Open it, and ${SAVE_AS}.`);

// A zip file's list of contents is at its end.
async function wholeFile(bytes) {
  const chunks = [];
  let length = 0;
  for await (const chunk of bytes) {
    length += chunk.length;
    if (length > MAX_PACKED_MB * MB) {
      throw tooLarge(`it is over ${MAX_PACKED_MB} MB`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

// yauzl stops any part that turns out larger than it is listed as.
async function listParts(file) {
  const zip = await yauzl.fromBufferPromise(file);
  const parts = new Map();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_MB * MB || zip.entryCount > MAX_PARTS) {
      throw tooLarge(`it unpacks to over ${MAX_UNPACKED_MB} MB`);
    }
    parts.set(entry.fileName.toLowerCase(), {
      size: entry.uncompressedSize,
      open: () => zip.openReadStreamPromise(entry),
    });
  }
  return parts;
}

/** The files inside a workbook, by their paths in lower case. */
export async function openParts(bytes) {
  return listParts(await wholeFile(bytes)).catch(error => {
    throw explained(error);
  });
}

const localName = name => name.slice(name.indexOf(':') + 1);

/**
 * Streams an XML part, and gives the items that the handlers `emit`. `handlersFor(emit)` gives any of
 * `open(tag, attribute)`, `text(text)` and `close(tag)`, where `attribute(name)` gives a value.
 */
export async function* itemsOf(part, handlersFor) {
  const items = [];
  const { open, text, close } = handlersFor(item => items.push(item));
  const parser = new Parser();
  parser.on('openTag', (tag, attributes, decode) =>
    open?.(localName(tag), name => {
      const all = attributes();
      const key =
        name in all ? name : Object.keys(all).find(k => localName(k) === name);
      return key && decode(all[key]);
    }),
  );
  parser.on('text', (value, decode) => text?.(decode(value)));
  parser.on('cdata', value => text?.(value));
  parser.on('closeTag', tag => close?.(localName(tag)));
  try {
    let itemLength = 0;
    for await (const xml of (await part.open()).setEncoding('utf8')) {
      parser.write(xml);
      itemLength = items.length > 0 ? 0 : itemLength + xml.length;
      if (itemLength > MAX_ITEM_LENGTH) {
        throw tooLarge('one of its rows is over 2 MB');
      }
      yield* items.splice(0);
    }
    parser.end();
  } catch (error) {
    throw explained(error);
  }
}
