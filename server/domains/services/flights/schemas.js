import {
  CABINS,
  FLIGHT_SORTS,
  MAX_AGE,
  MAX_PASSENGERS,
  MIN_AGE,
} from '../../../../rules/flights.js';
import {
  array,
  boolean,
  count,
  day,
  enumOf,
  integer,
  MAX_AMOUNT_P,
  nullable,
  object,
  paise,
  string,
  text,
} from '../../../platform/schemas.js';
import { segment } from '../../../providers/airline/interface.js';
import { partnerOrderSchema } from '../partnerOrders/index.js';

export const flightQuery = object(
  { from: text(40), to: text(40), date: day },
  {
    passengers: { ...integer(1, MAX_PASSENGERS), default: 1 },
    cabin: { ...enumOf(CABINS), default: 'economy' },
    sort: { ...enumOf(FLIGHT_SORTS), default: 'price' },
  },
);

const passenger = object({ name: text(200), age: integer(MIN_AGE, MAX_AGE) });
const passengers = { ...array(passenger, MAX_PASSENGERS), minItems: 1 };

export const bookingRequest = object(
  { flightId: text(1000), passengers },
  { email: text(300), fareP: paise, cancelFeeP: integer(0, MAX_AMOUNT_P) },
);

const flightFields = {
  airline: string,
  cabin: string,
  segments: array(segment),
  fareP: count,
  cancelFeeP: count,
};

export const flight = object({ id: string, ...flightFields });

export const booking = partnerOrderSchema({
  ...flightFields,
  passengers,
  email: nullable(string),
  pnr: nullable(string),
  canCancel: boolean,
});
