import * as Routes from '../../constants/routes.js';
import { AirportsScreen } from './AirportsScreen';
import { BookingScreen } from './BookingScreen';
import { FlightSearchScreen } from './FlightSearchScreen';
import { ResultsScreen } from './ResultsScreen';
import { TripScreen } from './TripScreen';
import { TripsScreen } from './TripsScreen';

export { purposes } from './purpose';

export const screens = {
  [Routes.FlightSearch]: FlightSearchScreen,
  [Routes.Airports]: AirportsScreen,
  [Routes.FlightResults]: ResultsScreen,
  [Routes.Booking]: BookingScreen,
  [Routes.Trips]: TripsScreen,
  [Routes.Trip]: TripScreen,
};
