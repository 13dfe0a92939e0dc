import assert from 'node:assert/strict';
import { test } from 'node:test';
import { giveEmail } from '../../../harness/email.js';
import {
  bankMovements,
  cartQuantities,
  payFor,
  placeOrder,
  startOrder,
  statusOf,
  stockOf,
} from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const [mixer] = await addProducts(potli, [
  { title: 'Mixer <750 W>', priceP: 399_010 },
]);

const answer = (payment, outcome, delayS) =>
  potli.bank.post('/answer', { paymentId: payment.id, outcome, delayS });

const payOnDelivery = (shopper, order) =>
  shopper.post(`/orders/${order.id}/pay-on-delivery`);

for (const [payMethod, walletLeftP, debits] of [
  ['wallet', 990, []],
  ['cod', 400_000, []],
  ...['upi', 'card', 'emi', 'netbanking'].map(method => [
    method,
    400_000,
    [-399_010],
  ]),
]) {
  test(`an order by ${payMethod} takes its total to the paisa, from that method alone`, async () => {
    const shopper = await potli.shopper({ walletP: 400_000 });
    const order = await placeOrder(shopper, [mixer], { payMethod });
    assert.equal(order.payMethod, payMethod);
    assert.equal(await shopper.walletP(), walletLeftP);
    assert.deepEqual(await bankMovements(potli, shopper), debits);
    assert.deepEqual(await cartQuantities(shopper), {});
    await assert.rejects(payFor(shopper, order, { method: 'upi' }), {
      status: 409,
    });
  });
}

test('when UPI fails, the wallet’s part comes back and another method pays the same order', async () => {
  const shopper = await potli.shopper({ walletP: 100_000 });
  const order = await startOrder(shopper, [mixer]);
  const first = await payFor(shopper, order, { walletP: 100_000 });
  assert.equal(await shopper.walletP(), 0);
  await assert.rejects(payFor(shopper, order), { code: 'paymentInProgress' });
  await assert.rejects(payOnDelivery(shopper, order), {
    code: 'paymentInProgress',
  });
  assert.equal((await shopper.get('/checkout')).pendingPaymentId, first.id);

  await answer(first, 'debitedThenFailed');
  await potli.advance(0);
  assert.equal(await shopper.walletP(), 100_000);
  assert.deepEqual(await cartQuantities(shopper), { [mixer.id]: 1 });

  await answer(
    await payFor(shopper, order, { method: 'card', walletP: 50_000 }),
    'success',
  );
  const paid = await shopper.get(`/orders/${order.id}`);
  assert.deepEqual([paid.status, paid.payMethod], ['placed', 'card']);
  assert.equal(await shopper.walletP(), 50_000);
  assert.deepEqual(
    (await bankMovements(potli, shopper)).sort(),
    [-299_010, -349_010, 299_010],
  );
});

test('abandoning a payment and trying again debits the wallet once', async () => {
  const shopper = await potli.shopper({ walletP: 250_000 });
  const order = await startOrder(shopper, [mixer]);
  const abandoned = await payFor(shopper, order, { walletP: 100_000 });
  await shopper.post(`/payments/${abandoned.id}/cancel`);
  await answer(await payFor(shopper, order, { walletP: 100_000 }), 'success');
  assert.equal(await shopper.walletP(), 150_000);
});

test('a wallet that is a paisa short, a wrong amount or another shopper cannot pay', async () => {
  const shopper = await potli.shopper({ walletP: 399_009 });
  const order = await startOrder(shopper, [mixer], { payMethod: 'wallet' });
  await assert.rejects(payFor(shopper, order), {
    status: 409,
    code: 'walletTooLow',
  });
  await assert.rejects(payFor(shopper, order, { amountP: 399_009 }), {
    status: 409,
    code: 'amountChanged',
  });
  const stranger = await potli.shopper({ walletP: 400_000 });
  await assert.rejects(payFor(stranger, order), { status: 404 });
  await assert.rejects(payOnDelivery(stranger, order), { status: 404 });
  assert.equal(await statusOf(shopper, order), 'awaitingPayment');
  assert.equal(await shopper.walletP(), 399_009);
});

for (const [outcome, status, debits] of [
  ['success', 'refunded', [-399_010, 399_010]],
  ['declined', 'failed', []],
]) {
  test(`a late ${outcome} of the first attempt leaves the order and the second attempt as they are`, async () => {
    const shopper = await potli.shopper({ walletP: 399_010 });
    const order = await startOrder(shopper, [mixer]);
    const first = await payFor(shopper, order);
    await answer(first, outcome, 20 * 60);
    await potli.advance(6 * 60);
    const second = await payFor(shopper, order, { method: 'wallet' });
    await potli.advance(30 * 60);
    assert.equal((await shopper.get(`/payments/${first.id}`)).status, status);
    assert.equal(
      (await shopper.get(`/payments/${second.id}`)).status,
      'success',
    );
    assert.equal(await statusOf(shopper, order), 'placed');
    assert.deepEqual((await bankMovements(potli, shopper)).sort(), debits);
  });
}

