import { formatRupees } from '../../../rules/index.js';
import { addDays, istDay } from '../../../rules/time.js';
import { systemClock } from '../../platform/clock.js';
import { newId } from '../../platform/ids.js';
import { count, object, paise, string } from '../../platform/schemas.js';
import {
  exactly,
  expectOneOrder,
  expectShape,
  finalAnswer,
  isDecided,
  nothing,
  some,
} from '../expectations.js';
import { segment } from './interface.js';

const flight = id =>
  object({
    id,
    airline: string,
    cabin: exactly('economy'),
    segments: some(segment),
    fareP: paise,
    cancelFeeP: count,
  });

async function findFlight(airline) {
  const date = addDays(istDay(systemClock.now()), 30);
  const search = { from: 'DEL', to: 'BOM', date, cabin: 'economy', seats: 1 };
  const [{ id }] = expectShape(
    await airline.searchFlights(search),
    some(flight(string)),
  );
  return expectShape(
    await airline.getFlight({ flightId: id, seats: 1 }),
    flight(exactly(id)),
  );
}

async function bookAndCancel(airline, { phone, name, approve, tell }) {
  const { id: flightId, fareP, cancelFeeP } = await findFlight(airline);
  const [fare, fee] = [fareP, cancelFeeP].map(amountP => formatRupees(amountP));
  await approve(`Book a seat for ${fare}, and cancel it for a fee of ${fee}?`);
  const orderId = newId();
  const passengers = [{ name, age: 30 }];
  const { ref: pnr } = await expectOneOrder(() =>
    airline.book({ orderId, flightId, passengers, fareP, phone }),
  );
  tell(`Booked ${pnr}. Cancelling it.`);

  const cancel = () =>
    airline.cancel({ orderId, pnr, requestedAt: systemClock.now() });
  const cancelled = object({ outcome: exactly('success') });
  expectShape(await finalAnswer(cancel, isDecided), cancelled);
  expectShape(await cancel(), cancelled);
}

export default [
  {
    title: 'searches Delhi to Mumbai in 30 days, and prices one flight again',
    run: findFlight,
  },
  {
    title: 'knows no flight by a made-up id',
    run: async airline =>
      expectShape(
        await airline.getFlight({ flightId: 'made-up', seats: 1 }),
        nothing,
      ),
  },
  {
    title: 'books one seat and cancels it, each once though asked twice',
    needs: ['phone', 'name', 'pay'],
    run: bookAndCancel,
  },
];
