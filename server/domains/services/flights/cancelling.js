import { cancellationRefundP } from '../../../../rules/flights.js';
import { addSeconds } from '../../../../rules/time.js';
import { conflict } from '../../../platform/errors.js';
import {
  askAgainLater,
  askPartner,
  deliver,
  findPurchase,
  getPurchase,
  movePurchase,
} from '../partnerOrders/index.js';
import { hasDeparted, offer } from './bookings.js';

// The request asks the airline itself. The job takes over if that brings no answer.
const FOLLOW_AFTER_S = 15;

export async function followCancellation(ctx, key) {
  const booking = await findPurchase(ctx, offer, key);
  if (booking?.status !== 'cancelling') {
    return null;
  }
  const { outcome } = await askPartner(
    ctx.providers.airline.cancel({
      orderId: booking.id,
      pnr: booking.partnerRef,
      requestedAt: booking.statusAt,
    }),
  );
  const amountP = cancellationRefundP(booking.details);
  const ending = {
    success: {
      status: 'cancelled',
      refund: { amountP, reason: 'cancelled' },
      notice: 'flightCancelled',
    },
    failed: { status: 'success', notice: 'flightNotCancelled' },
  }[outcome];
  if (!ending) {
    return askAgainLater(ctx, booking);
  }
  await movePurchase(ctx, booking, ending);
  return null;
}

async function recordRequest(ctx, key) {
  const booking = await getPurchase(ctx, offer, key);
  if (['cancelling', 'cancelled'].includes(booking.status)) {
    return;
  }
  if (booking.status !== 'success') {
    throw conflict('notBooked', 'This booking has no ticket to cancel.');
  }
  if (hasDeparted(ctx, booking.details)) {
    throw conflict(
      'flightDeparted',
      'A flight cannot be cancelled after its departure.',
    );
  }
  await movePurchase(ctx, booking, { status: 'cancelling' });
  await ctx.jobs.enqueue('flight.cancel', key, {
    at: addSeconds(ctx.clock.now(), FOLLOW_AFTER_S),
  });
}

/** Nothing is refunded until the airline has cancelled. Asking again changes nothing. */
export async function cancelBooking(ctx, key) {
  // One that was paid a moment ago may not have its ticket yet.
  await deliver(ctx, offer, key);
  await ctx.db.transactionFor(key.userId, () => recordRequest(ctx, key));
  await followCancellation(ctx, key);
  const booking = await getPurchase(ctx, offer, key);
  if (booking.status === 'success') {
    throw conflict(
      'cancellationRefused',
      'The airline would not cancel this booking. Your ticket still stands.',
    );
  }
  return booking;
}
