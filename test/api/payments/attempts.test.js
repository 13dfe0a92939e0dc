import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fillCart, orderRequest, startOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { prepare, whilePartner } from '../../../harness/partnerOrders.js';
import { rupees } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const walletP = rupees(9000);
const CLOSED = { status: 409, code: 'attemptClosed' };

const close = (shopper, clientRequestId, orderId) =>
  shopper.post('/attempts/close', { clientRequestId, orderId });

test('an attempt that arrived gives its payment, to its own sender alone', async () => {
  const shopper = await potli.shopper({ walletP });
  const recharge = await prepare(potli, shopper, 'recharge');
  assert.deepEqual(await close(await potli.shopper(), 'first'), {});
  const { id } = await recharge.pay({ clientRequestId: 'first' });
  assert.equal((await close(shopper, 'first')).payment.id, id);
  assert.equal((await recharge.pay({ clientRequestId: 'first' })).id, id);
});

test('an id that had not arrived can no longer pay, order or turn an order into a cash one', async () => {
  const shopper = await potli.shopper({ walletP });
  const products = await addProducts(potli, [{}]);
  const unpaid = await startOrder(shopper, products);
  const clientRequestId = 'late';
  assert.deepEqual(await close(shopper, clientRequestId), {});

  const recharge = await prepare(potli, shopper, 'recharge');
  await assert.rejects(recharge.pay({ clientRequestId }), CLOSED);
  const order = await orderRequest(shopper, {
    clientRequestId,
    payMethod: 'cod',
  });
  await assert.rejects(shopper.post('/orders', order), CLOSED);
  await assert.rejects(
    shopper.post(`/orders/${unpaid.id}/pay-on-delivery`, { clientRequestId }),
    CLOSED,
  );
  const outcome = await close(shopper, clientRequestId, unpaid.id);
  assert.equal(outcome.order.status, 'awaitingPayment');
  assert.equal(await shopper.walletP(), walletP);
});

test('the answer is final, though the request is still on its way', async () => {
  const products = await addProducts(potli, [{}]);
  for (let round = 0; round < 8; round++) {
    const shopper = await potli.shopper({ walletP });
    const clientRequestId = randomUUID();
    const recharge = await prepare(potli, shopper, 'recharge');
    await fillCart(shopper, products);
    const request = await orderRequest(shopper, {
      clientRequestId,
      payMethod: 'cod',
    });
    const closedFirst = round % 2 ? close(shopper, clientRequestId) : null;
    const [paid, ordered, { value: outcome }] = await Promise.allSettled([
      recharge.pay({ clientRequestId }),
      shopper.post('/orders', request),
      closedFirst ?? close(shopper, clientRequestId),
    ]);
    assert.deepEqual(
      [outcome.payment?.id, outcome.order?.id],
      [paid.value?.id, ordered.value?.id],
    );
  }
});

for (const purpose of ['recharge', 'flight']) {
  test(`a ${purpose} is called a repeat while the first is with the bank or the partner, and can still be paid`, async () => {
    const shopper = await potli.shopper({ walletP: rupees(90_000) });
    const again = () => prepare(potli, shopper, purpose);
    const first = await (await again()).pay({ method: 'upi' });
    const standing = async () => {
      const { repeats } = await again();
      return repeats && [repeats.paymentId, repeats.isPaid];
    };
    assert.deepEqual(await standing(), [first.id, false]);
    assert.equal((await (await again()).pay()).status, 'success');
    await potli.advance(0);
    const partner = purpose === 'flight' ? 'airline' : purpose;
    await whilePartner(potli, partner, { pendingS: 60 }, async () => {
      await potli.bank.post('/answer', {
        paymentId: first.id,
        outcome: 'success',
      });
      assert.deepEqual(await standing(), [first.id, true]);
    });
    await potli.advance(90);
    assert.equal(await standing(), undefined);
  });
}

test('a top-up is called a repeat only while one of the same amount is with the bank', async () => {
  const shopper = await potli.shopper();
  const repeated = async amountP =>
    (
      await shopper.get(
        `/attempts/unanswered?purpose=addMoney&amountP=${amountP}`,
      )
    ).repeats?.paymentId;
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    amountP: 500,
    method: 'upi',
  });
  assert.deepEqual([await repeated(500), await repeated(501)], [id, undefined]);
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  assert.equal(await repeated(500), undefined);
});
