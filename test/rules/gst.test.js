import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { cancellationOf } from '../../rules/cancelling.js';
import {
  creditNoteLines,
  invoiceLines,
  TAX_PARTS,
  totalOf,
} from '../../rules/gst.js';
import { parseGstin } from '../../rules/gstin.js';
import { rupees, sumOf } from '../../rules/money.js';
import { netOf, orderTotals, spreadCoupon } from '../../rules/orderPricing.js';
import { lowestGroceryPriceP } from '../../rules/pricing.js';
import { keptQty, qtyIn, returnRefund } from '../../rules/refunds.js';
import { parseState, STATES } from '../../rules/states.js';

const { gstins, states } = JSON.parse(
  readFileSync(new URL('cases/gst.json', import.meta.url)),
);

for (const { name, text, expect } of gstins) {
  test(`GSTIN: ${name}`, () =>
    expect
      ? assert.equal(parseGstin(text), expect)
      : assert.throws(() => parseGstin(text), { code: 'badGstin' }));
}

test('every state has its code, and is known as people type it', () => {
  assert.deepEqual(
    Object.fromEntries(STATES.map(({ code, name }) => [code, name])),
    states,
  );
  for (const { name, hindiName } of STATES) {
    const typed = [
      hindiName,
      ` ${name.toUpperCase()} `,
      name.replaceAll(' and ', ' & '),
    ];
    assert.deepEqual(typed.map(parseState), [name, name, name]);
  }
  assert.deepEqual(['T.N.', 'tamilnadu', 'Orissa', 'J&K'].map(parseState), [
    'Tamil Nadu',
    'Tamil Nadu',
    'Odisha',
    'Jammu and Kashmir',
  ]);
  assert.throws(() => parseState('Bengaluru'), { code: 'badState' });
});

const anyLines = fc
  .array(
    fc.record({
      priceP: fc.integer({ min: 1, max: rupees(2_00_000) }),
      qty: fc.integer({ min: 1, max: 10 }),
      isGrocery: fc.boolean(),
      isEligible: fc.boolean(),
      hsn: fc.constantFrom('8518', '6204', null),
      gstRateBp: fc.constantFrom(0, 25, 300, 500, 1800, 4000),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .chain(goods =>
    fc.nat(rupees(5_000)).map(amountP =>
      spreadCoupon(
        goods.map((line, productId) => ({
          ...line,
          productId,
          mrpP: line.priceP,
          returnedQty: 0,
        })),
        { amountP, appliesTo: line => line.isEligible },
      ),
    ),
  );

test('a coupon stays on its own lines, under the grocery cap, and leaves a rupee', () =>
  fc.assert(
    fc.property(anyLines, lines => {
      const { subtotalP, totalP } = orderTotals(lines, 0);
      assert.ok(totalP >= Math.min(subtotalP, rupees(1)));
      for (const line of lines) {
        const leastP = line.isGrocery ? lowestGroceryPriceP(line.mrpP) : 0;
        assert.ok(
          netOf(line) >= (line.isEligible ? leastP : line.priceP) * line.qty,
        );
      }
    }),
    { seed: 20, numRuns: 500 },
  ));

test('after any cancellations the invoice is what stays paid, and any returns undo it exactly', () =>
  fc.assert(
    fc.property(
      anyLines,
      fc.constantFrom(0, 4000, 9900),
      fc.constantFrom(...Object.keys(TAX_PARTS)),
      fc.gen(),
      (lines, deliveryFeeP, taxes, gen) => {
        const order = {
          lines,
          deliveryFeeP,
          cancellations: [],
          paidP: orderTotals(lines, deliveryFeeP).totalP,
          refundedP: 0,
          cashbackCreditedP: 0,
          cashbackTakenBackP: 0,
        };
        function someUnits() {
          const kept = order.lines.filter(keptQty);
          const line = kept[gen(fc.nat, kept.length - 1)];
          return [{ ...line, qty: 1 + gen(fc.nat, keptQty(line) - 1) }];
        }
        for (let left = gen(fc.nat, 3); left > 0; left--) {
          const cancellation = cancellationOf(order, someUnits());
          if (cancellation.rest.length > 0) {
            order.cancellations.push(cancellation);
            order.lines = cancellation.rest;
            order.refundedP += cancellation.refundP;
          }
        }
        const invoiced = invoiceLines(order, taxes);
        assert.equal(totalOf(invoiced).amountP, order.paidP - order.refundedP);

        const credited = [];
        while (order.lines.some(keptQty)) {
          const units = someUnits();
          const note = creditNoteLines(
            invoiced.map(line => ({
              ...line,
              creditedQty: qtyIn(credited, line),
            })),
            line => qtyIn(units, line),
            taxes,
          );
          const { refundP } = returnRefund(order, units);
          assert.equal(
            sumOf(note, line => line.amountP),
            refundP,
          );
          credited.push(...note);
          order.refundedP += refundP;
          order.lines = order.lines.map(line => ({
            ...line,
            returnedQty: qtyIn(credited, line),
          }));
        }
        assert.deepEqual(totalOf(credited), totalOf(invoiced));
        assert.equal(order.refundedP, order.paidP);
      },
    ),
    { seed: 20, numRuns: 1000 },
  ));
