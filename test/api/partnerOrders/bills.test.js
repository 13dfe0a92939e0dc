import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../../harness/eventually.js';
import {
  buy,
  newAccount,
  partnerOrders,
  prepare,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { signInByApi } from '../../../harness/signIn.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, istDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';
import { refused } from './refused.js';

const LOOKUPS = 10;
const potli = await potliForTests({
  settings: { BILL_LOOKUPS_PER_HOUR: String(LOOKUPS) },
});
const now = () => potli.ctx.clock.now();
const walletP = rupees(90_000);
const newShopper = () => potli.shopper({ walletP });

test('each reason for having no bill has its own answer', async () => {
  const shopper = await newShopper();
  const fetch = fields => prepare(potli, shopper, 'bill', fields);
  await refused(fetch({ consumerNo: '1234' }), 'consumerNo', 'badConsumerNo');
  await refused(
    fetch({ consumerNo: '1700 1234 0404' }),
    'consumerNo',
    'unknownConsumer',
  );
  await refused(fetch({ billerId: 'nobody' }), 'billerId', 'badBiller');
  await assert.rejects(fetch({ consumerNo: '170012340204' }), {
    code: 'nothingDue',
  });
  await assert.rejects(whilePartner(potli, 'billers', { down: true }, fetch), {
    code: 'billerUnavailable',
  });
});

test('a mobile number can look up only so many bills, even with a new account', async () => {
  const collector = await potli.shopper();
  const lookUp = user => user.post('/bills', newAccount());
  await Promise.all(Array.from({ length: LOOKUPS }, () => lookUp(collector)));
  await collector.delete('/me');
  const afresh = await signInByApi(potli, collector.phone);
  await assert.rejects(lookUp(afresh), { status: 429 });
});

test('a paid bill cannot be paid again by anyone, even before the biller has heard', async () => {
  const [first, second] = [await newShopper(), await newShopper()];
  const account = newAccount();
  const bill = await prepare(potli, first, 'bill', account);
  assert.equal((await first.post('/bills', account)).id, bill.id);
  const same = await prepare(potli, second, 'bill', account);
  await whilePartner(potli, 'billers', { down: true }, async () => {
    await bill.pay();
    await assert.rejects(same.pay(), { code: 'alreadyPaid' });
    // After this long without an answer, the biller is not asked again for minutes.
    await potli.advance(600);
  });
  await assert.rejects(second.post('/bills', account), {
    code: 'nothingDue',
    reason: 'justPaid',
  });
  await assert.rejects(first.post('/bills', account), {
    code: 'nothingDue',
    reason: 'beingPaid',
    billId: bill.id,
  });
});

test('of two people at the bank for one bill, the later is refunded', async () => {
  const account = newAccount();
  const late = await prepare(potli, await newShopper(), 'bill', account);
  const { id: paymentId } = await late.pay({ method: 'upi' });
  await buy(potli, await newShopper(), 'bill', account);
  await potli.bank.post('/answer', { paymentId, outcome: 'success' });
  await potli.advance(0);
  const { refundP, failureReason } = await late.read();
  assert.deepEqual([refundP, failureReason], [late.dueP, 'alreadyPaid']);
  const orders = await partnerOrders(potli, 'billers');
  assert.equal(
    orders.filter(order => order.consumerNo === account.consumerNo).length,
    1,
  );
});

test('the later of two payers pays the bill if the earlier has failed meanwhile', async t => {
  const account = newAccount();
  const early = await prepare(potli, await newShopper(), 'bill', account);
  const late = await prepare(potli, await newShopper(), 'bill', account);
  const { id: paymentId } = await late.pay({ method: 'upi' });
  const { jobs, db } = potli.ctx;
  await jobs.stop();
  t.after(() => jobs.start());
  await early.pay();
  const job =
    await db.one`select * from jobs where payload ->> 'id' = ${early.id}`;
  await potli.bank.post('/answer', { paymentId, outcome: 'success' });
  await eventually(async () =>
    assert.equal((await late.read()).status, 'processing'),
  );
  await whilePartner(potli, 'billers', { fails: true }, () =>
    jobs.performNow(job.name, job.payload),
  );
  await potli.advance(0);
  assert.deepEqual(
    [(await early.read()).status, (await late.read()).status],
    ['failed', 'success'],
  );
});

test('a bill that failed can be paid afresh', async () => {
  const shopper = await newShopper();
  const account = newAccount();
  const pay = async () => (await buy(potli, shopper, 'bill', account)).status;
  assert.equal(
    await whilePartner(potli, 'billers', { fails: true }, pay),
    'failed',
  );
  assert.equal(await pay(), 'success');
});

test('a biller is saved once, and removed only by its owner', async () => {
  const shopper = await newShopper();
  const save = consumerNo =>
    shopper.post('/saved-billers', { billerId: 'resham', consumerNo });
  const saved = await save('rf-20 4481');
  await save('RF204481');
  assert.deepEqual(
    [saved.category, saved.consumerNo],
    ['broadband', 'RF204481'],
  );
  assert.deepEqual((await shopper.get('/saved-billers')).items, [saved]);
  const path = `/saved-billers/${saved.id}`;
  await assert.rejects((await newShopper()).delete(path), { status: 404 });
  await shopper.delete(path);
  assert.deepEqual((await shopper.get('/saved-billers')).items, []);
});

test('a saved biller’s bill is on the hub until anyone pays it, and the next one comes by itself', async () => {
  const [shopper, spouse] = [await newShopper(), await newShopper()];
  const account = newAccount();
  const dueBills = async () =>
    (await shopper.get('/pay-hub')).dueBills.map(({ due }) => due);
  await shopper.post('/saved-billers', account);
  const before = await dueBills();
  const { dueP, dueDate } = await buy(potli, spouse, 'bill', account);
  assert.deepEqual([before, await dueBills()], [[{ dueP, dueDate }], []]);

  await potli.advance(32 * DAY_S);
  const [next] = await dueBills();
  assert.ok(next.dueDate > dueDate);
  assert.equal(next.dueP, (await shopper.post('/bills', account)).dueP);
});

test('a saved biller’s bill brings one notice as it arrives and one near its date, unless it is paid', async () => {
  const advanceToDay = async day => {
    do {
      await potli.advance(DAY_S);
    } while (!istDay(now()).endsWith(day));
  };
  const [idle, prompt] = [await newShopper(), await newShopper()];
  const accounts = [newAccount(), newAccount()];
  const toldOfBills = async shopper =>
    (await shopper.get('/notices')).items
      .filter(({ about }) => about.savedBillerId)
      .map(({ code }) => code);
  for (const [place, shopper] of [idle, prompt].entries()) {
    await shopper.post('/saved-billers', accounts[place]);
    await buy(potli, shopper, 'bill', accounts[place]);
  }
  await advanceToDay('01');
  await advanceToDay('03');
  assert.deepEqual(await toldOfBills(idle), ['billArrived']);
  await buy(potli, prompt, 'bill', accounts[1]);
  await advanceToDay('28');
  assert.deepEqual(await toldOfBills(idle), ['billDueSoon', 'billArrived']);
  assert.deepEqual(await toldOfBills(prompt), ['billArrived']);
});