test('money that comes after the order expired is refunded, and takes no stock', async () => {
  const shopper = await potli.shopper({ walletP: 5000 });
  const [last] = await addProducts(potli, [{ stock: 1, priceP: 50_000 }]);
  const order = await startOrder(shopper, [last]);
  await answer(
    await payFor(shopper, order, { walletP: 5000 }),
    'success',
    20 * 60,
  );
  await potli.advance(16 * 60);
  await potli.advance(20 * 60);
  assert.equal(await statusOf(shopper, order), 'cancelled');
  assert.equal(await stockOf(shopper, last), 1);
  assert.equal(await shopper.walletP(), 5000);
  assert.deepEqual(
    (await bankMovements(potli, shopper)).sort(),
    [-45_000, 45_000],
  );
});

for (const [outcome, status] of [
  ['success', 'placed'],
  ['declined', 'cancelled'],
]) {
  test(`an order waits past its hold for a pending payment, and is then ${status}`, async () => {
    const shopper = await potli.shopper();
    const order = await startOrder(shopper, [mixer]);
    await potli.advance(14 * 60);
    const payment = await payFor(shopper, order);
    await potli.advance(2 * 60);
    assert.equal(await statusOf(shopper, order), 'awaitingPayment');
    await answer(payment, outcome);
    assert.equal(await statusOf(shopper, order), status);
  });
}

test('EMI needs ₹3,000.00 on the card, counting delivery and not the wallet’s part', async () => {
  const shopper = await potli.shopper({ walletP: 100 });
  const [under, exact] = await addProducts(potli, [
    { priceP: 290_099 },
    { priceP: 290_100 },
  ]);
  const byEmi = { payMethod: 'emi', deliveryType: 'oneDay' };
  const refusal = { status: 400, code: 'emiBelowMinimum' };
  await assert.rejects(startOrder(shopper, [under], byEmi), refusal);
  const order = await startOrder(shopper, [exact], byEmi);
  await assert.rejects(payFor(shopper, order, { walletP: 1 }), refusal);
  assert.equal(
    (await payFor(shopper, order, { emiMonths: 3 })).source.emi.months,
    3,
  );
});

test('cash is for up to ₹50,000.00 with delivery, also in place of a failed payment', async () => {
  const shopper = await potli.shopper();
  const [exact, over] = await addProducts(potli, [
    { priceP: 4_990_100, stock: 5 },
    { priceP: 4_990_101 },
  ]);
  const oneDay = { deliveryType: 'oneDay' };
  const refusal = { status: 400, code: 'codAboveLimit' };
  await assert.rejects(
    startOrder(shopper, [over], { ...oneDay, payMethod: 'cod' }),
    refusal,
  );
  await assert.rejects(
    payOnDelivery(shopper, await startOrder(shopper, [over], oneDay)),
    refusal,
  );
  await placeOrder(shopper, [exact], { ...oneDay, payMethod: 'cod' });

  const order = await startOrder(shopper, [exact], oneDay);
  await assert.rejects(payFor(shopper, order, { method: 'cod' }), {
    status: 400,
    field: 'method',
  });
  await answer(await payFor(shopper, order), 'declined');
  const placed = await payOnDelivery(shopper, order);
  assert.deepEqual([placed.status, placed.payMethod], ['placed', 'cod']);
  assert.deepEqual(await payOnDelivery(shopper, order), placed);
  assert.equal(await stockOf(shopper, exact), 3);
});

test('a placed order is confirmed by one e-mail, in the shopper’s language', async () => {
  const shopper = await potli.shopper();
  const inbox = await giveEmail(potli, shopper, 'meera@example.com');
  await startOrder(shopper, [mixer]);
  assert.deepEqual(await inbox(), []);
  const order = await placeOrder(shopper, [{ ...mixer, qty: 2 }]);
  const [mail, ...others] = await inbox();
  assert.deepEqual(others, []);
  assert.equal(mail.subject, `Your Potli order ${order.number} is confirmed`);
  assert.match(
    mail.text,
    /2 × Gharana Mixer <750 W>: ₹7,980.20\nDelivery: ₹0.00\nTotal paid: ₹7,980.20/,
  );

  await shopper.patch('/me', { language: 'hi' });
  const slotStart = (await shopper.get('/checkout')).slots.at(-1).start;
  await placeOrder(shopper, [mixer], {
    payMethod: 'cod',
    deliveryType: 'slot',
    slotStart,
  });
  assert.match(
    (await inbox())[0].text,
    /पहुँचेगा: .*6.*8[^]*डिलीवरी पर देना है: ₹3,990.10/,
  );
});
