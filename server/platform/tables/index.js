export { LINE_END } from './csv.js';
export { csvOfQuery } from './exporting.js';
export { badFile } from './limits.js';
export { openTable } from './openTable.js';
export { csvLines, guardText, unguardText, verbatim } from './writing.js';
