import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import pg from 'pg';
import { eventually } from '../../harness/eventually.js';
import { runCommand } from '../../harness/potli.js';
import { addProducts } from '../../harness/products.js';
import { everyPage, search, titlesFound } from '../../harness/search.js';
import { saveSynonym } from '../../server/domains/discovery/index.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests({ settings: { LOG_LEVEL: 'silent' } });
const shopper = await potli.shopper();

async function connectElsewhere(t) {
  const client = new pg.Client(potli.env.DATABASE_URL);
  await client.connect();
  t.after(() => client.end());
  return client;
}

const RENAME = 'update products set title = $2 where id = $1';

test('a running server finds what another process imports', async () => {
  assert.deepEqual(await titlesFound(shopper, 'तबला'), []);
  const file = join(potli.env.DATA_DIR, 'music.csv');
  writeFileSync(file, 'title,price,stock\nTabla,4999,3\n');
  assert.equal((await runCommand(potli.env, 'catalogue:import', file)).code, 0);
  assert.deepEqual(await titlesFound(shopper, 'तबला'), ['Tabla']);
});

test('a change that began before another, and commits after it, is not missed', async t => {
  const [slow] = await addProducts(potli, [{ title: 'Clay pot' }]);
  const elsewhere = await connectElsewhere(t);
  await elsewhere.query('begin');
  await elsewhere.query(RENAME, [slow.id, 'Clay lantern']);
  await addProducts(potli, [{ title: 'Brass lantern' }]);
  assert.deepEqual(await titlesFound(shopper, 'lantern'), ['Brass lantern']);
  await elsewhere.query('commit');
  assert.equal((await search(shopper, 'lantern')).total, 2);
});

test('a change made while the connections were lost is found afterwards', async t => {
  const [flute] = await addProducts(potli, [{ title: 'Bamboo flute' }]);
  const elsewhere = await connectElsewhere(t);
  await elsewhere.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await elsewhere.query(RENAME, [flute.id, 'Bamboo whistle']);
  await eventually(async () =>
    assert.deepEqual(await titlesFound(shopper, 'whistle'), ['Bamboo whistle']),
  );
});

test('two processes give the same pages, whatever each has been through, and share synonyms', async () => {
  const rugs = style =>
    Array.from({ length: 45 }, (_, at) => ({
      sku: `RUG-${at}`,
      title: `${style(at)} rug`,
    }));
  await addProducts(
    potli,
    rugs(() => 'Jute'),
  );
  await addProducts(
    potli,
    rugs(at => (at % 3 ? 'Jute' : 'Coir')),
  );
  const atOther = shopper.at((await potli.addServer()).url);
  for (const sort of ['relevance', 'priceAsc']) {
    const [here, there] = await Promise.all(
      [shopper, atOther].map(who => everyPage(who, { q: 'rug', sort })),
    );
    assert.equal(here.length, 45);
    assert.deepEqual(there, here);
  }
  await saveSynonym(potli.ctx, { phrase: 'zilqo', meaning: 'rug' });
  await eventually(async () =>
    assert.equal((await search(atOther, 'zilqo')).total, 45),
  );
});
