import { readFileSync } from 'node:fs';
// Babel would inline `process.env.NAME`, and its cache would keep an earlier run's value.
import { env } from 'node:process';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

// The tests of the API client and the kit need routes that mean nothing.
const MADE_UP = ['/thing', '/things', '/slow', '/private'];

const paths = JSON.parse(readFileSync(env.API_PATHS_FILE), (_, node) =>
  // A canned reply may leave out what its screen does not show, but may not invent a field.
  node?.type && node.properties
    ? { additionalProperties: false, ...node, required: [] }
    : node,
);
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

function operationAt(method, path) {
  const fits = pattern =>
    new RegExp(`^${pattern.replace(/\{.*?\}/g, '[^/]+')}$`).test(path);
  return [path, ...Object.keys(paths).filter(fits)]
    .map(pattern => paths[pattern]?.[method])
    .find(Boolean);
}

/** The ways in which the real server could not have given that reply. */
export function mismatchesOf(method, url, reply) {
  const [path] = url.split('?');
  const operation = operationAt(method, path);
  if (!operation) {
    return MADE_UP.includes(path) ? [] : [`No route is ${method} ${path}`];
  }
  const schema = operation.responses[200]?.content?.['application/json'].schema;
  return ajv.validate(schema ?? true, JSON.parse(JSON.stringify(reply)))
    ? []
    : ajv.errors.map(
        ({ instancePath, message, params }) =>
          `${method} ${path}: reply${instancePath} ${message} ${JSON.stringify(params)}`,
      );
}
