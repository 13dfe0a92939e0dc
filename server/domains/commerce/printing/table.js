import { setImmediate as yieldTurn } from 'node:timers/promises';
import { sumOf } from '../../../../rules/money.js';
import { fontFor } from './fonts.js';
import { frameOf, heightOf, makeRoom, rule, write } from './layout.js';

// PDFKit's own tables do not repeat their heading on each page.

const PADDING = 3;

/** A column of figures is as wide as its widest, and the one with no `width` takes the rest. */
function widthsOf(pdf, columns, rows, size) {
  pdf.font(fontFor(true), size);
  // PDFKit counts a line break's own width when it wraps, so each line keeps its break.
  const widest = place =>
    rows
      .flatMap(cells => cells[place].split(/(?<=\n)/))
      .reduce((most, text) => Math.max(most, pdf.widthOfString(text)), 0);
  const widths = columns.map(({ width, isFigure }, place) =>
    isFigure ? widest(place) + 3 * PADDING : width,
  );
  const rest = frameOf(pdf).width - sumOf(widths, width => width ?? 0);
  return widths.map(width => width ?? rest);
}

/**
 * Draws `items` over as many pages as they need. A column is `{title, cell(item, place)}`, with
 * any of `width`, `isFigure` and `total`, its cell in a last row.
 */
export async function drawTable(pdf, { columns, items, size = 9 }) {
  const heading = columns.map(({ title }) => title);
  const body = items.map((item, place) =>
    columns.map(({ cell }) => String(cell(item, place) ?? '')),
  );
  const totals = columns.map(({ total = '' }) => String(total));
  const rows = [heading, ...body, ...(totals.some(Boolean) ? [totals] : [])];
  const widths = widthsOf(pdf, columns, rows, size);

  async function drawRow(cells) {
    const styles = columns.map(({ isFigure }, place) => ({
      size,
      isBold: cells === heading || cells === totals,
      width: widths[place] - 2 * PADDING,
      align: isFigure ? 'right' : 'left',
    }));
    const heights = cells.map((text, place) =>
      heightOf(pdf, text, styles[place]),
    );
    const height = Math.max(...heights) + 2 * PADDING;
    if (makeRoom(pdf, height) && cells !== heading) {
      await yieldTurn();
      await drawRow(heading);
    }
    const { left, width } = frameOf(pdf);
    const top = pdf.y;
    if (cells === heading) {
      pdf.rect(left, top, width, height).fill('#EEEEEE');
    }
    let x = left + PADDING;
    cells.forEach((text, place) => {
      write(pdf, text, {
        ...styles[place],
        x,
        y: top + PADDING,
        height: Infinity,
      });
      x += widths[place];
    });
    pdf.y = top + height;
    rule(pdf);
  }

  for (const cells of rows) {
    await drawRow(cells);
  }
}
