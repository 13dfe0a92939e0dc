import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { badField, notFound } from '../errors.js';

const createAjv = coerceTypes =>
  addFormats(
    new Ajv({ coerceTypes, useDefaults: true, removeAdditional: true }),
  );

/** A query is all text and is converted. A body is not: `true` must never become one paisa. */
export function createValidatorCompiler() {
  const exact = createAjv(false);
  const converting = createAjv('array');
  return ({ schema, httpPart }) =>
    (httpPart === 'body' ? exact : converting).compile(schema);
}

const COMPLAINTS = {
  required: () => 'is required',
  pattern: () => 'is not in the right form',
  enum: ({ allowedValues }) => `must be one of ${allowedValues.join(', ')}`,
};

export function explainValidation({
  validation: [problem],
  validationContext,
}) {
  if (validationContext === 'params') {
    return notFound('record');
  }
  const { instancePath, keyword, params, message } = problem;
  const path = [...instancePath.split('/'), params.missingProperty];
  const field = path.filter(Boolean).join('.') || validationContext;
  const complaint = COMPLAINTS[keyword]?.(params) ?? message;
  return badField(field, 'badRequest', `${field} ${complaint}.`);
}
