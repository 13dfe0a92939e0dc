import { purposeFor } from '../purchases/index.js';
import { offer } from './bookings.js';
import { followCancellation } from './cancelling.js';
import { notices } from './notices.js';
import { routes } from './routes.js';

const { purposes, jobs } = purposeFor(offer);

export default {
  needs: ['bank', 'airline'],
  routes,
  purposes,
  jobs: { ...jobs, 'flight.cancel': followCancellation },
  notices,
  mailedNotices: ['flightCancelled'],
};
