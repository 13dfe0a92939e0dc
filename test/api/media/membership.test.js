import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillCart } from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { buyPlan, endInStore } from '../../../harness/video.js';
import { addSeconds, DAY_S, MINUTE_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const join = async shopper =>
  shopper.post('/membership/receipt', await buyPlan(shopper));
const isMember = async shopper => (await shopper.get('/me')).isMember;
const paymentsOf = async shopper => (await shopper.get('/payments')).items;

test('Acceptance check 3: joining through the store makes an eligible ₹200 item’s delivery free', async () => {
  const products = await addProducts(potli, [
    { priceP: 20_000, primeEligible: true },
  ]);
  const shopper = await potli.shopper();
  assert.equal((await fillCart(shopper, products)).deliveryFeeP, 4000);
  await join(shopper);
  assert.equal((await fillCart(shopper, products)).deliveryFeeP, 0);

  await endInStore(shopper, 'refund');
  await shopper.post('/membership/refresh');
  assert.equal((await fillCart(shopper, products)).deliveryFeeP, 4000);
});

test('early deal prices start and stop with the membership', async () => {
  const [{ id }] = await addProducts(potli, [{ priceP: 20_000 }]);
  await addDeal(potli, {
    productId: id,
    priceP: 15_000,
    startsInS: 20 * MINUTE_S,
  });
  const shopper = await potli.shopper({ member: true });
  assert.equal((await shopper.get(`/products/${id}`)).priceP, 15_000);
  await endInStore(shopper, 'refund');
  await shopper.post('/membership/refresh');
  assert.equal((await shopper.get(`/products/${id}`)).priceP, 20_000);
});

test('a made-up receipt is refused and changes nothing', async () => {
  const shopper = await potli.shopper();
  for (const receipt of ['made-up', '', 7, undefined, 'x'.repeat(40_000)]) {
    await assert.rejects(shopper.post('/membership/receipt', { receipt }), {
      status: 400,
      field: 'receipt',
    });
  }
  assert.deepEqual(await shopper.post('/membership/refresh'), {
    isMember: false,
    memberUntil: null,
    subscription: null,
  });
  assert.deepEqual(await paymentsOf(shopper), []);
});

test('a receipt sent many times is booked once, as a store payment', async () => {
  const shopper = await potli.shopper();
  const replies = await Promise.all([1, 2, 3].map(() => join(shopper)));
  assert.equal(new Set(replies.map(reply => reply.memberUntil)).size, 1);
  assert.deepEqual(
    (await paymentsOf(shopper)).map(paid => [
      paid.purpose,
      paid.method,
      paid.amountP,
      paid.status,
    ]),
    [['membership', 'store', 14_900, 'success']],
  );
});

test('a receipt serves one account, even when several send it at once', async () => {
  const shoppers = await Promise.all([1, 2, 3].map(() => potli.shopper()));
  const purchase = await buyPlan(shoppers[0]);
  const outcomes = await Promise.all(
    shoppers.map(async shopper => {
      const { status } = await shopper.send(
        'POST',
        '/membership/receipt',
        purchase,
      );
      return [
        status,
        await isMember(shopper),
        (await paymentsOf(shopper)).length,
      ];
    }),
  );
  assert.deepEqual(outcomes.sort(), [
    [200, true, 1],
    [409, false, 0],
    [409, false, 0],
  ]);
});

test('time paid for by a deleted account is restored to the new one, and is not booked again', async () => {
  const [first, second] = [await potli.shopper(), await potli.shopper()];
  const purchase = await buyPlan(first);
  await first.post('/membership/receipt', purchase);
  await endInStore(first, 'cancel');
  await first.post('/membership/refresh');
  assert.equal((await first.send('DELETE', '/me')).body.status, 'deleted');

  await second.post('/membership/receipt', purchase);
  assert.equal(await isMember(second), true);
  assert.deepEqual(await paymentsOf(second), []);
});

test('the server learns of a renewal by itself, and books it', async () => {
  const shopper = await potli.shopper();
  const { memberUntil } = await join(shopper);
  await potli.advance(30 * DAY_S - MINUTE_S);
  assert.equal((await paymentsOf(shopper)).length, 1);
  await potli.advance(MINUTE_S);
  assert.equal(
    (await shopper.get('/me')).memberUntil,
    addSeconds(memberUntil, 30 * DAY_S).toISOString(),
  );
  assert.equal((await paymentsOf(shopper)).length, 2);
});

test('a refund in the store ends the perks within a day', async () => {
  const shopper = await potli.shopper({ member: true });
  await endInStore(shopper, 'refund');
  await potli.advance(DAY_S);
  assert.equal(await isMember(shopper), false);
});

test('a cancelled membership lasts its time, cannot be revived by its receipt, and can be bought again', async () => {
  const shopper = await potli.shopper();
  const purchase = await buyPlan(shopper);
  const { memberUntil } = await shopper.post('/membership/receipt', purchase);
  await endInStore(shopper, 'cancel');
  const cancelled = await shopper.post('/membership/refresh');
  assert.deepEqual(
    [cancelled.memberUntil, cancelled.subscription.willRenew],
    [memberUntil, false],
  );

  await potli.advance(29 * DAY_S);
  assert.equal(await isMember(shopper), true);
  await potli.advance(DAY_S);
  assert.equal(
    (await shopper.post('/membership/receipt', purchase)).isMember,
    false,
  );

  assert.equal((await join(shopper)).subscription.willRenew, true);
  assert.equal(
    (await shopper.post('/membership/receipt', purchase)).isMember,
    true,
  );
  assert.equal((await paymentsOf(shopper)).length, 2);
});

const buyAs = (shopper, how) =>
  shopper.post('/stand-ins/store/receipts', { account: shopper.phone, ...how });

test('a reviewer’s sandbox purchase gives the perks, and is not booked as money', async () => {
  const shopper = await potli.shopper();
  await shopper.post(
    '/membership/receipt',
    await buyAs(shopper, { isSandbox: true }),
  );
  assert.equal(await isMember(shopper), true);
  assert.deepEqual(await paymentsOf(shopper), []);
});

test('Play takes back, after three days, only the purchase that was not acknowledged', async () => {
  const shoppers = [await potli.shopper(), await potli.shopper()];
  const [{ receipt }] = await Promise.all(
    shoppers.map(async shopper => {
      const bought = await buyAs(shopper, { onPlay: true });
      await shopper.post('/membership/receipt', bought);
      return bought;
    }),
  );
  await shoppers[0].post('/stand-ins/store/acknowledgements', {
    account: shoppers[0].phone,
    receipt,
  });
  await potli.advance(4 * DAY_S);
  assert.deepEqual(await Promise.all(shoppers.map(isMember)), [true, false]);
});
