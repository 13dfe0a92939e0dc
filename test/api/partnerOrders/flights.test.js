import assert from 'node:assert/strict';
import { test } from 'node:test';
import { confirmEmail, giveEmail } from '../../../harness/email.js';
import { eventually } from '../../../harness/eventually.js';
import {
  buy,
  flightsPath,
  prepare,
  TRAVELLERS,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { rupees } from '../../../rules/money.js';
import { addDays, DAY_S, istDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';
import { refused } from './refused.js';

const potli = await potliForTests();
const now = () => potli.ctx.clock.now();
const walletP = rupees(90_000);
const newShopper = () => potli.shopper({ walletP });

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
    whilePartner(potli, 'airline', { priceRiseP: 100 }, () => book({ fareP })),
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
