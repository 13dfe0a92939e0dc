import { defineModule } from '../../../platform/defineModule.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import {
  listCancellable,
  listUpcoming,
  mailHeldTickets,
  orderKind,
} from './bookings.js';
import { cancelWithoutAirline, followCancellation } from './cancelling.js';
import { routes } from './routes.js';

const { purposes, jobs, jobsWhenOff } = purposeFor(orderKind);

const flightOpen = async (ctx, userId) =>
  (await unanswered(orderKind)(ctx, userId)) ??
  (await listUpcoming(ctx, userId))[0];

export default defineModule({
  needs: ['gateway', 'airline'],
  routes,
  purposes,
  jobs: { ...jobs, 'flight.cancel': followCancellation },
  jobsWhenOff: { ...jobsWhenOff, 'flight.cancel': cancelWithoutAirline },
  deletion: { obstacles: { flightOpen } },
  on: {
    cancellablePurchases: listCancellable,
    emailConfirmed: mailHeldTickets,
  },
  wording: new URL('wording/', import.meta.url),
});
