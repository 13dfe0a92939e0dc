import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cashbackFor, groceryTotal } from '../../rules/cashback.js';
import { rupees, sumOf } from '../../rules/money.js';
import {
  cashbackOwed,
  guaranteeLimit,
  guaranteeRefund,
  keptQty,
  returnRefund,
} from '../../rules/refunds.js';
import { whyNoReturn } from '../../rules/returns.js';

function deliveredOrder(goods, deliveryFeeP = 0) {
  const lines = goods.map((line, productId) => ({
    qty: 1,
    isGrocery: true,
    ...line,
    productId,
    returnedQty: 0,
  }));
  return {
    lines,
    deliveryFeeP,
    paidP: sumOf(lines, line => line.priceP * line.qty) + deliveryFeeP,
    refundedP: 0,
    cashbackCreditedP: cashbackFor(groceryTotal(lines)),
    cashbackTakenBackP: 0,
  };
}

function pay(order, { refundP, cashbackP }) {
  assert.ok(Number.isInteger(refundP) && refundP >= 0);
  order.refundedP += refundP;
  order.cashbackTakenBackP += cashbackP;
  assert.ok(order.refundedP + order.cashbackCreditedP <= order.paidP);
  assert.ok(order.cashbackTakenBackP <= order.cashbackCreditedP);
  return refundP;
}

function sendBack(order, productId, qty = 1) {
  const refund = returnRefund(order, [{ productId, qty }]);
  order.lines[productId].returnedQty += qty;
  return pay(order, refund);
}

test('cashback that one refund cannot cover comes off the next', () => {
  const order = deliveredOrder([
    { priceP: rupees(20) },
    { priceP: rupees(980) },
    { priceP: rupees(2000) },
  ]);
  assert.equal(sendBack(order, 0), 0);
  assert.equal(cashbackOwed(order), rupees(450 - 298 - 20));
  assert.deepEqual(guaranteeRefund(order, rupees(200)), {
    cashbackP: rupees(132),
    refundP: rupees(68),
  });
  assert.equal(sendBack(order, 1), rupees(980 - 132 - 98));
  assert.equal(sendBack(order, 2), rupees(1800));
});

test('the delivery fee comes back with the last unit', () => {
  const order = deliveredOrder([{ priceP: rupees(100), qty: 2 }], rupees(40));
  assert.deepEqual(
    [sendBack(order, 0), sendBack(order, 0)],
    [rupees(100), rupees(140)],
  );
});

const anyGoods = fc.array(
  fc.record({
    priceP: fc.integer({ min: 1, max: rupees(900) }),
    qty: fc.integer({ min: 1, max: 4 }),
    isGrocery: fc.boolean(),
  }),
  { minLength: 1, maxLength: 6 },
);

/** Returns everything in random parts, calling `afterEach(order, choose)` between them. */
const forAnyReturns = afterEach =>
  fc.assert(
    fc.property(
      anyGoods,
      fc.constantFrom(0, 4000, 9900),
      fc.gen(),
      (goods, feeP, gen) => {
        const choose = max => gen(fc.nat, { max });
        const order = deliveredOrder(goods, feeP);
        while (order.lines.some(keptQty)) {
          const kept = order.lines.filter(keptQty);
          const line = kept[choose(kept.length - 1)];
          sendBack(order, line.productId, 1 + choose(keptQty(line) - 1));
          afterEach(order, choose);
        }
        assert.equal(order.refundedP + order.cashbackCreditedP, order.paidP);
      },
    ),
    { seed: 6, numRuns: 500 },
  );

test('after any returns, the shopper has paid what the kept goods alone would have cost', () =>
  forAnyReturns(order => {
    const kept = order.lines.map(line => ({ ...line, qty: keptQty(line) }));
    const goodsP = sumOf(kept, line => line.priceP * line.qty);
    const feeP = goodsP > 0 ? order.deliveryFeeP : 0;
    assert.equal(
      order.paidP -
        order.refundedP -
        order.cashbackCreditedP +
        cashbackOwed(order),
      goodsP + feeP - cashbackFor(groceryTotal(kept)),
    );
  }));

test('no mix of returns and guarantee refunds gives back more than was paid', () =>
  forAnyReturns((order, choose) =>
    pay(order, guaranteeRefund(order, choose(guaranteeLimit(order)))),
  ));

test('returns close at midnight in India after day 10, counted from the first delivery', () => {
  const order = {
    ...deliveredOrder([{ priceP: 100 }]),
    returns: [],
    statusHistory: [
      { status: 'delivered', at: '2027-01-01T00:10:00+05:30' },
      { status: 'delivered', at: '2027-01-09T12:00:00+05:30' },
    ],
  };
  assert.equal(
    whyNoReturn(order, new Date('2027-01-11T23:59:59.999+05:30')),
    null,
  );
  assert.equal(
    whyNoReturn(order, new Date('2027-01-12T00:00:00+05:30')),
    'returnsClosed',
  );
});
