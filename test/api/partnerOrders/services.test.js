import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { confirmEmail, giveEmail } from '../../../harness/email.js';
import { eventually } from '../../../harness/eventually.js';
import {
  buy,
  flightsPath,
  newAccount,
  partnerOrders,
  prepare,
  TRAVELLERS,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { signInByApi } from '../../../harness/signIn.js';
import { rupees } from '../../../rules/money.js';
import { addDays, DAY_S, istDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const LOOKUPS = 10;
const potli = await potliForTests({
  settings: { BILL_LOOKUPS_PER_HOUR: String(LOOKUPS) },
});
const walletP = rupees(90_000);
const newShopper = () => potli.shopper({ walletP });
const now = () => potli.ctx.clock.now();
const refused = (request, field, code) =>
  assert.rejects(request, { status: 400, field, code });

describe('recharge', () => {
  test('the operator is detected from a number as people type it, and can be changed', async () => {
    const shopper = await newShopper();
    const plans = query =>
      shopper.get(`/recharge/plans?${new URLSearchParams(query)}`);
    assert.deepEqual(
      await plans({ number: '+91 ९८७६५-43210' }),
      await plans({ number: '9876543210' }),
    );
    assert.equal(
      (await plans({ number: '10 2345 6789' })).operator,
      'tataPlay',
    );
    const changed = await plans({ number: '9876543210', operator: 'bsnl' });
    assert.deepEqual(
      [changed.operator, changed.items[0].id],
      ['bsnl', 'bsnl-1'],
    );

    await refused(plans({ number: '98765' }), 'number', 'badMobile');
    await refused(
      plans({ number: '12ab', service: 'dth' }),
      'number',
      'badSubscriberId',
    );
    await refused(plans({ number: '987654321' }), 'number', 'operatorUnknown');
    await refused(
      plans({ number: '1000000404' }),
      'number',
      'unknownSubscriber',
    );
    await refused(
      prepare(potli, shopper, 'recharge', { planId: 'd2h-1' }),
      'planId',
      'badPlan',
    );
  });
});

describe('bills', () => {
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
    await assert.rejects(
      whilePartner(potli, 'billers', { down: true }, fetch),
      { code: 'billerUnavailable' },
    );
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
});

describe('flights', () => {
  const cancel = (shopper, { id }) => shopper.post(`/bookings/${id}/cancel`);

  test('results are for the whole party, by price or time, and a bad search names its field', async () => {
    const shopper = await newShopper();
    const search = async query =>
      (await shopper.get(flightsPath(now(), query))).items;
    const fares = (await search()).map(({ fareP }) => fareP);
    assert.deepEqual(
      fares,
      fares.toSorted((a, b) => a - b),
    );
    assert.equal(
      (await search({ passengers: 1, from: 'del' }))[0].fareP * 2,
      fares[0],
    );
    const times = (await search({ sort: 'time' })).map(
      ({ segments }) => segments[0].depart,
    );
    assert.deepEqual(times, times.toSorted());

    await refused(
      search({ date: addDays(istDay(now()), -1) }),
      'date',
      'pastDate',
    );
    await refused(search({ date: '9999-01-01' }), 'date', 'dateTooFar');
    await refused(search({ date: '2031-02-30' }), 'date', 'badRequest');
    await refused(search({ to: 'DEL' }), 'to', 'sameAirport');
    await refused(search({ from: 'LHR' }), 'from', 'badAirport');
    await refused(search({ passengers: 10 }), 'passengers', 'badRequest');
  });

  test('the fare, the flight and the travellers are checked before paying', async () => {
    const shopper = await newShopper();
    const book = fields => prepare(potli, shopper, 'flight', fields);
    const { fareP } = await book();
    await assert.rejects(
      whilePartner(potli, 'airline', { priceRiseP: 100 }, () =>
        book({ fareP }),
      ),
      { code: 'fareChanged', fareP: fareP + 100 },
    );
    await assert.rejects(book({ cancelFeeP: 0 }), { code: 'fareChanged' });
    await assert.rejects(book({ flightId: 'DEL_BOM_never_economy_1' }), {
      code: 'flightGone',
    });
    await refused(book({ passengers: [] }), 'passengers', 'badRequest');
    await refused(
      book({ passengers: [TRAVELLERS[0], { name: ' ', age: 9 }] }),
      'passengers.1.name',
      'badName',
    );
    await refused(
      book({
        passengers: [
          { name: '12345', age: 2 },
          { name: '😀', age: 3 },
        ],
      }),
      'passengers.0.name',
      'badTravellerName',
    );
    await refused(
      book({ passengers: [TRAVELLERS[1], { name: 'Tara Nair', age: 17 }] }),
      'passengers',
      'adultNeeded',
    );
  });

  test('a cancellation is mailed where the ticket was', async () => {
    const shopper = await newShopper();
    const email = 'aunt@example.com';
    const booking = await buy(potli, shopper, 'flight', { email });
    await confirmEmail(potli, email);
    await potli.advance(0);
    await cancel(shopper, booking);
    await potli.advance(0);
    const { items } = await potli.controls.get(`/mail?to=${email}`);
    assert.deepEqual(
      items.map(({ subject }) => subject.split(':')[0]),
      ['Booking cancelled', 'Your ticket', 'Confirm your e-mail address'],
    );
  });

  test('the ticket goes to the profile’s e-mail address', async () => {
    const shopper = await newShopper();
    const mails = await giveEmail(potli, shopper, 'flyer@example.com');
    const { pnr } = await buy(potli, shopper, 'flight');
    const items = await mails();
    assert.deepEqual(
      items.map(({ subject }) => subject),
      [`Your ticket: Delhi – Mumbai, PNR ${pnr}`],
    );
    assert.match(items[0].text, /Kabir Nair \(8\)/);
  });

  test('Acceptance check 11: a cancelled flight refunds the fare less the stated fee, once', async () => {
    const shopper = await newShopper();
    const booking = await prepare(potli, shopper, 'flight');
    await booking.pay();
    for (const { status, refundP } of await Promise.all(
      [1, 2, 3].map(() => cancel(shopper, booking)),
    )) {
      assert.deepEqual(
        [status, refundP],
        ['cancelled', booking.fareP - booking.cancelFeeP],
      );
    }
    assert.equal(await shopper.walletP(), walletP - booking.cancelFeeP);
  });

  test('nothing is refunded until the airline has cancelled', async () => {
    const shopper = await newShopper();
    const booking = await buy(potli, shopper, 'flight');
    const cancelWhile = behaviour =>
      whilePartner(potli, 'airline', behaviour, () => cancel(shopper, booking));
    await assert.rejects(cancelWhile({ fails: true }), {
      code: 'cancellationRefused',
    });
    assert.equal((await cancelWhile({ silent: true })).status, 'cancelling');
    assert.equal(await shopper.walletP(), walletP - booking.fareP);
    await potli.advance(60);
    assert.equal((await booking.read()).status, 'cancelled');
    assert.equal(await shopper.walletP(), walletP - booking.cancelFeeP);
  });

  /** Each `tap()` asks to cancel a booking, and gives `answer(outcome)` for the airline's reply to it. */
  async function withSlowAirline(t) {
    const shopper = await newShopper();
    const booking = await buy(potli, shopper, 'flight');
    const { providers } = potli.ctx;
    const { airline } = providers;
    const asked = [];
    providers.airline = { cancel: () => new Promise(end => asked.push(end)) };
    t.after(() => (providers.airline = airline));
    async function tap() {
      const replied = cancel(shopper, booking).catch(() => {});
      await eventually(() => assert.equal(asked.length, 1));
      const end = asked.pop();
      return outcome => {
        end({ outcome });
        return replied;
      };
    }
    return { shopper, booking, tap };
  }

  test('a cancellation that the airline confirms after refusing its repeat is refunded', async t => {
    const { shopper, booking, tap } = await withSlowAirline(t);
    const [answerFirst, answerRepeat] = [await tap(), await tap()];
    await answerRepeat('failed');
    await answerFirst('success');
    assert.equal((await booking.read()).status, 'cancelled');
    assert.equal(await shopper.walletP(), walletP - booking.cancelFeeP);
  });

  test('the late refusal of an earlier request does not end a newer one', async t => {
    const { booking, tap } = await withSlowAirline(t);
    const [answerFirst, answerRepeat] = [await tap(), await tap()];
    await answerFirst('failed');
    const answerNewer = await tap();
    await answerNewer('pending');
    await answerRepeat('failed');
    assert.equal((await booking.read()).status, 'cancelling');
  });

  test('a flight cannot be cancelled unpaid or after departure, and ends as flown', async () => {
    const shopper = await newShopper();
    await assert.rejects(
      cancel(shopper, await prepare(potli, shopper, 'flight')),
      { code: 'notBooked' },
    );
    const booking = await buy(potli, shopper, 'flight');
    await potli.advance((new Date(booking.segments[0].depart) - now()) / 1000);
    await assert.rejects(cancel(shopper, booking), { code: 'flightDeparted' });
    await potli.advance(DAY_S);
    assert.equal((await booking.read()).status, 'flown');
  });
});
