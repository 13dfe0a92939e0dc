import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { formatRupees } from '../../../rules/index.js';
import { badField, notFound } from '../errors.js';
import { compiledOnFirstUse } from './firstUse.js';

const createAjv = coerceTypes =>
  addFormats(
    new Ajv({ coerceTypes, useDefaults: true, removeAdditional: true }),
  );

/** A query is all text and is converted. A body is not: `true` must never become one paisa. */
export function createValidatorCompiler() {
  const exact = createAjv(false);
  const converting = createAjv('array');
  return ({ schema, httpPart }) => {
    const ajv = httpPart === 'body' ? exact : converting;
    return compiledOnFirstUse(() => {
      const validate = ajv.compile(schema);
      return data => validate(data) || { error: validate.errors };
    });
  };
}

const TYPES = {
  string: 'text',
  integer: 'a whole number',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

const IN_PAISE = /(?<=[a-z])P$/;

/** Each takes Ajv's `params`, and the limit among them as a reader would write it. */
const COMPLAINTS = {
  required: () => 'is required',
  type: ({ type }) => `must be ${TYPES[[type].flat()[0]]}`,
  enum: ({ allowedValues }) => `must be one of ${allowedValues.join(', ')}`,
  minLength: ({ limit }) =>
    limit > 1 ? `needs at least ${limit} characters` : 'cannot be empty',
  maxLength: (_, limit) => `can have at most ${limit} characters`,
  minItems: ({ limit }) =>
    limit > 1 ? `needs at least ${limit} entries` : 'cannot be empty',
  maxItems: (_, limit) => `can have at most ${limit} entries`,
  uniqueItems: () => 'cannot have the same entry twice',
  minimum: (_, limit) => `must be at least ${limit}`,
  maximum: (_, limit) => `can be at most ${limit}`,
};

function inWords(name, { keyword, params }) {
  const label = name
    .replace(IN_PAISE, '')
    .replace(/[A-Z]/g, capital => ` ${capital.toLowerCase()}`)
    .replace(/^./, first => first.toUpperCase());
  const limit =
    IN_PAISE.test(name) && Number.isInteger(params.limit)
      ? formatRupees(params.limit)
      : params.limit?.toLocaleString('en-IN');
  const complaint = COMPLAINTS[keyword]?.(params, limit);
  return `${label} ${complaint ?? 'is not in the right form'}.`;
}

/** `field` is for programs. The message is for people, so Ajv's own words never reach it. */
export function explainValidation({
  validation: [problem],
  validationContext,
}) {
  if (validationContext === 'params') {
    return notFound('record');
  }
  const path = [
    ...problem.instancePath.split('/'),
    problem.params.missingProperty,
  ].filter(Boolean);
  const name = path.findLast(part => /\D/.test(part)) ?? validationContext;
  return badField(
    path.join('.') || validationContext,
    'badRequest',
    inWords(name, problem),
  );
}
