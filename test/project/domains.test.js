import assert from 'node:assert/strict';
import { sep } from 'node:path';
import { test } from 'node:test';
import { DOMAINS } from '../../server/app.js';
import { allModules } from '../../server/context.js';
import { sourcesIn, textsOf, textsPassedTo } from './support/sources.js';

const ORDER = Object.keys(DOMAINS);

const relations = new Map(
  allModules.flatMap(({ domain, tables = [], views = [] }) => [
    ...tables.map(name => [name, { domain, isPublished: false }]),
    ...views.map(name => [name, { domain, isPublished: true }]),
  ]),
);

const RELATION_LIST =
  /(?:\b(?:from|join|update|into|table|using|truncate|analyze)\s+|::)(\w+(?:(?:\s+(?:as\s+)?\w+)?,\s*\w+)*)/gi;

const namesInSql = text =>
  [...text.matchAll(RELATION_LIST)].flatMap(([, list]) =>
    list.split(',').map(item => item.trim().split(/\s/)[0]),
  );

const namesIn = nodes => [
  ...nodes
    .filter(node => node.type === 'TaggedTemplateExpression')
    .flatMap(node => textsOf(node.quasi))
    .concat(textsPassedTo(nodes, 'raw'))
    .flatMap(namesInSql),
  ...textsPassedTo(nodes, 'table'),
];

function mayName(domain, name) {
  const owner = relations.get(name);
  return (
    !owner ||
    owner.domain === domain ||
    (owner.isPublished && ORDER.indexOf(owner.domain) < ORDER.indexOf(domain))
  );
}

function domainOf(path) {
  const [, room, domain] = path.split(sep);
  return room === 'domains' ? domain : room;
}

test('another domain’s table is refused, as is a view from below', () => {
  const names = namesInSql(`
    update ledger_accounts set x = (select 1 from payments p, orders o
      join user_profiles u on true join order_summaries s on true)
    from jsonb_populate_record(null::products, *)`);
  assert.deepEqual(
    names.filter(name => !mayName('money', name)),
    ['orders', 'order_summaries', 'products'],
  );
});

test('SQL names only its own domain’s tables, and views published above it', () => {
  const trespasses = sourcesIn('server').flatMap(({ path, nodes }) =>
    namesIn(nodes)
      .filter(name => !mayName(domainOf(path), name))
      .map(name => `${path}: ${name}`),
  );
  assert.deepEqual([...new Set(trespasses)], []);
});

test('a module erases only its own domain’s tables', () => {
  for (const { domain, deletion } of allModules) {
    const foreign = (deletion?.erases ?? []).filter(
      name => relations.get(name)?.domain !== domain,
    );
    assert.deepEqual(foreign, []);
  }
});
