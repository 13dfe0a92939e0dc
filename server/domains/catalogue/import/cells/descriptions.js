import escapeHtml from 'escape-html';
import { Parser } from 'htmlparser2';
import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { unguardText } from '../../../../platform/tables/index.js';
import { refuse } from '../problems.js';
import { printable, textUpTo, UNUSUAL_SPACE } from './text.js';

const MAX_HTML_LENGTH = 10 * PRODUCT_LIMITS.description;
// The parser's time grows with the square of the depth.
const MAX_DEPTH = 500;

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
  let depth = 0;
  const lineBreak = tag => (BLOCK.test(tag) ? '\n' : '');
  new Parser({
    onopentagname(tag) {
      if (++depth > MAX_DEPTH) {
        refuse('has too many tags that are never closed');
      }
      isSeen = !UNSEEN.test(tag);
      text += lineBreak(tag) + (OPENINGS.get(tag) ?? '');
    },
    ontext(words) {
      text += isSeen ? words : '';
    },
    onclosetag(tag) {
      depth--;
      isSeen = true;
      text += lineBreak(tag);
    },
  }).end(html);
  return text;
}

/** Plain text, a paragraph to a line, from a cell of text or HTML. WooCommerce `escapesLineEnds` as \n. */
export function readDescription(cell, { escapesLineEnds } = {}) {
  const whole = unguardText(textUpTo(MAX_HTML_LENGTH)(cell));
  const written = escapesLineEnds ? whole.replaceAll('\\n', '\n') : whole;
  const text = LOOKS_LIKE_HTML.test(written) ? textOfHtml(written) : written;
  const spaced = printable(text).replace(UNUSUAL_SPACE, gap =>
    /[\r\n]/.test(gap) ? '\n' : ' ',
  );
  return textUpTo(PRODUCT_LIMITS.description)(spaced.trim());
}

/** The cell that `readDescription` reads as this text. */
export const descriptionCell = text =>
  LOOKS_LIKE_HTML.test(text) ? escapeHtml(text) : text;
