import { findAirports } from '@potli/rules/airports.js';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components';
import { BandedList } from '../../components/BandedList';
import { PickerScreen } from '../../components/PickerScreen';
import * as Routes from '../../constants/routes.js';

export function AirportsScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('flights');
  const { end } = route.params;
  const rowOf = ({ code, city, otherNames }) => (
    <ListRow
      title={city[i18n.language]}
      subtitle={otherNames}
      right={<Text variant="strong">{code}</Text>}
      onPress={() =>
        navigation.popTo(Routes.FlightSearch, { [end]: code }, { merge: true })
      }
    />
  );
  return (
    <PickerScreen title={t(`ends.${end}`)} searchLabel={t('airports.search')}>
      {searched => (
        <BandedList
          band={{ icon: 'airport', title: t('airports.title') }}
          rows={findAirports(searched)}
          keyOf={({ code }) => code}
          renderRow={rowOf}
          empty={{ title: t('airports.none'), message: t('airports.noneHint') }}
        />
      )}
    </PickerScreen>
  );
}
