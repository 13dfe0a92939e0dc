import { journeyOf } from '@potli/rules/flights.js';
import { addDays, istDay } from '@potli/rules/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import * as Routes from '../../constants/routes.js';

/** Opens the search with the route turned round, for the same travellers. */
export function FlightBack({ booking }) {
  const { t } = useTranslation('flights');
  const navigation = useNavigation();
  const { passengers, email, cabin } = booking;

  function search() {
    const { from, to, arrive } = journeyOf(booking);
    navigation.push(Routes.FlightSearch, {
      from: to,
      to: from,
      date: addDays(istDay(new Date(Math.max(arrive, Date.now()))), 1),
      passengers: passengers.length,
      cabin,
      party: { passengers, email },
    });
  }

  return (
    <Button
      needsNetwork
      variant="secondary"
      icon="airplane-takeoff"
      label={t('trip.flyBack')}
      onPress={search}
    />
  );
}
