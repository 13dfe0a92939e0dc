import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { addProducts } from '../../../harness/products.js';
import { staffClient } from '../../../harness/staff.js';
import { addSeconds } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const admin = await staffClient(potli, 'admin');
const shopper = await potli.shopper();

const place = { category: 'Fashion', subcategory: 'Sarees' };
await addProducts(potli, [
  { title: 'Silk saree', images: ['/saree.png'], ...place },
]);

const save = (banner, id = randomUUID()) =>
  admin.post(`/banners/${id}`, { front: 'home', title: 'Pongal', ...banner });
const shown = async (front = 'home') =>
  (await shopper.get(`/${front}`)).banners;

test('a banner shows on its own page between its two times, with its first product’s picture', async () => {
  const [startsAt, endsAt] = [60, 180].map(inS =>
    addSeconds(potli.ctx.clock.now(), inS),
  );
  const banner = await save({ q: 'saree', startsAt, endsAt });
  await save({ q: 'saree', startsAt, endsAt }, banner.id);
  assert.equal(banner.picture, '/saree.png');
  assert.deepEqual(await shown(), []);
  await potli.advance(60);
  assert.deepEqual(await shown(), [banner]);
  assert.deepEqual(await shown('grocery'), []);
  await potli.advance(120);
  assert.deepEqual(await shown(), []);
});

test('a banner that leads nowhere or has impossible times is refused', async () => {
  for (const banner of [
    { q: 'tractor' },
    { brand: 'Nobody' },
    { q: 'saree', front: 'grocery' },
  ]) {
    await assert.rejects(save(banner), { code: 'leadsNowhere' });
  }
  for (const startsAt of [
    '2040-12-31T23:59:60Z',
    '9999-12-31T23:59:59-23:59',
    '0000-01-01T00:00:00Z',
  ]) {
    await assert.rejects(save({ startsAt }), { code: 'badRequest' });
  }
  await assert.rejects(save({ endsAt: new Date(0) }), { code: 'badRequest' });
});

test('a banner keeps its uploaded picture through an edit, follows its category, and can be removed', async () => {
  const { id } = await save(place);
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  await admin.upload(
    `/banners/${id}/picture`,
    await sharp({ create }).png().toBuffer(),
  );
  await save({ ...place, hindiTitle: 'पोंगल' }, id);
  const [fashion] = (await admin.get('/categories')).items;
  await admin.post(`/categories/${fashion.id}/move`, {
    category: 'Clothes',
    subcategory: '',
  });
  const [{ picture, hindiTitle, category, subcategory }] = await shown();
  assert.match(picture, /^\/pictures\//);
  assert.deepEqual(
    [hindiTitle, category, subcategory],
    ['पोंगल', 'Clothes', 'Sarees'],
  );
  await admin.post(`/banners/${id}/remove`, {});
  assert.deepEqual(await shown(), []);
});
