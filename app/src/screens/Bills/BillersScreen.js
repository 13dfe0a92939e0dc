import { findBillers } from '@potli/rules/bills.js';
import { useTranslation } from 'react-i18next';
import { useBillers } from '../../api/bills';
import { Avatar, ListRow } from '../../components';
import { BandedList } from '../../components/BandedList';
import { PickerScreen } from '../../components/PickerScreen';
import { BILL_ICONS } from '../../constants/billIcons';
import * as Routes from '../../constants/routes.js';

export function BillersScreen({ navigation, route }) {
  const { t } = useTranslation('bills');
  const { category } = route.params;
  const query = useBillers(category);
  const rowOf = biller => (
    <ListRow
      left={<Avatar ground="paper" name={biller.name} size={40} />}
      title={biller.name}
      subtitle={biller.area}
      onPress={() => navigation.navigate(Routes.PayBill, { biller })}
    />
  );
  const empty = { title: t('billers.none'), message: t('billers.noneHint') };
  return (
    <PickerScreen
      title={t(`categories.${category}`)}
      searchLabel={t('billers.search')}
    >
      {searched => (
        <BandedList
          band={{ icon: BILL_ICONS[category], title: t('billers.title') }}
          rows={findBillers(query.data ?? [], searched)}
          keyOf={({ id }) => id}
          renderRow={rowOf}
          query={query}
          empty={empty}
        />
      )}
    </PickerScreen>
  );
}
