import { partnerOrderPurpose } from '../../components/partnerOrder/purpose';
import * as Routes from '../../constants/routes.js';

export const purposes = {
  flight: partnerOrderPurpose({
    path: '/bookings',
    namespace: 'flights',
    route: Routes.Trip,
    tile: {
      route: Routes.FlightSearch,
      feature: 'flights',
      place: 3,
      // It leads to the tickets, which are kept for an airport with no signal.
      needsNetwork: false,
    },
  }),
};
