import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { frameOf, QUIET, write } from './layout.js';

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
