import { MAX, NIL } from 'uuid';
import { isId } from './operations.js';

const NEVER = {
  string: ['a\u0000b', 'x'.repeat(40_000)],
  integer: [1e30, -1e30, 1.5, 'many'],
  number: [1e30, -1e30, 'many'],
  boolean: ['perhaps'],
};

// An address holds only text, so these can be sent only in a body.
const NEVER_IN_A_BODY = {
  string: [7, { a: 1 }, '\ud800'],
  integer: [true, '1', ''],
  number: [true, '1', ''],
  boolean: [1],
  array: ['x', Array(1001).fill(null)],
  object: ['x', []],
};

/** Values that no field of this type may take, whatever its schema says. */
export const wrongValues = ({ keys: [part], schema: { type, format } }) => [
  ...(NEVER[type] ?? []),
  ...(part === 'body' ? NEVER_IN_A_BODY[type] : []),
  ...(format ? ['2040-02-30', '2040-02-30T00:00:00Z'] : []),
];

const AWKWARD_TIMES = {
  date: ['0000-01-01', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2040-12-31T23:59:60Z',
  ],
};

const awkwardTexts = ({ maxLength = 100 }) => [
  '',
  ' ',
  'constructor',
  `'"\\%_:*&|!(<😀`,
  '9'.repeat(maxLength),
  // Too varied for PostgreSQL to compress into an index entry.
  Array.from({ length: maxLength }, (_, place) =>
    String.fromCharCode(0x4e00 + ((place * 7919) % 20_000)),
  ).join(''),
];

/** Values at the edge of what a field allows. They may be taken or refused. */
export function awkwardValues({ schema }) {
  const { type, format, minimum, maximum } = schema;
  if (schema.enum || isId(schema)) {
    return [...(schema.enum ?? [NIL, MAX]), '', null];
  }
  const byType = {
    string: AWKWARD_TIMES[format] ?? awkwardTexts(schema),
    array: [[]],
    object: [{}],
    boolean: [true, false],
  };
  return [...(byType[type] ?? [minimum, maximum]), null];
}
