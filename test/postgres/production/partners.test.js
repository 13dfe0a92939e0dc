import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import {
  fillCart,
  payFor,
  placeOrder,
  startOrder,
  statusOf,
} from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { shopperClient } from '../../../harness/shopper.js';
import { newPhone } from '../../../harness/signIn.js';
import { startTransfer } from '../../../harness/transfers.js';
import {
  approveWithPin,
  bindPhone,
  payInUpiApp,
} from '../../../harness/upi.js';
import { openContext } from '../../../server/context.js';
import { demo, serve, SETTINGS, sms } from './setUp.js';

/** A server with only those payment partners, and a shopper who has signed in there. */
async function openShop(t, PARTNERS) {
  const { api, port, ready } = await serve(t, { PARTNERS });
  const { features } = await ready();
  const url = `http://127.0.0.1:${port}`;
  await demo.bank.post('/behaviour', { callbackUrls: [url] });
  const ctx = await openContext({ env: SETTINGS });
  const lamps = await addProducts({ ctx }, [{ priceP: 90_000 }]).finally(
    ctx.close,
  );

  const phone = newPhone();
  const requested = api.post('/auth/otp/request', { phone });
  const [{ variables }, accept] = await once(sms, 'message');
  accept();
  await requested;
  const shopper = shopperClient(
    url,
    await api.post('/auth/otp/verify', { phone, code: variables.code }),
  );
  shopper.addressId = (
    await shopper.post('/addresses', {
      name: 'Meera Nair',
      line1: '14, Temple Road',
      pincode: '560001',
    })
  ).id;
  return {
    shopper,
    lamps,
    features,
    payMethods: (await fillCart(shopper, lamps)).payMethods,
  };
}

test('with only an SMS sender it sells for cash', async t => {
  const { shopper, lamps, features, payMethods } = await openShop(t, 'none');
  assert.deepEqual(payMethods, ['wallet', 'cod']);
  assert.ok(!features.includes('transfers') && !features.includes('bankLinks'));
  assert.deepEqual((await shopper.get('/payment-options')).methods, {
    addMoney: [],
    order: ['wallet'],
  });
  await assert.rejects(startOrder(shopper, lamps), {
    code: 'methodNotAllowed',
  });
  const order = await placeOrder(shopper, lamps, { payMethod: 'cod' });
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.equal((await shopper.get('/pay-hub')).walletP, 0);
  assert.equal((await shopper.delete('/me')).status, 'deleted');
});

test('with only a gateway it takes money from another UPI app, and has no transfers', async t => {
  const { shopper, lamps } = await openShop(t, 'gateway');
  const order = await startOrder(shopper, lamps);
  await assert.rejects(payFor(shopper, order), { code: 'noBankLink' });
  await payInUpiApp(demo, await payFor(shopper, order, { upiApp: 'gpay' }));
  assert.equal(await statusOf(shopper, order), 'placed');
  await assert.rejects(startTransfer(shopper), { status: 404 });
});

test('with every partner a transfer goes through binding and the pad', async t => {
  const { shopper } = await openShop(t, 'gateway upi payouts');
  await bindPhone(demo, shopper);
  await shopper.post(
    '/bank-links',
    (await shopper.get('/banks/tamra/accounts')).items[0],
  );
  const { payment } = await startTransfer(shopper);
  assert.equal((await approveWithPin(shopper, payment)).status, 'success');
});
