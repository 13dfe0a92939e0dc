export { drawBarcode } from './barcode.js';
export {
  frameOf,
  heightOf,
  makeRoom,
  pdfSchema,
  printEach,
  printedDate,
  QUIET,
  rule,
  write,
} from './pdf.js';
export { drawTable } from './table.js';
