import { AIRPORTS } from '../../../rules/airports.js';
import { CABINS, checkFlightDay, journeyOf } from '../../../rules/flights.js';
import { tryParse } from '../../../rules/tryParse.js';
import { partnerStandIn } from '../../support/partner.js';
import { seededRandom } from '../../support/random.js';
import { flightsOn } from './timetable.js';

const PNR_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const searchFlights = (desk, search) =>
  flightsOn(search)
    .filter(flight => journeyOf(flight).depart > desk.clock.now())
    .map(flight => ({ ...flight, fareP: desk.priceOf(flight.fareP) }));

function getFlight(desk, { flightId, seats }) {
  const [from, to, date, cabin] = flightId.split('_');
  const isFlown =
    AIRPORTS.has(from) &&
    AIRPORTS.has(to) &&
    from !== to &&
    CABINS.includes(cabin) &&
    tryParse(day => checkFlightDay(day, desk.clock.now()), date).value;
  const flights = isFlown
    ? searchFlights(desk, { from, to, date, cabin, seats })
    : [];
  return flights.find(({ id }) => id === flightId) ?? null;
}

const book = (desk, order) =>
  desk.takeOrder(order, () => {
    const flight = getFlight(desk, {
      ...order,
      seats: order.passengers.length,
    });
    const random = seededRandom(order.orderId);
    return (
      flight?.fareP === order.fareP &&
      Array.from({ length: 6 }, () => random.pick(PNR_CHARACTERS)).join('')
    );
  });

function cancel({ orders, behaviour }, { orderId, pnr }) {
  const order = orders.get(orderId);
  if (order?.ref !== pnr || (behaviour.fails && !order.isCancelled)) {
    return { outcome: 'failed' };
  }
  orders.set(orderId, { ...order, isCancelled: true });
  return { outcome: 'success' };
}

export default partnerStandIn('airline', {
  searchFlights,
  getFlight,
  book,
  cancel,
});
