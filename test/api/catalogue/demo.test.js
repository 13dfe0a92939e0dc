import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { rupees } from '../../../rules/money.js';
import { DAY_S } from '../../../rules/time.js';
import { listDeals } from '../../../server/domains/catalogue/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({ sampleData: true });
const { ctx } = potli;

test('the demo has over 2,000 products, from ₹10 to above ₹60,000', async () => {
  const demo = await ctx.db.one`
    select count(distinct group_id) as items, min(price_p) as least_p, max(price_p) as most_p,
      count(*) filter (where is_grocery and price_p * 100 < mrp_p * 65) as past_grocery_cap,
      count(*) filter (where hsn is null or gst_rate_bp is null or declarations = '{}') as undeclared,
      bool_and(attributes ->> 'Display' is not null) filter (where subcategory = 'Smartphones') as has_specifications
    from products`;
  assert.ok(demo.items >= 2000, `only ${demo.items} products`);
  assert.equal(demo.leastP, rupees(10));
  assert.ok(demo.mostP > rupees(60_000));
  assert.deepEqual(
    [demo.pastGroceryCap, demo.undeclared, demo.hasSpecifications],
    [0, 0, true],
  );
});

test('every demo category has a Hindi name', async () =>
  assert.deepEqual(
    await ctx.db
      .many`select category, subcategory from category_listings where hindi_name is null`,
    [],
  ));

test('every kind of demo product has a picture at the width asked for', async () => {
  const kinds = await ctx.db.many`
    select min(images[1]) as image from products group by split_part(images[1], '/', 3)`;
  await Promise.all(
    kinds.map(async ({ image }) => {
      const response = await fetch(`${potli.urls.api}${image}?w=60`);
      const { format, width } = await sharp(
        await response.arrayBuffer(),
      ).metadata();
      assert.deepEqual([format, width], ['png', 60], image);
    }),
  );
});

test('deals are running and coming up, however old the demo is', async () => {
  for (const ageS of [0, 400 * DAY_S]) {
    await potli.advance(ageS);
    const deals = (await listDeals(ctx, {})).map(({ deal }) => deal);
    assert.ok(deals.some(deal => deal.applies));
    assert.ok(deals.some(deal => new Date(deal.startsAt) > ctx.clock.now()));
  }
});
