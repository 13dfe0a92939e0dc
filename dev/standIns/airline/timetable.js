import { rupees } from '../../../rules/money.js';
import { addSeconds, MINUTE_S, startOfIstDay } from '../../../rules/time.js';
import { seededRandom } from '../../support/random.js';

// Made up, with the fee in rupees for cancelling one seat.
const AIRLINES = [
  { airline: 'Saras Air', code: 'SRS', fee: 999 },
  { airline: 'Neelkanth Airways', code: 'NLK', fee: 1250 },
  { airline: 'Purvai', code: 'PRV', fee: 750 },
];
const HUBS = ['HYD', 'BOM', 'DEL'];
const FLIGHTS_A_DAY = 8;
const FIRST_MINUTE = 330;
const MINUTES_APART = 135;
const LAYOVER_MINUTES = 75;
const CABIN_FACTORS = { economy: 1, business: 3 };

function flightOf({ from, to, date, cabin, seats }, slot, routeMinutes) {
  const random = seededRandom(`${from}:${to}:${date}:${slot}`);
  const { airline, code, fee } = random.pick(AIRLINES);
  const hub = slot % 4 === 2 && HUBS.find(each => ![from, to].includes(each));
  const stops = hub ? [from, hub, to] : [from, to];
  const legMinutes = hub ? routeMinutes - 30 : routeMinutes;
  const start = FIRST_MINUTE + slot * MINUTES_APART + 5 * random.integer(0, 18);
  const at = minute => addSeconds(startOfIstDay(date), minute * MINUTE_S);
  const seatFare = routeMinutes * (hub ? 22 : 28) + random.integer(300, 2400);
  return {
    id: [from, to, date, cabin, slot].join('_'),
    airline,
    cabin,
    segments: stops.slice(1).map((stop, leg) => {
      const minute = start + leg * (legMinutes + LAYOVER_MINUTES);
      return {
        from: stops[leg],
        to: stop,
        depart: at(minute),
        arrive: at(minute + legMinutes),
        flightNo: `${code} ${random.integer(101, 989)}`,
      };
    }),
    fareP: rupees(seatFare * CABIN_FACTORS[cabin] * seats),
    cancelFeeP: rupees(fee * seats),
  };
}

/** The same flights and fares each time for the same search. */
export function flightsOn(search) {
  const route = [search.from, search.to].sort().join();
  const routeMinutes = 5 * seededRandom(route).integer(18, 30);
  return Array.from({ length: FLIGHTS_A_DAY }, (_, slot) =>
    flightOf(search, slot, routeMinutes),
  );
}
