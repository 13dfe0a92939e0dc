import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProducts } from '../../../harness/products.js';
import { search, titlesFound } from '../../../harness/search.js';
import { staffClient } from '../../../harness/staff.js';
import { DAY_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();
const admin = await staffClient(potli, 'admin');
await addProducts(potli, [
  { title: 'Steel lunch box' },
  { title: 'Casserole' },
]);

test('a synonym applies at once, within a longer query too, until it is removed', async () => {
  const { id } = await admin.post('/synonyms', {
    phrase: ' Zobo  Pots',
    meaning: 'lunch box, casserole',
  });
  assert.equal((await titlesFound(shopper, 'zobo pot')).length, 2);
  assert.deepEqual(await titlesFound(shopper, 'steel zobo pots'), [
    'Steel lunch box',
  ]);
  await admin.post('/synonyms', { phrase: 'zobo pots', meaning: 'casserole' });
  assert.deepEqual((await admin.get('/synonyms')).items, [
    { id, phrase: 'zobo pots', meaning: 'casserole' },
  ]);
  await admin.post(`/synonyms/${id}/remove`);
  assert.deepEqual(await titlesFound(shopper, 'zobo pot'), []);
});

test('a synonym that could do nothing is refused by field', async () => {
  for (const [field, phrase, meaning] of [
    ['phrase', '!!', 'box'],
    ['phrase', 'one two six ten more', 'box'],
    ['meaning', 'box', 'Boxes'],
  ]) {
    await assert.rejects(admin.post('/synonyms', { phrase, meaning }), {
      status: 400,
      field,
    });
  }
});

test('a search is counted once, whatever is filtered afterwards, and forgotten after 30 days', async () => {
  for (const q of ['Casserole', 'casserole ', 'casserole', 'tractor']) {
    await search(shopper, q);
    await search(shopper, { q, inStock: true });
  }
  const { commonest, unanswered } = await admin.get('/searches');
  assert.deepEqual(commonest[0], {
    query: 'casserole',
    searches: 3,
    unanswered: 0,
  });
  assert.deepEqual(
    unanswered.map(({ query }) => query),
    ['tractor', 'zobo pot'],
  );
  await potli.advance(31 * DAY_S);
  assert.deepEqual(await potli.ctx.db.many`select * from search_counts`, []);
});
