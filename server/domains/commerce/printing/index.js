export { drawBarcode } from './barcode.js';
export { frameOf, heightOf, makeRoom, QUIET, rule, write } from './layout.js';
export { pdfSchema, printEach, printedDate } from './pdf.js';
export { drawTable } from './table.js';
