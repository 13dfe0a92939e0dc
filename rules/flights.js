import { AIRPORTS, cityOf } from './airports.js';
import { Refusal } from './refusal.js';
import { addDays, istDay } from './time.js';
import { cleanTyped, parseName } from './typedInput.js';

export const CABINS = ['economy', 'business'];
export const MAX_PASSENGERS = 9;
// Every traveller takes a seat. An infant on a lap is added with the airline.
export const MIN_AGE = 2;
export const MAX_AGE = 120;
const FLIES_ALONE_FROM = 12;
const ADULT_FROM = 18;
const DAYS_ON_SALE = 365;

export const lastFlightDay = now => addDays(istDay(now), DAYS_ON_SALE);

export function parseAirport(text) {
  const code = cleanTyped(text).toUpperCase();
  if (!AIRPORTS.has(code)) {
    throw new Refusal(
      'badAirport',
      'Give the code of an Indian airport, such as DEL.',
    );
  }
  return code;
}

export function parseDestination(text, from) {
  const code = parseAirport(text);
  if (code === from) {
    throw new Refusal(
      'sameAirport',
      'Choose a different airport from the one you leave.',
    );
  }
  return code;
}

export function checkFlightDay(day, now) {
  if (day < istDay(now)) {
    throw new Refusal('pastDate', 'Choose today or a later date.');
  }
  if (day > lastFlightDay(now)) {
    throw new Refusal('dateTooFar', 'Flights are sold up to a year ahead.');
  }
  return day;
}

export function parseAge(text) {
  const age = Number(
    /^(\d{1,3}) ?(?:y|yrs?|years?|साल|वर्ष)?$/i.exec(cleanTyped(text))?.[1],
  );
  if (!(age >= MIN_AGE && age <= MAX_AGE)) {
    throw new Refusal('badAge', `Enter an age from ${MIN_AGE} to ${MAX_AGE}.`);
  }
  return age;
}

/** A name as a photo ID could show it, in any script. */
export function parseTravellerName(text) {
  const name = parseName(text);
  if (!/^(?=.{2})\p{L}[\p{L}\p{M} .,'’/-]*$/u.test(cleanTyped(name))) {
    throw new Refusal(
      'badTravellerName',
      'Enter the name in letters, as on the photo ID.',
    );
  }
  return name;
}

export function checkAccompanied(passengers) {
  const ages = passengers.map(({ age }) => age);
  if (Math.min(...ages) < FLIES_ALONE_FROM && Math.max(...ages) < ADULT_FROM) {
    throw new Refusal(
      'adultNeeded',
      `A child under ${FLIES_ALONE_FROM} must fly with someone aged ${ADULT_FROM} or over.`,
    );
  }
  return passengers;
}

/** The whole journey of a flight or a booking, from its first take-off to its last landing. */
export function journeyOf({ segments }) {
  const [first] = segments;
  const last = segments[segments.length - 1];
  return {
    from: first.from,
    to: last.to,
    depart: new Date(first.depart),
    arrive: new Date(last.arrive),
  };
}

export const routeName = ({ from, to }, language) =>
  `${cityOf(from, language)} – ${cityOf(to, language)}`;

export const cancellationRefundP = ({ fareP, cancelFeeP }) =>
  Math.max(fareP - cancelFeeP, 0);

const byPrice = (a, b) => a.fareP - b.fareP;
const byTime = (a, b) => journeyOf(a).depart - journeyOf(b).depart;
const ORDERS = {
  price: (a, b) => byPrice(a, b) || byTime(a, b),
  time: (a, b) => byTime(a, b) || byPrice(a, b),
};

export const FLIGHT_SORTS = Object.keys(ORDERS);

export const sortFlights = (flights, sort) => [...flights].sort(ORDERS[sort]);
