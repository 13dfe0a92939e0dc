import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { discountPercent, formatRupees } from '../../rules/index.js';
import { emiPlan, methodsFor } from '../../rules/payMethods.js';
import { addDays, istDay } from '../../rules/time.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027 });

test('rupees are grouped the Indian way', () => {
  const indian = new Intl.NumberFormat('en-IN', {
    style: 'currency',
    currency: 'INR',
  });
  assert.equal(formatRupees(12345678), '₹1,23,456.78');
  holds(
    fc.integer({ min: -1e13, max: 1e13 }),
    paise => formatRupees(paise) === indian.format(paise / 100),
  );
});

test('a discount rounds half up, where floats would not', () => {
  assert.equal(discountPercent(100_000, 42_500), 58);
  assert.equal(discountPercent(100_000, 100_000), 0);
  assert.equal(discountPercent(0, 0), 0);
});

test('cash and EMI change at their thresholds, to the paisa', () => {
  assert.ok(methodsFor(5_000_000).includes('cod'));
  assert.ok(!methodsFor(5_000_001).includes('cod'));
  assert.ok(methodsFor(300_000).includes('emi'));
  assert.ok(!methodsFor(299_999).includes('emi'));
});

test('EMI is the reducing-balance instalment', () => {
  assert.equal(
    emiPlan(300_000, { months: 3, yearlyRateBp: 1600 }).monthlyP,
    102_678,
  );
  assert.equal(
    emiPlan(300_000, { months: 3, yearlyRateBp: 0 }).monthlyP,
    100_000,
  );
  holds(
    fc.integer({ min: 300_000, max: 1e9 }),
    fc.record({
      months: fc.integer({ min: 2, max: 36 }),
      yearlyRateBp: fc.integer({ min: 100, max: 3600 }),
    }),
    (principalP, offer) => {
      const rate = offer.yearlyRateBp / 120_000;
      const exact = (principalP * rate) / (1 - (1 + rate) ** -offer.months);
      return Math.abs(emiPlan(principalP, offer).monthlyP - exact) < 0.501;
    },
  );
});

test('the day turns at midnight in India', () => {
  assert.equal(istDay('2027-01-07T18:29:59Z'), '2027-01-07');
  assert.equal(istDay('2027-01-07T18:30:00Z'), '2027-01-08');
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});
