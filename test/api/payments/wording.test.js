import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { buy } from '../../../harness/partnerOrders.js';
import { rupees } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const startTopUp = shopper =>
  shopper.pay({ purpose: 'addMoney', method: 'card', amountP: 500 });

async function noticesIn(language, shopper) {
  await potli.advance(0);
  await shopper.patch('/me', { language });
  return (await shopper.get('/notices')).items
    .map(({ text }) => text)
    .join('\n');
}

test('notices name an order and a flight in the language in which they are read', async () => {
  const shopper = await potli.shopper({ walletP: rupees(50_000) });
  const order = await placeOrder(shopper, await addProducts(potli, [{}]));
  await shopper.post(`/orders/${order.id}/cancel`);
  const booking = await buy(potli, shopper, 'flight');
  await shopper.post(`/bookings/${booking.id}/cancel`);

  const hindi = await noticesIn('hi', shopper);
  assert.match(hindi, new RegExp(`ऑर्डर ${order.number}`));
  assert.match(hindi, /दिल्ली – मुंबई/);
  assert.doesNotMatch(hindi, /[a-z]/);
  assert.match(
    await noticesIn('en', shopper),
    /for Delhi – Mumbai.*for Order PT-/s,
  );
});

test('a top-up’s notices name the wallet in Hindi', async () => {
  const shopper = await potli.shopper();
  const { id: paymentId } = await startTopUp(shopper);
  await potli.bank.post('/answer', { paymentId, outcome: 'debitedThenFailed' });
  assert.match(await noticesIn('hi', shopper), /पोटली वॉलेट/);
});

test('a cancelled payment that the gateway can still take does not say that nothing was debited', async () => {
  const shopper = await potli.shopper();
  const { id } = await startTopUp(shopper);
  const { message } = await shopper.post(`/payments/${id}/cancel`);
  assert.match(message, /Any debit for it will come back/);
});
