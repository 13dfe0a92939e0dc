import escapeHtml from 'escape-html';
import { Parser } from 'htmlparser2';
import { unguardText } from '../../../platform/tables/index.js';
import { printable, textUpTo, UNUSUAL_SPACE } from './textCells.js';

const MAX_LENGTH = 20_000;

const LOOKS_LIKE_HTML =
  /<\/?(p|br|div|span|ul|ol|li|b|i|u|a|em|strong|h[1-6]|table|tr|td|img|meta|style|script)(\s[^<>]*|\/)?>|&(#x?[\da-f]+|[a-z]+);/i;
const BLOCK = /^(p|br|div|li|tr|h[1-6])$/;
const UNSEEN = /^(style|script)$/;
const OPENINGS = new Map([
  ['li', '• '],
  ['td', ' '],
]);

function textOfHtml(html) {
  let text = '';
  let isSeen = true;
  const lineBreak = tag => (BLOCK.test(tag) ? '\n' : '');
  new Parser({
    onopentagname(tag) {
      isSeen = !UNSEEN.test(tag);
      text += lineBreak(tag) + (OPENINGS.get(tag) ?? '');
    },
    ontext(words) {
      text += isSeen ? words : '';
    },
    onclosetag(tag) {
      isSeen = true;
      text += lineBreak(tag);
    },
  }).end(html);
  return text;
}

/** Plain text, a paragraph to a line, from a cell of text or HTML. */
export function readDescription(cell) {
  const written = unguardText(cell);
  const text = LOOKS_LIKE_HTML.test(written) ? textOfHtml(written) : written;
  const spaced = printable(text).replace(UNUSUAL_SPACE, gap =>
    /[\r\n]/.test(gap) ? '\n' : ' ',
  );
  return textUpTo(MAX_LENGTH)(spaced.trim());
}

/** The cell that `readDescription` reads as this text. */
export const descriptionCell = text =>
  LOOKS_LIKE_HTML.test(text) ? escapeHtml(text) : text;
