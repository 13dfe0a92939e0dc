import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cartLine, cartTotals } from '../../rules/cart.js';
import { sumOf } from '../../rules/money.js';

const anyAmount = fc.oneof(
  ...[200, 60_000, 1e7].map(max => fc.integer({ min: 1, max })),
);

const anyLine = fc
  .record({
    priceP: anyAmount,
    markUpPercent: fc.nat(53),
    isGrocery: fc.boolean(),
    brand: fc.constantFrom('Gharana', 'Sootkar'),
    qty: fc.integer({ min: 1, max: 10 }),
  })
  .map(({ qty, markUpPercent, ...product }) => {
    const mrpP = Math.floor((product.priceP * (100 + markUpPercent)) / 100);
    return cartLine({ ...product, mrpP }, qty);
  });

const anyCoupon = fc
  .tuple(
    fc.oneof(
      fc.record({
        kind: fc.constant('percent'),
        percent: fc.integer({ min: 1, max: 100 }),
        maxOffP: fc.option(anyAmount),
      }),
      fc.record({ kind: fc.constant('amount'), amountP: anyAmount }),
      fc.constant({ kind: 'freeDelivery' }),
    ),
    fc.record({
      minimumP: fc.constantFrom(0, 50_000),
      brands: fc.subarray(['Sootkar']),
    }),
  )
  .map(([value, terms]) => ({ ...value, ...terms, categories: [] }));

test('no coupon gives more than its terms, the grocery cap and the last rupee allow', () => {
  function staysWithin(lines, coupon) {
    const plain = cartTotals(lines, false);
    const totals = cartTotals(lines, false, { coupon });
    const bears = ({ product }) =>
      coupon.brands.every(brand => brand === product.brand);
    const goodsP = sumOf(lines.filter(bears), line => line.priceP * line.qty);

    assert.equal(plain.totalP - totals.totalP, totals.coupon.savesP);
    assert.equal(totals.coupon.savesP === 0, Boolean(totals.coupon.refusal));
    assert.ok(goodsP >= coupon.minimumP || totals.coupon.refusal);
    assert.ok(totals.couponP <= (coupon.amountP ?? coupon.maxOffP ?? goodsP));
    assert.ok(totals.couponP * 100 <= goodsP * (coupon.percent ?? 100));
    assert.ok(totals.totalP >= 100);
    for (const line of totals.lines) {
      const paidP = line.priceP * line.qty - line.couponP;
      assert.ok(Number.isInteger(paidP) && paidP >= 0);
      assert.ok(bears(line) || line.couponP === 0);
      assert.ok(!line.isGrocery || paidP * 100 >= line.mrpP * line.qty * 65);
    }
  }
  fc.assert(
    fc.property(
      fc.array(anyLine, { minLength: 1, maxLength: 4 }),
      anyCoupon,
      staysWithin,
    ),
    { seed: 150, numRuns: 3000 },
  );
});

test('free delivery does not take an order below one rupee', () => {
  const coupon = {
    kind: 'freeDelivery',
    minimumP: 0,
    categories: [],
    brands: [],
  };
  const toffee = cartLine({ priceP: 50, mrpP: 50 }, 1);
  assert.equal(cartTotals([toffee], false, { coupon }).totalP, 100);
});
