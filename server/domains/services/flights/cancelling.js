import { cancellationRefundP } from '../../../../rules/flights.js';
import { addSeconds } from '../../../../rules/time.js';
import { conflict } from '../../../platform/errors.js';
import {
  askAgainLater,
  askPartner,
  deliver,
  findPartnerOrder,
  getPartnerOrder,
  movePartnerOrder,
  withoutPartner,
} from '../partnerOrders/index.js';
import { hasDeparted, orderKind } from './bookings.js';
import { mailCancellation } from './ticketMail.js';

// The request asks the airline itself. The job takes over if that brings no answer.
const FOLLOW_AFTER_S = 15;

async function refundCancelled(ctx, booking) {
  const amountP = cancellationRefundP(booking.details);
  const cancelled = await movePartnerOrder(ctx, booking, {
    status: 'cancelled',
    refund: { amountP, reason: 'cancelled' },
    notice: 'flightCancelled',
  });
  if (cancelled) {
    await mailCancellation(ctx, cancelled);
  }
}

const keepTicket = (ctx, booking) =>
  movePartnerOrder(ctx, booking, {
    status: 'success',
    notice: 'flightNotCancelled',
  });

const isSameRequest = (asked, latest) =>
  latest.status === 'cancelling' &&
  latest.statusAt.getTime() === asked.statusAt.getTime();

/** Answers can cross. A cancellation is final, but a refusal ends only the request that it answers. */
const applyAnswer = (ctx, asked, outcome) =>
  ctx.db.transactionFor(asked.userId, async () => {
    const latest = await getPartnerOrder(ctx, orderKind, asked);
    if (outcome === 'success' && latest.status !== 'cancelled') {
      await refundCancelled(ctx, latest);
    } else if (isSameRequest(asked, latest)) {
      await keepTicket(ctx, latest);
    }
  });

export async function followCancellation(ctx, key) {
  const booking = await findPartnerOrder(ctx, orderKind, key);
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
  if (!['success', 'failed'].includes(outcome)) {
    return askAgainLater(ctx, booking);
  }
  await applyAnswer(ctx, booking, outcome);
  return null;
}

export const cancelWithoutAirline = withoutPartner(
  orderKind,
  'cancelling',
  refundCancelled,
);

async function recordRequest(ctx, key) {
  const booking = await getPartnerOrder(ctx, orderKind, key);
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
  await movePartnerOrder(ctx, booking, { status: 'cancelling' });
  await ctx.jobs.enqueue('flight.cancel', key, {
    at: addSeconds(ctx.clock.now(), FOLLOW_AFTER_S),
  });
}

/** Nothing is refunded until the airline has cancelled. Asking again changes nothing. */
export async function cancelBooking(ctx, key) {
  // One that was paid a moment ago may not have its ticket yet.
  await deliver(ctx, orderKind, key);
  await ctx.db.transactionFor(key.userId, () => recordRequest(ctx, key));
  await followCancellation(ctx, key);
  const booking = await getPartnerOrder(ctx, orderKind, key);
  if (booking.status === 'success') {
    throw conflict(
      'cancellationRefused',
      'The airline would not cancel this booking. Your ticket still stands.',
    );
  }
  return booking;
}
