import { randomUUID } from 'node:crypto';
import { jsonClient, sendJson } from '../../../dev/support/http.js';
import { id } from '../../../server/platform/schemas.js';

const DEMO_ONLY = /^\/(stand-ins|demo-)/;

export const isId = schema => schema.pattern === id.pattern;

const partOf = (parameters, place) => {
  const here = parameters.filter(parameter => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(
      here.map(({ name, schema }) => [name, schema]),
    ),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
};

/** The server's own operations. A request for one is `{path, query, body}`, as its `schema` says. */
export async function listOperations(potli) {
  const { paths } = await potli.api.get('/docs/json');
  return Object.keys(paths)
    .filter(route => !DEMO_ONLY.test(route))
    .flatMap(route =>
      Object.entries(paths[route]).map(
        ([
          verb,
          { parameters = [], requestBody, responses, 'x-access': access },
        ]) => {
          const method = verb.toUpperCase();
          const body = requestBody?.content['application/json'].schema;
          const properties = {
            path: partOf(parameters, 'path'),
            query: partOf(parameters, 'query'),
            ...(body && { body }),
          };
          const schema = {
            type: 'object',
            properties,
            required: Object.keys(properties),
          };
          const reply = responses[200]?.content?.['application/json']?.schema;
          return {
            name: `${method} ${route}`,
            method,
            route,
            access,
            schema,
            reply,
          };
        },
      ),
    );
}

const PLAIN_TEXTS = { date: '2040-01-01', 'date-time': '2040-01-01T00:00:00Z' };

const PLAIN = {
  object: ({ properties, required = [] }) =>
    Object.fromEntries(
      required.map(name => [name, plainValue(properties[name])]),
    ),
  array: ({ items }) => [plainValue(items)],
  integer: ({ minimum }) => Math.max(minimum, 1),
  number: ({ minimum }) => Math.max(minimum, 1),
  boolean: () => true,
  string: schema =>
    isId(schema) ? randomUUID() : (PLAIN_TEXTS[schema.format] ?? 'plain'),
};

const plainValue = schema => schema.enum?.[0] ?? PLAIN[schema.type](schema);

/** Every place in a request that takes a value, as `{keys, schema}`. */
export function fieldsOf(schema, keys = []) {
  const inner = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    ...(keys.length > 1 || keys[0] === 'body' ? [{ keys, schema }] : []),
    ...Object.entries(inner).flatMap(([key, part]) =>
      fieldsOf(part, [...keys, key]),
    ),
  ];
}

/** A copy of `whole` with `value` at `keys`. What leads there is made up if it is absent. */
export function withValue(schema, whole, [key, ...rest], value) {
  if (key === undefined) {
    return value;
  }
  const copy = structuredClone(whole ?? plainValue(schema));
  copy[key] = withValue(
    schema.items ?? schema.properties[key],
    copy[key],
    rest,
    value,
  );
  return copy;
}

/** `[kind, parameter]` for each parameter of a route: `['orders', 'id']` for /orders/{id}. */
export const kindsIn = route =>
  [...route.matchAll(/([^/]+)(?=\/\{(\w+)\})/g)].map(match => match.slice(1));

const matcherOf = ({ route }) =>
  new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);

/** The operation that a recorded call reached. As in the router, a fixed word wins over a parameter. */
export const operationOf = (operations, { method, url }) =>
  operations
    .filter(
      each => each.method === method && matcherOf(each).test(url.pathname),
    )
    .sort((a, b) => kindsIn(a.route).length - kindsIn(b.route).length)[0];

/** Requests that get as far as can be: those really made, or else a made-up one about real records. */
export function samplesFor(operation, calls, ids) {
  const real = calls.flatMap(({ method, url, body }) => {
    const match =
      method === operation.method && matcherOf(operation).exec(url.pathname);
    return match
      ? [
          {
            path: { ...match.groups },
            query: Object.fromEntries(url.searchParams),
            body,
          },
        ]
      : [];
  });
  const madeUp = plainValue(operation.schema);
  for (const [kind, parameter] of kindsIn(operation.route)) {
    madeUp.path[parameter] = ids[kind] ?? madeUp.path[parameter];
  }
  const oneOfEachPurpose = new Map(
    real.map(request => [request.body?.purpose, request]),
  );
  return real.length > 0 ? [...oneOfEachPurpose.values()] : [madeUp];
}

/** The same shopper or member of staff, with each request and its `reply` noted in `calls`. */
export function recording(caller, calls) {
  const root = caller.role ? '/staff' : '';
  const client = jsonClient(async (method, path, body) => {
    const reply = await caller.send(method, path, body);
    const url = new URL(root + path, 'http://localhost');
    calls.push({ method, url, body, reply });
    return reply;
  });
  const pay = request =>
    client.post('/payments', { clientRequestId: randomUUID(), ...request });
  return Object.assign(Object.create(caller), client, { pay });
}

export function sendAs(
  token,
  apiUrl,
  { method, route },
  { path, query, body },
) {
  const filled = route.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(path[name]).toWellFormed()),
  );
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return sendJson(
    method,
    // A refused request often costs its connection, and each new one would look up the name.
    `${apiUrl.replace('localhost', '127.0.0.1')}${filled}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
