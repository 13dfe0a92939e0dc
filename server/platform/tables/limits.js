import { badField } from '../errors.js';

export const MB = 2 ** 20;
export const MAX_COLUMNS = 1000;
export const MAX_ROW_LENGTH = MB;

/** How much of a table is read ahead, to find its header and judge its columns. */
export const HEAD = { rows: 1000, length: MB / 2 };

export const badFile = message => badField('file', 'badFile', message);

export const tooWide = () =>
  badFile(`The file has more than ${MAX_COLUMNS} columns.`);

export const isFilled = cells => cells.some(cell => cell.trim());
