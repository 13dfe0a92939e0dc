import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../../harness/potli.js';
import { addProducts } from '../../harness/products.js';
import { titlesFound } from '../../harness/search.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();

test('a running server learns the words that another process imports', async () => {
  assert.deepEqual(await titlesFound(shopper, 'तबला'), []);
  const file = join(potli.env.DATA_DIR, 'music.csv');
  writeFileSync(file, 'title,price,stock\nTabla,4999,3\n');
  assert.equal((await runCommand(potli.env, 'catalogue:import', file)).code, 0);
  assert.deepEqual(await titlesFound(shopper, 'तबला'), ['Tabla']);
});

test('word counts agree with the index after changes made at once', async () => {
  const titles = ['Red clay pot', 'Clay red lamp', 'Lamp and pot'];
  await Promise.all(
    Array.from({ length: 12 }, (_, at) =>
      addProducts(potli, [{ sku: `CLAY-${at % 4}`, title: titles[at % 3] }]),
    ),
  );
  const { db } = potli.ctx;
  assert.deepEqual(
    await db.many`select term, products from search_words where products <> 0 order by term`,
    await db.many`
      select (word || case when word like '#%' then ' ' || shelf else '' end) collate "C" as term,
        count(*) as products
      from search_entries, unnest(tsvector_to_array(terms)) as word
      where word not like '#%' or word like '#is:%' group by 1 order by 1`,
  );
});
