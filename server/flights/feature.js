import { purposeFor, unanswered } from '../purchases/index.js';
import { findUpcoming, offer } from './bookings.js';
import { followCancellation } from './cancelling.js';
import { notices } from './notices.js';
import { routes } from './routes.js';

const { purposes, jobs } = purposeFor(offer);

const flightOpen = async (ctx, userId) =>
  (await unanswered(offer)(ctx, userId)) ?? findUpcoming(ctx, userId);

export default {
  needs: ['bank', 'airline'],
  routes,
  purposes,
  jobs: { ...jobs, 'flight.cancel': followCancellation },
  deletion: { obstacles: { flightOpen } },
  notices,
  mailedNotices: ['flightCancelled'],
};
