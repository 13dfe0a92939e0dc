import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { allModules, commonSettings } from '../../server/context.js';
import { collectNamed } from '../../server/platform/modules.js';
import { productionSettings } from '../../server/serve.js';

const DOCS = new URL('../../docs/', import.meta.url);
const read = page => readFileSync(new URL(page, DOCS), 'utf8');
const specs = { ...commonSettings, ...productionSettings };

test('the manual names every setting and gauge', () => {
  const manual = readdirSync(DOCS)
    .filter(file => file.endsWith('.md'))
    .map(read)
    .join();
  const gauges = Object.keys(collectNamed(allModules, 'gauges')).map(
    name => `potli_${name}`,
  );
  assert.deepEqual(
    [...Object.keys(specs), ...gauges].filter(
      name => !manual.includes(`\`${name}\``),
    ),
    [],
  );
});

test('the operator’s table gives the real defaults', () => {
  const listIn = cell => cell.replaceAll('`', '').split(', ');
  const defaultOf = name =>
    'default' in specs[name]
      ? String(specs[name].default ?? 'none')
      : 'required';
  const rows = [
    ...read('operating.md').matchAll(/^\| (`[A-Z].*?) \| (.*?) \|/gm),
  ];
  assert.notEqual(rows.length, 0);
  for (const [, names, defaults] of rows) {
    assert.deepEqual(
      listIn(defaults.toLowerCase()),
      [...new Set(listIn(names).map(defaultOf))],
      names,
    );
  }
});
