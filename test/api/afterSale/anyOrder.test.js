import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sell } from '../../../harness/afterSale.js';
import { addCoupon } from '../../../harness/coupons.js';
import { unitsIn } from '../../../rules/cart.js';
import { cashbackFor } from '../../../rules/cashback.js';
import { totalOf } from '../../../rules/gst.js';
import { rupees, sumOf } from '../../../rules/money.js';
import { unclaimedLines } from '../../../rules/returns.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const anyPicks = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 3 });

const anyOrder = fc.record({
  goods: fc.array(
    fc.record({
      priceP: fc.integer({ min: rupees(1), max: rupees(3000) }),
      qty: fc.integer({ min: 1, max: 4 }),
      isGrocery: fc.boolean(),
      hsn: fc.constantFrom('8518', '6204'),
      gstRateBp: fc.constantFrom(0, 500, 1800, 4000),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  coupon: fc.oneof(
    fc.constant(null),
    fc.record({ percent: fc.integer({ min: 1, max: 60 }) }),
    fc.record({ amountP: fc.integer({ min: 101, max: rupees(900) }) }),
  ),
  payMethod: fc.constantFrom('upi', 'cod'),
  deliveryType: fc.constantFrom('standard', 'oneDay'),
  buyerGstin: fc.constantFrom(undefined, '27ZZZCY0000Y1Z4'),
  cancellations: anyPicks,
  returns: anyPicks,
});

/** Some units of one line, or null where they would be all that is left. */
function picked(order, [place, count]) {
  const lines = unclaimedLines(order);
  const { productId, qty: most } = lines[place % lines.length];
  const qty = 1 + (count % most);
  return qty < unitsIn(lines) ? [{ productId, qty }] : null;
}

async function live({ goods, coupon, cancellations, returns, ...how }) {
  const { code } = coupon ? await addCoupon(potli, coupon) : {};
  const sale = await sell(potli, goods, { ...how, coupon: code });
  const invoicedLines = async kind =>
    (await sale.invoices())
      .filter(each => each.kind === kind)
      .flatMap(each => each.lines);

  for (const pick of cancellations) {
    const lines = picked(await sale.read(), pick);
    await (lines && sale.cancelByStaff({ lines }));
  }
  const delivered = await sale.advance('delivered');
  const invoiced = await invoicedLines('invoice');
  const paidP =
    how.payMethod === 'cod' ? delivered.paidP : await sale.spentAtBankP();
  assert.equal(totalOf(invoiced).amountP, paidP);
  const isGrocery = ({ sku }) =>
    sale.order.lines.find(line => line.sku === sku).isGrocery;
  assert.equal(
    await sale.shopper.walletP(),
    cashbackFor(
      sumOf(invoiced.filter(isGrocery), line => line.amountP - line.deliveryP),
    ),
  );

  for (const pick of [...returns, null]) {
    const order = await sale.read();
    if (order.canReturn) {
      await sale.sendBack({
        lines: (pick && picked(order, pick)) ?? undefined,
      });
      await sale.advance('refunded');
    }
  }
  assert.deepEqual(
    totalOf(await invoicedLines('creditNote')),
    totalOf(invoiced),
  );
  const outOfPocketP =
    how.payMethod === 'cod' ? paidP : await sale.spentAtBankP();
  assert.equal(await sale.shopper.walletP(), outOfPocketP);
}

test('for any order, the invoice and the cashback are on what shipped, and the notes undo the invoice', () =>
  fc.assert(fc.asyncProperty(anyOrder, live), {
    seed: 20,
    numRuns: 15,
    endOnFailure: true,
  }));
