import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { sendEvent } from '../../../harness/partnerEvents.js';
import { sendMoney } from '../../../harness/transfers.js';
import { addDays, DAY_S, HOUR_S, istDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
afterEach(() => potli.bank.post('/behaviour', {}));

const SHOP = { payeeVpa: 'gulmohar.stores@tamra' };
const FAILED = { outcome: 'debitedThenFailed' };

async function paid(fields, answer) {
  const shopper = await potli.shopper();
  const { payment } = await sendMoney(potli, shopper, fields, answer);
  const path = `/payments/${payment.id}/complaints`;
  return {
    shopper,
    payment,
    read: () => shopper.get(path),
    complain: reason => shopper.post(path, { reason }),
  };
}

test('the reasons on offer are NPCI’s for that payee and outcome, and the bank takes them', async () => {
  const cases = [
    [{}, { outcome: 'success' }, []],
    [{}, { outcome: 'success', delayS: HOUR_S }, ['U010']],
    [{}, FAILED, ['U005']],
    [SHOP, FAILED, ['U009']],
    [SHOP, { outcome: 'success' }, ['U022', 'U008', 'U021', 'U023']],
  ];
  for (const [fields, answer, reasons] of cases) {
    const { read, complain } = await paid(fields, answer);
    assert.deepEqual((await read()).reasons, reasons);
    await assert.rejects(complain(fields === SHOP ? 'U010' : 'U008'), {
      status: 409,
      code: 'complaintNotPossible',
    });
    if (reasons.length > 0) {
      assert.equal((await complain(reasons[0])).status, 'open');
    }
  }
});

test('a complaint is raised once, followed within NPCI’s limits, and stays closed', async () => {
  const { shopper, payment, read, complain } = await paid(SHOP);
  const [first, second] = await Promise.all([
    complain('U008'),
    complain('U008'),
  ]);
  assert.equal(first.id, second.id);
  await assert.rejects(complain('U023'), { code: 'complaintNotPossible' });
  assert.equal(
    (await shopper.get('/transactions')).items[0].complaintStatus,
    'open',
  );
  for (let step = 0; step < 9; step++) {
    await potli.advance(3 * HOUR_S);
  }
  for (const status of ['closed', 'open']) {
    const event = {
      kind: 'complaint',
      complaintId: first.id,
      paymentId: payment.id,
      status,
    };
    assert.equal(await sendEvent(potli, 'upi', event), 200);
  }
  await potli.advance(0);
  const { items, reasons } = await read();
  assert.deepEqual(
    [items.map(({ status }) => status), reasons],
    [['closed'], ['U022', 'U021', 'U023']],
  );
  assert.match(items[0].ref, /^UDIR/);
  const notices = (await shopper.get('/notices')).items;
  assert.equal(
    notices.filter(({ text }) => text.includes(first.number)).length,
    1,
  );
  const { calls, breaches } = await potli.bank.get('/npci');
  assert.ok(calls.complaintCheck > 0);
  assert.deepEqual(breaches, []);
});

test('late money whose refund is stuck can be complained of, and the bank’s event closes the complaint', async () => {
  const shopper = await potli.shopper();
  const { id: paymentId } = await shopper.pay({
    purpose: 'addMoney',
    method: 'upi',
    amountP: 500,
  });
  await shopper.post(`/payments/${paymentId}/cancel`);
  await potli.bank.post('/behaviour', { refusedRefunds: 1 });
  await potli.bank.post('/answer', { paymentId, outcome: 'success' });
  const path = `/payments/${paymentId}/complaints`;
  const { id: complaintId, status } = await shopper.post(path, {
    reason: 'U021',
  });
  assert.equal(status, 'open');
  await sendEvent(potli, 'upi', {
    kind: 'complaint',
    complaintId,
    paymentId,
    status: 'closed',
  });
  assert.equal((await shopper.get(path)).items[0].status, 'closed');
});

test('a complaint that the bank did not answer is kept, and sent again', async () => {
  const { read, complain } = await paid({}, FAILED);
  await potli.bank.post('/behaviour', { lostRequests: 1 });
  const { status, ref } = await complain('U005');
  assert.deepEqual([status, ref], ['sending', null]);
  await potli.bank.post('/behaviour', {});
  // One of these falls outside the peak hours.
  for (let step = 0; step < 3; step++) {
    await potli.advance(3 * HOUR_S);
  }
  assert.equal((await read()).items[0].status, 'open');
});

test('a reversal is late after a day, or five for a shop, and the bank then owes ₹100 a day', async () => {
  await potli.bank.post('/behaviour', { slowReversals: 1 });
  const [person, shop] = [await paid({}, FAILED), await paid(SHOP, FAILED)];
  await potli.advance(DAY_S);
  assert.equal((await person.read()).lateReversal, null);
  await potli.advance(2 * DAY_S);
  assert.deepEqual((await person.read()).lateReversal, {
    dueOn: addDays(istDay(person.payment.createdAt), 1),
    days: 2,
    owedP: 20_000,
  });
  assert.equal((await shop.read()).lateReversal, null);
});
