import { useTranslation } from 'react-i18next';
import { useTrip } from '../../api/flights';
import { BandedCard, ListRow, Text } from '../../components';
import { PartnerOrderScreen } from '../../components/partnerOrder';
import * as Routes from '../../constants/routes.js';
import { CancelTrip } from './CancelTrip';
import { FareCard, RefundCard } from './FareCard';
import { FlightBack } from './FlightBack';
import { Itinerary } from './Journey';

function TripDetails({ booking }) {
  const { t } = useTranslation('flights');
  const { passengers, status, canCancel } = booking;
  return (
    <>
      <Itinerary flight={booking} />
      {['booked', 'flown'].includes(status) && <FlightBack booking={booking} />}
      <BandedCard
        divided
        icon="account-multiple-outline"
        title={t('travellers')}
      >
        {passengers.map(({ name, age }, index) => (
          <ListRow
            key={index}
            title={name}
            right={<Text color="quiet">{t('trip.age', { age })}</Text>}
          />
        ))}
      </BandedCard>
      {['cancelling', 'cancelled'].includes(status) ? (
        <RefundCard booking={booking} />
      ) : (
        <FareCard
          flight={booking}
          seats={passengers.length}
          canCancel={canCancel}
        />
      )}
      {canCancel && <CancelTrip booking={booking} />}
    </>
  );
}

export function TripScreen({ navigation, route }) {
  const { t } = useTranslation('flights');
  const query = useTrip(route.params.id);
  return (
    <PartnerOrderScreen
      title={t('trip.title')}
      query={query}
      namespace="flights"
      referenceLabel="PNR"
      onDone={() => navigation.popTo(Routes.Trips)}
    >
      {booking => <TripDetails booking={booking} />}
    </PartnerOrderScreen>
  );
}
