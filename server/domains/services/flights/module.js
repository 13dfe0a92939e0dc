import { defineModule } from '../../../platform/defineModule.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import { findUpcoming, listCancellable, offer } from './bookings.js';
import { followCancellation } from './cancelling.js';
import { routes } from './routes.js';

const { purposes, jobs } = purposeFor(offer);

const flightOpen = async (ctx, userId) =>
  (await unanswered(offer)(ctx, userId)) ?? findUpcoming(ctx, userId);

export default defineModule({
  needs: ['bank', 'airline'],
  routes,
  purposes,
  jobs: { ...jobs, 'flight.cancel': followCancellation },
  deletion: { obstacles: { flightOpen } },
  on: { cancellablePurchases: listCancellable },
  mailedNotices: ['flightCancelled'],
  wording: new URL('wording/', import.meta.url),
});
