/** The pieces of request and reply schemas. They are plain JSON Schema. */

export const MAX_AMOUNT_P = 100_000_000_000;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const STORABLE = '^[^\\u0000\\p{Surrogate}]*$';

export const text = (maxLength, minLength = 1) => ({
  type: 'string',
  minLength,
  maxLength,
  pattern: STORABLE,
});

export const integer = (minimum, maximum) => ({
  type: 'integer',
  minimum,
  maximum,
});

export const string = { type: 'string' };
export const count = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const time = { type: 'string', format: 'date-time' };
export const day = { type: 'string', format: 'date' };
export const id = {
  type: 'string',
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
};
export const paise = integer(1, MAX_AMOUNT_P);
export const clientRequestId = text(100);

export const enumOf = values => ({ type: 'string', enum: values });

export const nullable = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const array = (items, maxItems) => ({
  type: 'array',
  items,
  ...(maxItems && { maxItems }),
});

/** Fields that are not named are dropped, from requests and replies alike. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const listOf = (item, optional) =>
  object({ items: array(item) }, optional);

/** Why something cannot be done, with the `values` that its wording needs, or null when it can. */
export const refusal = values =>
  nullable(object({ code: string, message: string }, values));

export const idParams = object({ id });
