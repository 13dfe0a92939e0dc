import { cityOf } from '@potli/rules/airports.js';
import { journeyOf, routeName } from '@potli/rules/flights.js';
import { istDay } from '@potli/rules/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Divider, Row, Text } from '../../components';
import { space } from '../../constants/theme';
import { formatDate, formatShortDate, formatTime } from '../../utils/dates';

export const flightName = ({ airline, segments }) =>
  `${airline} · ${segments.map(({ flightNo }) => flightNo).join(', ')}`;

const Remark = props => <Text variant="caption" color="quiet" {...props} />;

function End({ time, place, align }) {
  return (
    <View style={styles.end}>
      <Text variant="heading" align={align}>
        {formatTime(time)}
      </Text>
      <Remark align={align}>{place}</Remark>
    </View>
  );
}

/** Take-off, length and landing, of one segment or of several in a row. */
export function Journey({ segments }) {
  const { t, i18n } = useTranslation('flights');
  const { from, to, depart, arrive } = journeyOf({ segments });
  const minutes = Math.round((arrive - depart) / 60_000);
  const stops = segments
    .slice(1)
    .map(segment => cityOf(segment.from, i18n.language));
  const landsSameDay = istDay(arrive) === istDay(depart);
  return (
    <Row gap="md">
      <End time={depart} place={from} />
      <View style={styles.between}>
        <Remark align="center">
          {t('length', {
            hours: Math.floor(minutes / 60),
            minutes: minutes % 60,
          })}
        </Remark>
        <Divider />
        <Remark align="center">
          {stops.length ? t('via', { stops: stops.join(', ') }) : t('nonStop')}
        </Remark>
      </View>
      <End
        time={arrive}
        place={landsSameDay ? to : `${to} · ${formatShortDate(arrive)}`}
        align="right"
      />
    </Row>
  );
}

export function Itinerary({ flight }) {
  const { t, i18n } = useTranslation('flights');
  const journey = journeyOf(flight);
  return (
    <BandedCard
      divided
      icon="airplane"
      title={routeName(journey, i18n.language)}
      note={formatDate(journey.depart)}
    >
      {flight.segments.map(segment => (
        <View key={segment.from} accessible style={styles.segment}>
          <Remark>
            {[
              flight.airline,
              segment.flightNo,
              t(`cabins.${flight.cabin}`),
            ].join(' · ')}
          </Remark>
          <Journey segments={[segment]} />
        </View>
      ))}
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  end: { minWidth: 76 },
  between: { flex: 1 },
  segment: { gap: space.sm, paddingVertical: space.md },
});
