import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { staffClient } from '../../../harness/staff.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

test('a reported review is hidden from all but its author, shown again, and goes with its author', async () => {
  const {
    shopper: author,
    lines,
    advance,
  } = await sell(potli, [{ title: 'Kettle', priceP: 60_000 }]);
  await advance('delivered');
  const path = `/products/${lines[0].productId}/ratings`;
  const { id } = await author.post(path, { stars: 1, text: 'Call 98765' });
  const [reader, other] = [await potli.shopper(), await potli.shopper()];
  const admin = await staffClient(potli, 'admin');
  const report = shopper =>
    shopper.post(`/ratings/${id}/reports`, { reason: 'spam' });
  const queue = async () => (await admin.get('/reviews')).items;

  await Promise.all([report(reader), report(reader)]);
  const [{ title, reports }] = await queue();
  assert.deepEqual(
    [title, reports],
    ['Kettle', [{ reason: 'spam', count: 1 }]],
  );
  assert.equal((await reader.get(path)).items.length, 1);

  await Promise.all([1, 2].map(() => admin.post(`/reviews/${id}/hide`)));
  assert.deepEqual((await reader.get(path)).items, []);
  assert.equal((await author.get(path)).mine.isHidden, true);

  await admin.post(`/reviews/${id}/keep`);
  assert.equal((await reader.get(path)).items.length, 1);
  await report(reader);
  assert.deepEqual(await queue(), []);
  await report(other);
  assert.equal((await queue()).length, 1);
  const log = (await admin.get('/actions')).items.filter(
    entry => entry.subjectId === id,
  );
  assert.deepEqual(
    log.map(({ action }) => action),
    ['review.kept', 'review.hidden'],
  );

  await author.delete('/me');
  assert.deepEqual(await queue(), []);
});
