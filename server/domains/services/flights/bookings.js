import { journeyOf, routeName } from '../../../../rules/flights.js';
import { conflict } from '../../../platform/errors.js';
import { getUser } from '../../identity/index.js';
import {
  createPartnerOrder,
  partnerOrderView,
} from '../partnerOrders/index.js';
import { mailTicket } from './ticketMail.js';

export const hasDeparted = ({ clock }, flight) =>
  journeyOf(flight).depart <= clock.now();

function checkOnSale(ctx, flight) {
  if (!flight || hasDeparted(ctx, flight)) {
    throw conflict(
      'flightGone',
      'This flight is no longer on sale. Choose another.',
    );
  }
}

export const orderKind = {
  purpose: 'flight',
  notices: { success: 'flightBooked', failed: 'flightFailed' },
  subjectOf({ details }) {
    const { from, to } = journeyOf(details);
    return { from, to };
  },
  checkPayable: (ctx, { details }) => checkOnSale(ctx, details),
  send(ctx, { id, details }) {
    const { flightId, passengers, fareP, phone, email } = details;
    return ctx.providers.airline.book({
      orderId: id,
      flightId,
      passengers,
      fareP,
      phone,
      email,
    });
  },
  onDelivered: mailTicket,
};

function checkFare({ fareP, cancelFeeP }, shown) {
  if (
    (shown.fareP ?? fareP) !== fareP ||
    (shown.cancelFeeP ?? cancelFeeP) !== cancelFeeP
  ) {
    throw conflict('fareChanged', 'The airline has changed this fare.', {
      fareP,
      cancelFeeP,
    });
  }
}

/** Asks the airline for the fare again, and refuses one that is not what the traveller was shown. */
export async function createBooking(ctx, userId, request) {
  const { flightId, passengers } = request;
  const [flight, user] = await Promise.all([
    ctx.providers.airline.getFlight({ flightId, seats: passengers.length }),
    getUser(ctx, userId),
  ]);
  checkOnSale(ctx, flight);
  checkFare(flight, request);
  const contact = {
    phone: user.phone,
    email: request.email ?? user.givenEmail,
  };
  return createPartnerOrder(ctx, orderKind, {
    userId,
    title: routeName(journeyOf(flight)),
    amountP: flight.fareP,
    details: { ...flight, ...contact, flightId, passengers },
  });
}

export const listUpcoming = ({ db, clock }, userId) => db.many`
  select * from partner_orders
  where user_id = ${userId} and purpose = 'flight' and status = 'success'
    and (details #>> '{segments,-1,arrive}')::timestamptz > ${clock.now()}`;

export async function mailHeldTickets(ctx, { userId, address }) {
  for (const booking of await listUpcoming(ctx, userId)) {
    if (booking.details.email === address) {
      await mailTicket(ctx, booking);
    }
  }
}

export const listCancellable = ({ db, clock }, userId) => db.many`
  select id from partner_orders
  where user_id = ${userId} and purpose = 'flight' and status in ('processing', 'success', 'cancelling')
    and (details #>> '{segments,0,depart}')::timestamptz > ${clock.now()}`;

export function bookingView(ctx, order) {
  const { status, details, partnerRef } = order;
  const isTicketed = status === 'success';
  const hasLanded = journeyOf(details).arrive <= ctx.clock.now();
  return {
    ...partnerOrderView(order),
    ...(isTicketed && { status: hasLanded ? 'flown' : 'booked' }),
    pnr: partnerRef,
    canCancel: isTicketed && !hasDeparted(ctx, details),
  };
}
