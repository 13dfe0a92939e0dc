import { journeyOf, routeName } from '@potli/rules/flights.js';
import { useTranslation } from 'react-i18next';
import { useTrips } from '../../api/flights';
import {
  BandedCard,
  PagedList,
  Row,
  Screen,
  SkeletonRows,
  Text,
  Touchable,
} from '../../components';
import { PartnerOrderPill } from '../../components/partnerOrder';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatDay } from '../../utils/dates';
import { flightName, Journey } from './Journey';

function TripCard({ booking, onPress }) {
  const { t, i18n } = useTranslation('flights');
  const { pnr, status, segments } = booking;
  const journey = journeyOf(booking);
  return (
    <Touchable onPress={onPress}>
      <BandedCard
        icon="airplane"
        title={routeName(journey, i18n.language)}
        note={formatDay(journey.depart)}
      >
        <Text variant="caption" color="quiet">
          {flightName(booking)}
        </Text>
        <Journey segments={segments} />
        <Row spread>
          <Text variant="strong">{pnr ? `PNR ${pnr}` : t('trips.noPnr')}</Text>
          <PartnerOrderPill status={status} />
        </Row>
      </BandedCard>
    </Touchable>
  );
}

export function TripsScreen({ navigation }) {
  const { t } = useTranslation('flights');
  const query = useTrips();
  useRefetchOnFocus(query);
  return (
    <Screen
      title={t('trips.title')}
      scroll={false}
      savedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <TripCard
            booking={item}
            onPress={() => navigation.navigate(Routes.Trip, { id: item.id })}
          />
        )}
        skeleton={<SkeletonRows count={3} height={160} />}
        empty={{
          icon: 'airplane',
          title: t('trips.none'),
          message: t('trips.noneHint'),
          action: {
            label: t('search.find'),
            onPress: () =>
              navigation.popTo(Routes.FlightSearch, {}, { merge: true }),
          },
        }}
      />
    </Screen>
  );
}
