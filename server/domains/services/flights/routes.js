import {
  checkAccompanied,
  checkFlightDay,
  parseAirport,
  parseDestination,
  parseTravellerName,
  sortFlights,
} from '../../../../rules/flights.js';
import { parseEmail } from '../../../../rules/typedInput.js';
import { parseField } from '../../../platform/errors.js';
import { idParams, listOf } from '../../../platform/schemas.js';
import { partnerOrderRoutes } from '../partnerOrders/index.js';
import {
  bookingView,
  createBooking,
  hasDeparted,
  orderKind,
} from './bookings.js';
import { cancelBooking } from './cancelling.js';
import { booking, bookingRequest, flight, flightQuery } from './schemas.js';

function readSearch({ clock }, query) {
  const from = parseField(query, 'from', parseAirport);
  return {
    from,
    to: parseField(query, 'to', typed => parseDestination(typed, from)),
    date: parseField(query, 'date', day => checkFlightDay(day, clock.now())),
    cabin: query.cabin,
    seats: query.passengers,
  };
}

function readPassenger({ name, age }, index) {
  const field = `passengers.${index}.name`;
  return {
    name: parseField({ [field]: name }, field, parseTravellerName),
    age,
  };
}

const readBooking = body => ({
  ...body,
  passengers: parseField(body, 'passengers', party =>
    checkAccompanied(party.map(readPassenger)),
  ),
  email: body.email && parseField(body, 'email', parseEmail),
});

export function routes(app, ctx) {
  const view = order => bookingView(ctx, order);

  app.get(
    '/flights',
    {
      schema: {
        summary:
          'The flights between two airports on a day, with fares for the whole party',
        querystring: flightQuery,
        response: { 200: listOf(flight) },
      },
    },
    async ({ query }) => {
      const flights = await ctx.providers.airline.searchFlights(
        readSearch(ctx, query),
      );
      const onSale = flights.filter(each => !hasDeparted(ctx, each));
      return { items: sortFlights(onSale, query.sort) };
    },
  );

  app.post(
    '/bookings',
    {
      schema: {
        summary:
          'Check the fare and prepare a booking, to pay with the purpose “flight”',
        body: bookingRequest,
        response: { 200: booking },
      },
    },
    async ({ userId, body }) =>
      view(await createBooking(ctx, userId, readBooking(body))),
  );

  app.post(
    '/bookings/:id/cancel',
    {
      schema: {
        summary: 'Cancel a booking, and refund the fare less the airline’s fee',
        params: idParams,
        response: { 200: booking },
      },
    },
    async ({ userId, params: { id } }) =>
      view(await cancelBooking(ctx, { userId, id })),
  );

  partnerOrderRoutes(app, ctx, {
    kind: orderKind,
    noun: 'booking',
    schema: booking,
    view,
  });
}
