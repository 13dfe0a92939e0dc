import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectedDay, isLate } from '../../rules/orderProgress.js';

const at = (day, hour = '12') => new Date(`2027-01-${day}T${hour}:00:00+05:30`);

const outSince = (day, more) => ({
  status: 'outForDelivery',
  deliveryDay: '2027-01-12',
  statusHistory: [{ status: 'outForDelivery', at: at(day, '09') }],
  ...more,
});

const outlook = (order, now) => [expectedDay(order, now), isLate(order, now)];

test('an order that goes out early comes that day, and failing that on the day promised', () => {
  assert.deepEqual(outlook(outSince(10), at(10)), ['2027-01-10', false]);
  assert.deepEqual(outlook(outSince(10), at(11)), ['2027-01-12', false]);
});

test('an order that has been out for ten days is late, with no day promised', () =>
  assert.deepEqual(outlook(outSince(10), at(20)), [null, true]));

test('an order is late once its slot has ended, and not once it has arrived', () => {
  const order = outSince(12, { slotEnd: at(12, '11') });
  assert.deepEqual(outlook(order, at(12)), ['2027-01-12', true]);
  assert.equal(isLate({ ...order, status: 'delivered' }, at(20)), false);
});
