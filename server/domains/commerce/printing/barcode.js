import { sumOf } from '../../../../rules/money.js';
import { frameOf, write } from './layout.js';

// A label printer has 203 dots to the inch. Bars of whole dots stay sharp, and one dot is too fine to scan.
const DOT = 72 / 203;
const [FEWEST_DOTS, MOST_DOTS] = [2, 4];
const QUIET_ZONE_MODULES = 10;

async function drawBars(pdf, text, height) {
  const { default: bwip } = await import('bwip-js');
  // The widths of a bar, a space, a bar and so on.
  const [{ sbs: widths }] = bwip.raw({ bcid: 'code128', text });
  const modules = sumOf(widths, width => width);
  const frame = frameOf(pdf);
  const dots = Math.floor(
    frame.width / (modules + 2 * QUIET_ZONE_MODULES) / DOT,
  );
  if (dots < FEWEST_DOTS) {
    return;
  }
  const unit = Math.min(dots, MOST_DOTS) * DOT;
  let x = frame.left + (frame.width - modules * unit) / 2;
  widths.forEach((width, place) => {
    if (place % 2 === 0) {
      pdf.rect(x, pdf.y, width * unit, height);
    }
    x += width * unit;
  });
  pdf.fill('black');
  pdf.y += height + 2;
}

/** Draws `text` under its Code 128 barcode, or alone if it is too long or not ASCII. */
export async function drawBarcode(pdf, text, height) {
  if (/^[ -~]+$/.test(text)) {
    await drawBars(pdf, text, height);
  }
  write(pdf, text, { isBold: true, align: 'center', height: 28 });
}
