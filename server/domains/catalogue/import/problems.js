import { badField } from '../../../platform/errors.js';

const QUOTED_LENGTH = 60;

/** What is wrong with one cell or row. The import reports it and goes on. */
export class RowProblem extends Error {}

export function refuse(reason) {
  throw new RowProblem(reason);
}

/** Gives `work()`, or if it meets a RowProblem, `otherwise(reason)`. */
export function unlessRefused(work, otherwise = () => undefined) {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof RowProblem)) {
      throw error;
    }
    return otherwise(error.message);
  }
}

export const badMap = message => badField('map', 'badMap', message);

export const shortened = text =>
  text.length > QUOTED_LENGTH
    ? `${text.slice(0, QUOTED_LENGTH).toWellFormed()}…`
    : text;

export const quoted = text => `“${shortened(text)}”`;

export const quotedNames = columns =>
  columns.map(({ name }) => quoted(name)).join(', ');
