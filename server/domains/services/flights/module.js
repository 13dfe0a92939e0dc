import { defineModule } from '../../../platform/defineModule.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import { findUpcoming, listCancellable, orderKind } from './bookings.js';
import { cancelWithoutAirline, followCancellation } from './cancelling.js';
import { routes } from './routes.js';

const { purposes, jobs, jobsWhenOff } = purposeFor(orderKind);

const flightOpen = async (ctx, userId) =>
  (await unanswered(orderKind)(ctx, userId)) ?? findUpcoming(ctx, userId);

export default defineModule({
  needs: ['bank', 'airline'],
  routes,
  purposes,
  jobs: { ...jobs, 'flight.cancel': followCancellation },
  jobsWhenOff: { ...jobsWhenOff, 'flight.cancel': cancelWithoutAirline },
  deletion: { obstacles: { flightOpen } },
  on: { cancellablePurchases: listCancellable },
  wording: new URL('wording/', import.meta.url),
});
