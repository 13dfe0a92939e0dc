import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { sendMoney } from '../../../harness/transfers.js';
import { DAY_S, HOUR_S, MINUTE_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { STAFF_SIGN_IN_HOURS: '1000' },
});
const { bank, ctx } = potli;
const agent = await staffClient(potli);

async function topUp(shopper, outcome) {
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    amountP: 25_050,
    method: 'upi',
  });
  await bank.post('/answer', { paymentId: id, outcome });
  return shopper.get(`/payments/${id}`);
}

const find = async q =>
  (await everyItem(agent, '/payments', { q })).map(({ id }) => id);
const problems = () => agent.get('/problems');

test('a payment is found by mobile number, bank reference or id, with its history', async () => {
  const shopper = await potli.shopper();
  const paid = await topUp(shopper, 'success');
  const failed = await topUp(shopper, 'debitedThenFailed');
  await topUp(await potli.shopper(), 'success');
  await potli.advance(0);

  assert.deepEqual(await find(`0${shopper.phone}`), [failed.id, paid.id]);
  assert.deepEqual(await find(paid.gatewayRef.replace(/\d{4}/g, '$& ')), [
    paid.id,
  ]);
  assert.deepEqual(await find(paid.id), [paid.id]);
  assert.equal((await find('')).length, 3);
  const detail = await agent.get(`/payments/${failed.id}`);
  assert.deepEqual(
    detail.history.map(({ stage }) => stage),
    ['pending', 'reversing', 'reversed'],
  );
  assert.equal(detail.shopper.walletBalancePaise, 25_050);
  await assert.rejects(agent.get(`/payments/${randomUUID()}`), { status: 404 });
});

test('a transfer is found by its receiver’s number, with both UPI IDs', async () => {
  const [payer, payee] = [await potli.shopper(), await potli.shopper()];
  const [link] = (await payee.get('/bank-links')).items;
  const { vpa: payeeVpa } = await payee.patch(`/bank-links/${link.id}`, {
    vpa: 'meera.nair@potli',
  });
  const { payment } = await sendMoney(potli, payer, { payeeVpa });
  await sendMoney(potli, payer);
  assert.deepEqual(await find(`+91 ${payee.phone}`), [payment.id]);
  const detail = await agent.get(`/payments/${payment.id}`);
  assert.deepEqual(
    [detail.source.vpa, detail.payeeVpa],
    [payer.vpa, 'meera.nair@potli'],
  );
});

test('a bank reference that also reads as a mobile number is found', async () => {
  const { id } = await topUp(await potli.shopper(), 'success');
  await ctx.db
    .run`update payments set gateway_ref = '919876543210' where id = ${id}`;
  assert.deepEqual(await find('919876543210'), [id]);
});

test('a payment is stuck from five minutes until the bank’s last word, and its page stays private', async () => {
  const shopper = await potli.shopper();
  const { id, nextAction } = await shopper.pay({
    purpose: 'addMoney',
    amountP: 100,
    method: 'upi',
  });
  assert.ok(
    !JSON.stringify(await agent.get(`/payments/${id}`)).includes(
      nextAction.url,
    ),
  );
  await bank.post('/answer', {
    paymentId: id,
    outcome: 'success',
    delayS: HOUR_S,
  });
  assert.equal((await problems()).payments.total, 0);

  await potli.advance(6 * MINUTE_S);
  const { items } = (await problems()).payments;
  assert.deepEqual(
    items.map(item => [item.id, item.stage, item.shopper.phone]),
    [[id, 'timedOut', shopper.phone]],
  );
  assert.equal((await agent.get('/counts')).problems, 1);
  await potli.advance(3 * HOUR_S);
  assert.equal((await agent.get('/counts')).problems, 0);
});

test('a refund that the bank does not take is listed, with its failing job, until it lands', async () => {
  const shopper = await potli.shopper();
  const order = await placeOrder(
    shopper,
    await addProducts(potli, [{ priceP: 60_000 }]),
  );
  await bank.post('/behaviour', { lostRequests: 1 });
  await shopper.post(`/orders/${order.id}/cancel`);
  for (let tries = 0; tries < 3; tries++) {
    await potli.advance(2 * MINUTE_S);
  }
  const { refunds, jobs } = await problems();
  assert.deepEqual(
    refunds.items.map(item => [item.paymentId, item.amountP]),
    [[order.paymentId, 60_000]],
  );
  assert.deepEqual(
    jobs.items.map(({ name }) => name),
    ['payments.refund'],
  );
  assert.ok(jobs.items[0].lastError);

  await bank.post('/behaviour', {});
  await potli.advance(2 * HOUR_S);
  assert.equal((await agent.get('/counts')).problems, 0);
  assert.ok(
    (await agent.get(`/payments/${order.paymentId}`)).refunds[0].landedAt,
  );
});

test('a payment on which the gateway’s settlement disagrees is listed with both amounts', async t => {
  const { id } = await topUp(await potli.shopper(), 'success');
  const setAmount = amountP =>
    ctx.db.run`update payments set amount_p = ${amountP} where id = ${id}`;
  await setAmount(25_000);
  t.after(async () => {
    await setAmount(25_050);
    await ctx.db.run`delete from bank_differences`;
  });
  await potli.advance(6 * DAY_S);
  const { differences, reconciledAt } = await problems();
  assert.deepEqual(
    differences.items.map(item => [item.paymentId, item.oursP, item.banksP]),
    [[id, 25_000, 25_050]],
  );
  assert.ok(reconciledAt);
  assert.deepEqual(
    (await agent.get(`/payments/${id}`)).difference,
    differences.items[0],
  );
});
