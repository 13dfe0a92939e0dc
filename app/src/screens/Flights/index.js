import * as Routes from '../../constants/routes.js';

export { purposes } from './purpose';

export const screens = {
  [Routes.FlightSearch]: () =>
    require('./FlightSearchScreen').FlightSearchScreen,
  [Routes.Airports]: () => require('./AirportsScreen').AirportsScreen,
  [Routes.FlightResults]: () => require('./ResultsScreen').ResultsScreen,
  [Routes.Booking]: () => require('./BookingScreen').BookingScreen,
  [Routes.Trips]: () => require('./TripsScreen').TripsScreen,
  [Routes.Trip]: () => require('./TripScreen').TripScreen,
};
