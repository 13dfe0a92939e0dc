import { formatRupees } from '@potli/rules';
import { FLIGHT_SORTS, routeName, sortFlights } from '@potli/rules/flights.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFlights } from '../../api/flights';
import {
  Card,
  PagedList,
  Row,
  Screen,
  SkeletonRows,
  Text,
  Touchable,
} from '../../components';
import { Segments } from '../../components/Segments';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatDate } from '../../utils/dates';
import { flightName, Journey } from './Journey';

function FlightCard({ flight, onPress }) {
  const { t } = useTranslation('flights');
  return (
    <Touchable onPress={onPress}>
      <Card paper>
        <Text variant="caption" weight="medium">
          {flightName(flight)}
        </Text>
        <Journey segments={flight.segments} />
        <Row spread wrap>
          <Text variant="caption" color="quiet">
            {t('results.fee', { cancelFeeP: flight.cancelFeeP })}
          </Text>
          <Text variant="heading">{formatRupees(flight.fareP)}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}

export function ResultsScreen({ navigation, route }) {
  const { party, ...search } = route.params;
  const { t, i18n } = useTranslation('flights');
  const query = useFlights(search);
  useRefetchOnFocus(query);
  const [sort, setSort] = useState('price');
  const facts = [
    formatDate(search.date),
    t(`cabins.${search.cabin}`),
    t('fare.for', { count: search.passengers }),
  ];
  const book = flight =>
    navigation.navigate(Routes.Booking, {
      flight,
      seats: search.passengers,
      party,
    });

  return (
    <Screen title={routeName(search, i18n.language)} scroll={false}>
      <View style={styles.bar}>
        <Text variant="caption" weight="medium" align="center">
          {facts.join(' · ')}
        </Text>
        <Segments
          choices={FLIGHT_SORTS}
          chosen={sort}
          labelOf={each => t(`results.sorts.${each}`)}
          onChoose={setSort}
        />
      </View>
      <PagedList
        key={sort}
        query={query}
        data={sortFlights(query.data?.items ?? [], sort)}
        renderItem={({ item }) => (
          <FlightCard flight={item} onPress={() => book(item)} />
        )}
        skeleton={<SkeletonRows count={4} height={130} />}
        empty={{
          icon: 'airplane-off',
          title: t('results.none'),
          message: t('results.noneHint'),
          action: { label: t('results.change'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingTop: space.md, paddingHorizontal: space.gutter },
});
