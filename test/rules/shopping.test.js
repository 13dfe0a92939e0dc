import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cartLine, cartTotals, linesIn, maxQtyOf } from '../../rules/cart.js';
import { cashbackFor, nextCashbackTier } from '../../rules/cashback.js';
import {
  DEFAULT_ZONE,
  deliveryDay,
  deliveryFee,
} from '../../rules/delivery.js';

const FAST_FEES_P = { oneDay: 9900, twoDay: 5900 };

test('standard delivery and slots are free from ₹499.00, and fast delivery never is', () => {
  const fees = subtotalP =>
    ['standard', 'slot', 'twoDay', 'oneDay'].map(type =>
      deliveryFee(type, { subtotalP }, FAST_FEES_P),
    );
  assert.deepEqual(fees(49_899), [4000, 4000, 5900, 9900]);
  assert.deepEqual(fees(49_900), [0, 0, 5900, 9900]);
  assert.deepEqual(fees(49_901), [0, 0, 5900, 9900]);
});

test('each cashback tier starts on its paisa, and rounds down', () => {
  for (const [groceryP, cashbackP] of [
    [99_999, 0],
    [100_000, 5000],
    [100_001, 5000],
    [199_999, 9999],
    [200_000, 20_000],
    [200_001, 20_000],
    [299_999, 29_999],
    [300_000, 45_000],
    [300_001, 45_000],
    [300_007, 45_001],
  ]) {
    assert.equal(cashbackFor(groceryP), cashbackP, `on ${groceryP}`);
  }
  assert.deepEqual(nextCashbackTier(99_999), { percent: 5, missingP: 1 });
  assert.deepEqual(nextCashbackTier(100_000), {
    percent: 10,
    missingP: 100_000,
  });
  assert.equal(nextCashbackTier(300_000), null);
});

test('delivery days turn at midnight in India, and groceries come the next day', () => {
  const beforeMidnight = '2027-01-07T18:29:59Z';
  assert.equal(deliveryDay('oneDay', {}, beforeMidnight), '2027-01-08');
  assert.equal(deliveryDay('oneDay', {}, '2027-01-07T18:30:00Z'), '2027-01-09');
  assert.equal(deliveryDay('twoDay', {}, beforeMidnight), '2027-01-09');
  assert.equal(deliveryDay('standard', {}, beforeMidnight), '2027-01-11');
  assert.equal(
    deliveryDay('standard', { allGrocery: true }, beforeMidnight),
    '2027-01-08',
  );
});

test('a zone counts only working days, from its cut-off hour', () => {
  const zone = {
    ...DEFAULT_ZONE,
    cutOffHour: 14,
    closedWeekdays: [0],
    holidays: ['2027-01-11'],
  };
  const nextDayFrom = friday =>
    deliveryDay('oneDay', {}, `2027-01-08T${friday}+05:30`, zone);
  assert.equal(nextDayFrom('13:59:59'), '2027-01-09');
  assert.equal(nextDayFrom('14:00:00'), '2027-01-12');
});

test('a line is limited by ten, the stock and its deal', () => {
  const deal = {
    id: 'deal',
    applies: true,
    leftForYou: 2,
    priceP: 60,
    regularPriceP: 100,
  };
  assert.equal(maxQtyOf({ stock: 11 }), 10);
  assert.equal(maxQtyOf({ stock: 9 }), 9);
  assert.equal(maxQtyOf({ stock: 9, deal }), 2);
  assert.equal(maxQtyOf({ stock: 9, deal: { ...deal, applies: false } }), 9);
  assert.equal(cartLine({ priceP: 60, deal }, 2).priceP, 60);
  assert.equal(cartLine({ priceP: 60, deal }, 3).priceP, 100);
});

const anyLine = fc
  .record({
    qty: fc.integer({ min: 1, max: 10 }),
    priceP: fc.oneof(
      ...[20_000, 200_000, 1e9].map(max => fc.integer({ min: 1, max })),
    ),
    offP: fc.nat(100_000),
    isGrocery: fc.boolean(),
    primeEligible: fc.boolean(),
  })
  .map(line => ({ ...line, mrpP: line.priceP + line.offP }));

test('the parts of any total add up', () => {
  const addsUp = (lines, isMember) => {
    const totals = cartTotals(lines, isMember);
    const units = lines.flatMap(line => Array(line.qty).fill(line));
    const exactly = (some, field) =>
      Number(some.reduce((sum, unit) => sum + BigInt(unit[field]), 0n));
    const [shop, grocery] = ['shop', 'grocery'].map(group =>
      cartTotals(linesIn(lines, group), isMember),
    );
    const isFree =
      totals.subtotalP >= 49_900 ||
      (isMember && !units.some(unit => !unit.primeEligible));

    assert.equal(totals.itemCount, units.length);
    assert.equal(totals.subtotalP, exactly(units, 'priceP'));
    assert.equal(totals.savingsP, exactly(units, 'offP'));
    assert.equal(totals.deliveryFeeP, isFree ? 0 : 4000);
    assert.equal(
      totals.mrpP - totals.savingsP + totals.deliveryFeeP,
      totals.totalP,
    );
    assert.equal(
      totals.missingForFreeDeliveryP,
      isFree ? 0 : 49_900 - totals.subtotalP,
    );
    assert.equal(shop.subtotalP + grocery.subtotalP, totals.subtotalP);
    assert.deepEqual(
      [shop.cashbackP, grocery.cashbackP],
      [0, totals.cashbackP],
    );
    assert.ok(Number.isInteger(totals.cashbackP));
    assert.ok(totals.cashbackP * 100 <= grocery.subtotalP * 15);
  };
  fc.assert(
    fc.property(
      fc.array(anyLine, { minLength: 1, maxLength: 6 }),
      fc.boolean(),
      addsUp,
    ),
    { seed: 499, numRuns: 1000 },
  );
});
