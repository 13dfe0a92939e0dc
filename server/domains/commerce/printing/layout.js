import { runsOf } from './fonts.js';

export const QUIET = '#555555';

// In parts of the type's size, and the same in every font.
const LINE_HEIGHT = 1.375;
const ASCENT = 1.05;

/** The page within its margins. */
export function frameOf({ page: { margins, width, height } }) {
  return {
    left: margins.left,
    width: width - margins.left - margins.right,
    bottom: height - margins.bottom,
  };
}

/** Chooses a font, and gives PDFKit's options for setting text in it. */
function inFont(pdf, font, { size = 9, color = 'black', isBold, ...options }) {
  pdf.font(font, size).fillColor(color);
  return {
    width: frameOf(pdf).width,
    baseline: -size * ASCENT,
    lineGap: size * LINE_HEIGHT - pdf.currentLineHeight(true),
    ...options,
  };
}

/** Writes a paragraph at `x` and `y`, or under the last. The other options are PDFKit's. */
export function write(
  pdf,
  text,
  { x = frameOf(pdf).left, y = pdf.y, ...style } = {},
) {
  const runs = runsOf(text, style.isBold);
  Object.assign(pdf, { x, y });
  runs.forEach((run, place) =>
    pdf.text(run.text, {
      ...inFont(pdf, run.font, style),
      continued: place < runs.length - 1,
      // PDFKit would align each run by itself, one over another.
      ...(runs.length > 1 && { align: 'left' }),
    }),
  );
}

/** A text in several fonts is measured in the one that needs most room. */
export function heightOf(pdf, text, style) {
  const fonts = new Set(runsOf(text, style.isBold).map(run => run.font));
  return Math.max(
    0,
    ...[...fonts].map(font =>
      pdf.heightOfString(text, inFont(pdf, font, style)),
    ),
  );
}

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
