import { cityOf } from '@potli/rules/airports.js';
import { journeyOf, routeName } from '@potli/rules/flights.js';
import { istDay } from '@potli/rules/time.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Divider, Row, StatusPill, Text } from '../../components';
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

function lengthOf(start, end, t) {
  const minutes = Math.round((new Date(end) - new Date(start)) / 60_000);
  return t('length', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

function Leg({ leg: { from, to, depart, arrive }, remark }) {
  const { t } = useTranslation('flights');
  const landsSameDay = istDay(arrive) === istDay(depart);
  return (
    <Row gap="xs">
      <End time={depart} place={from} />
      <View style={styles.between}>
        <Remark align="center">{lengthOf(depart, arrive, t)}</Remark>
        <Divider />
        <Remark align="center">{remark}</Remark>
      </View>
      <End
        time={arrive}
        place={landsSameDay ? to : `${to} · ${formatShortDate(arrive)}`}
        align="right"
      />
    </Row>
  );
}

export function Journey({ segments }) {
  const { t, i18n } = useTranslation('flights');
  const stops = segments
    .slice(1)
    .map(({ from }) => cityOf(from, i18n.language))
    .join(', ');
  return (
    <Leg
      leg={journeyOf({ segments })}
      remark={stops ? t('via', { stops }) : t('nonStop')}
    />
  );
}

function Layover({ before, after }) {
  const { t, i18n } = useTranslation('flights');
  const facts = {
    city: cityOf(after.from, i18n.language),
    length: lengthOf(before.arrive, after.depart, t),
  };
  return <StatusPill label={t('layover', facts)} style={styles.layover} />;
}

export function Itinerary({ flight: { airline, cabin, segments } }) {
  const { t, i18n } = useTranslation('flights');
  const journey = journeyOf({ segments });
  return (
    <BandedCard
      icon="airplane"
      title={routeName(journey, i18n.language)}
      note={formatDate(journey.depart)}
    >
      <Remark>{[airline, t(`cabins.${cabin}`)].join(' · ')}</Remark>
      {segments.map((segment, index) => (
        <Fragment key={segment.from}>
          {index > 0 && (
            <Layover before={segments[index - 1]} after={segment} />
          )}
          <Leg leg={segment} remark={segment.flightNo} />
        </Fragment>
      ))}
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  end: { minWidth: 88, maxWidth: '33%' },
  between: { flex: 1, gap: 2 },
  layover: { alignSelf: 'center' },
});
