import { Refusal } from '../../rules/index.js';

/** Reaches the caller as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, details });
  }
}

/** A problem that whoever ran the command can mend. It is printed without a stack. */
export class OperatorError extends Error {}

export const badField = (field, code, message) =>
  new ApiError(400, code, message, { field });

export const notFound = thing =>
  new ApiError(404, 'notFound', `We could not find that ${thing}.`);

export const conflict = (code, message, details) =>
  new ApiError(409, code, message, details);

export const tooManyRequests = waitMs =>
  new ApiError(
    429,
    'tooManyRequests',
    `Too many tries. Try again in ${Math.ceil(waitMs / 60_000)} min.`,
    { retryAfterS: Math.ceil(waitMs / 1000) },
  );

export function found(record, thing) {
  if (!record) {
    throw notFound(thing);
  }
  return record;
}

/** Runs a parser from rules/ on `input[field]`, so that a refusal names the field. */
export function parseField(input, field, parse) {
  try {
    return parse(input[field]);
  } catch (error) {
    throw error instanceof Refusal
      ? badField(field, error.code, error.message)
      : error;
  }
}
