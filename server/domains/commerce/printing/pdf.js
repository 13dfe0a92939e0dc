import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const fontFile = name =>
  fileURLToPath(new URL(`fonts/Poppins-${name}.ttf`, import.meta.url));

export const QUIET = '#555555';

export const pdfSchema = {
  content: {
    'application/pdf': { schema: { type: 'string', format: 'binary' } },
  },
};

const DATE = new Intl.DateTimeFormat('en-IN', {
  timeZone: 'Asia/Kolkata',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export const printedDate = time => DATE.format(new Date(time));

/** The page within its margins. */
export function frameOf({ page: { margins, width, height } }) {
  return {
    left: margins.left,
    width: width - margins.left - margins.right,
    bottom: height - margins.bottom,
  };
}

function withStyle(pdf, { size = 9, isBold, color = 'black', ...options }) {
  pdf.font(isBold ? 'bold' : 'regular', size).fillColor(color);
  return { width: frameOf(pdf).width, lineGap: -size / 8, ...options };
}

/** Writes a paragraph at `x` and `y`, or under the last. The other options are PDFKit's. */
export function write(
  pdf,
  text,
  { x = frameOf(pdf).left, y = pdf.y, ...style } = {},
) {
  pdf.text(text, x, y, withStyle(pdf, style));
}

export const heightOf = (pdf, text, style) =>
  pdf.heightOfString(text, withStyle(pdf, style));

/** Draws a line across the page, with `gap` above and below. */
export function rule(pdf, gap = 0) {
  const { left, width } = frameOf(pdf);
  const y = pdf.y + gap;
  pdf
    .moveTo(left, y)
    .lineTo(left + width, y)
    .lineWidth(0.5)
    .stroke('#999999');
  pdf.y = y + gap;
}

/** Starts a new page unless `height` still fits on this one, and says whether it did. */
export function makeRoom(pdf, height) {
  const isFull = pdf.y + height > frameOf(pdf).bottom;
  if (isFull) {
    pdf.addPage();
  }
  return isFull;
}

function numberPages(pdf, footer) {
  const { start, count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(start + page);
    // With a height of its own, text in the margin starts no new page.
    write(pdf, `${footer} · Page ${page + 1} of ${count}`, {
      y: frameOf(pdf).bottom + 8,
      height: 16,
      size: 7,
      color: QUIET,
      align: 'center',
    });
  }
}

/** Gives a PDF in which `draw(pdf, item)` starts each item on a new page. */
export async function printEach(
  items,
  { title, size = 'A4', margin = 36, draw, footerOf },
) {
  // Loaded when first needed, since most processes never print.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size,
    margin,
    font: null,
    autoFirstPage: false,
    bufferPages: true,
    info: { Title: title },
  });
  pdf.registerFont('regular', fontFile('Regular'));
  pdf.registerFont('bold', fontFile('Bold'));
  const bytes = buffer(pdf);
  for (const item of items) {
    pdf.addPage();
    await draw(pdf, item);
    if (footerOf) {
      numberPages(pdf, footerOf(item));
    }
    pdf.flushPages();
    // Shoppers' requests are served between the items.
    await yieldTurn();
  }
  pdf.end();
  return bytes;
}
