import { AirportsScreen } from './AirportsScreen';
import { BookingScreen } from './BookingScreen';
import { FlightSearchScreen } from './FlightSearchScreen';
import { ResultsScreen } from './ResultsScreen';
import { TripScreen } from './TripScreen';
import { TripsScreen } from './TripsScreen';

export const screens = {
  FlightSearch: FlightSearchScreen,
  Airports: AirportsScreen,
  FlightResults: ResultsScreen,
  Booking: BookingScreen,
  Trips: TripsScreen,
  Trip: TripScreen,
};
