import { readFileSync } from 'node:fs';
// Babel would inline `process.env.NAME`, and its cache would keep an earlier run's value.
import { env } from 'node:process';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

// The tests of the API client and the kit need routes that mean nothing.
const MADE_UP = ['/thing', '/things', '/slow', '/private'];

const paths = JSON.parse(readFileSync(env.API_PATHS_FILE));
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

function operationAt(method, path) {
  const fits = pattern =>
    new RegExp(`^${pattern.replace(/\{.*?\}/g, '[^/]+')}$`).test(path);
  return [path, ...Object.keys(paths).filter(fits)]
    .map(pattern => paths[pattern]?.[method])
    .find(Boolean);
}

const PLAINEST = {
  'date-time': '2027-01-01T00:00:00.000Z',
  date: '2027-01-01',
  string: '',
  integer: 0,
  number: 0,
  boolean: false,
  array: [],
  object: {},
};

const plainestOf = schema =>
  schema.nullable
    ? null
    : (schema.enum?.[0] ??
      schema.minimum ??
      PLAINEST[schema.format ?? schema.type]);

/** `value` with every field that the server always sends. Those that it lacked get their plainest values. */
function completed(schema, value = plainestOf(schema)) {
  const { items, properties, required = [] } = schema;
  if (items && Array.isArray(value)) {
    return value.map(item => completed(items, item));
  }
  if (!properties || value?.constructor !== Object) {
    return value;
  }
  const fields = Object.keys(properties)
    .filter(name => name in value || required.includes(name))
    .map(name => [name, completed(properties[name], value[name])]);
  return { ...value, ...Object.fromEntries(fields) };
}

/**
 * Makes a whole `reply` of the fields that a test cares about, and checks it against the route's
 * schema. `mismatches` are the ways in which the real server could not have given it.
 */
export function asServerWouldReply(method, url, fields) {
  const [path] = url.split('?');
  const operation = operationAt(method, path);
  const schema =
    operation?.responses[200]?.content?.['application/json'].schema;
  if (!schema) {
    const mismatch = `${method} ${path} is no route with a reply schema`;
    return {
      reply: fields,
      mismatches: MADE_UP.includes(path) ? [] : [mismatch],
    };
  }
  const reply = completed(schema, JSON.parse(JSON.stringify(fields)));
  ajv.validate(schema, reply);
  const mismatches = (ajv.errors ?? []).map(
    ({ instancePath, message, params }) =>
      `${method} ${path}: reply${instancePath} ${message} ${JSON.stringify(params)}`,
  );
  return { reply, mismatches };
}
