import { cityOf } from '@potli/rules/airports.js';
import {
  CABINS,
  checkFlightDay,
  lastFlightDay,
  MAX_PASSENGERS,
  MIN_AGE,
  parseDestination,
} from '@potli/rules/flights.js';
import { addDays, istDay } from '@potli/rules/time.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BandedCard, Button, Card, ListRow, Screen } from '../../components';
import { DayField } from '../../components/DayField';
import { Segments } from '../../components/Segments';
import { SelectField } from '../../components/SelectField';
import { Stepper } from '../../components/Stepper';
import * as Routes from '../../constants/routes.js';
import { haptics } from '../../device/haptics';
import { errorMessage } from '../../i18n';

function faultsIn({ from, to, date }, now) {
  const faultOf = (check, value) => {
    const { refusal } = tryParse(check, value);
    return refusal && errorMessage(refusal);
  };
  return {
    to: faultOf(code => parseDestination(code, from), to),
    date: faultOf(day => checkFlightDay(day, now), date),
  };
}

// The search lives in the route's params, which is also how the list of airports answers.
export function FlightSearchScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('flights');
  const [now, setNow] = useState(() => new Date());
  const search = {
    from: 'DEL',
    to: 'BOM',
    date: addDays(istDay(now), 1),
    passengers: 1,
    cabin: 'economy',
    ...route.params,
  };
  const faults = faultsIn(search, now);
  const set = field => value => navigation.setParams({ [field]: value });

  function findFlights() {
    const pressedAt = new Date();
    navigation.setParams(search);
    setNow(pressedAt);
    if (Object.values(faultsIn(search, pressedAt)).some(Boolean)) {
      haptics.error();
    } else {
      navigation.navigate(Routes.FlightResults, search);
    }
  }

  const airportField = (end, icon) => (
    <SelectField
      icon={icon}
      label={t(`ends.${end}`)}
      value={`${cityOf(search[end], i18n.language)} · ${search[end]}`}
      error={faults[end]}
      onPress={() => navigation.navigate(Routes.Airports, { end })}
    />
  );
  const swap = {
    label: t('search.swap'),
    onPress: () => navigation.setParams({ from: search.to, to: search.from }),
  };

  return (
    <Screen
      title={t('title')}
      footer={
        <Button needsNetwork label={t('search.find')} onPress={findFlights} />
      }
    >
      <BandedCard icon="airplane" title={t('search.oneWay')} action={swap}>
        {airportField('from', 'airplane-takeoff')}
        {airportField('to', 'airplane-landing')}
        <DayField
          label={t('search.date')}
          day={search.date}
          firstDay={istDay(now)}
          lastDay={lastFlightDay(now)}
          error={faults.date}
          onChange={set('date')}
        />
      </BandedCard>
      <BandedCard icon="seat-passenger" title={t('search.seats')}>
        <ListRow
          title={t('travellers')}
          subtitle={t('search.ages', { age: MIN_AGE })}
          right={
            <Stepper
              label={t('travellers')}
              value={search.passengers}
              min={1}
              max={MAX_PASSENGERS}
              onChange={set('passengers')}
            />
          }
        />
        <Segments
          choices={CABINS}
          chosen={search.cabin}
          labelOf={cabin => t(`cabins.${cabin}`)}
          onChoose={set('cabin')}
        />
      </BandedCard>
      <Card paper divided>
        <ListRow
          icon="ticket-confirmation-outline"
          title={t('trips.title')}
          subtitle={t('trips.hint')}
          onPress={() => navigation.navigate(Routes.Trips)}
        />
      </Card>
    </Screen>
  );
}
