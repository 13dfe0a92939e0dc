import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepare } from '../../../harness/partnerOrders.js';
import { rupees } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';
import { refused } from './refused.js';

const potli = await potliForTests();
const walletP = rupees(90_000);
const newShopper = () => potli.shopper({ walletP });

test('the operator is detected from a number as people type it, and can be changed', async () => {
  const shopper = await newShopper();
  const plans = query =>
    shopper.get(`/recharge/plans?${new URLSearchParams(query)}`);
  assert.deepEqual(
    await plans({ number: '+91 ९८७६५-43210' }),
    await plans({ number: '9876543210' }),
  );
  assert.equal((await plans({ number: '10 2345 6789' })).operator, 'tataPlay');
  const changed = await plans({ number: '9876543210', operator: 'bsnl' });
  assert.deepEqual([changed.operator, changed.items[0].id], ['bsnl', 'bsnl-1']);

  await refused(plans({ number: '98765' }), 'number', 'badMobile');
  await refused(
    plans({ number: '12ab', service: 'dth' }),
    'number',
    'badSubscriberId',
  );
  await refused(plans({ number: '987654321' }), 'number', 'operatorUnknown');
  await refused(plans({ number: '1000000404' }), 'number', 'unknownSubscriber');
  await refused(
    prepare(potli, shopper, 'recharge', { planId: 'd2h-1' }),
    'planId',
    'badPlan',
  );
});
