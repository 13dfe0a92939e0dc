import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeValidator } from 'envalid';
import { LEGAL_TEXTS } from '../../../rules/legal.js';
import { LANGUAGES } from '../../platform/wording.js';

const HEADING = /^#+ +(.+)$/m;

export const fileNameOf = (name, language) => `${name}.${language}.txt`;

function readText(path) {
  const bytes = readFileSync(path);
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.replaceAll('\r\n', '\n').trim();
  } catch {
    throw new Error(`${path} must be saved as UTF-8`);
  }
}

/** A setting that names a folder. Its value is the texts in it, by file name. */
export const textsInFolder = makeValidator(folder => {
  const present = readdirSync(folder);
  return Object.fromEntries(
    LEGAL_TEXTS.flatMap(name => LANGUAGES.map(each => fileNameOf(name, each)))
      .filter(file => present.includes(file))
      .map(file => [file, readText(join(folder, file))]),
  );
});

export const textOf = ({ settings }, name, language) =>
  settings.LEGAL_TEXTS_DIR?.[fileNameOf(name, language)] ?? '';

// Splitting on a pattern with a group leaves each heading at an odd place.
const blocksOf = source =>
  source
    .split(HEADING)
    .flatMap((part, place) =>
      part
        .split(/\n\s*\n/)
        .map(text => ({ text: text.trim(), isHeading: place % 2 === 1 })),
    )
    .filter(({ text }) => text);

/** English stands in for a missing translation. A text that was not supplied has no blocks. */
export function documentOf(ctx, name, wanted) {
  const language = textOf(ctx, name, wanted) ? wanted : 'en';
  return { language, blocks: blocksOf(textOf(ctx, name, language)) };
}
