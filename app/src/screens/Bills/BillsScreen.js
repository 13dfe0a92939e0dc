import { BILL_CATEGORIES } from '@potli/rules/bills.js';
import { useTranslation } from 'react-i18next';
import { useBills } from '../../api/bills';
import { Row, Screen, ServiceTile } from '../../components';
import { RecentPartnerOrders } from '../../components/partnerOrder';
import { BILL_ICONS } from '../../constants/billIcons';
import * as Routes from '../../constants/routes.js';
import { SavedBillers } from './SavedBillers';

const TILE_ROWS = [BILL_CATEGORIES.slice(0, 3), BILL_CATEGORIES.slice(3)];

const describe = ({ category, billerName, consumerNo }) => ({
  icon: BILL_ICONS[category],
  name: billerName,
  number: consumerNo,
});

export function BillsScreen({ navigation }) {
  const { t } = useTranslation('bills');
  const bills = useBills();
  return (
    <Screen title={t('title')} onRefresh={bills.refetch}>
      {TILE_ROWS.map(categories => (
        <Row key={categories[0]} gap="md">
          {categories.map(category => (
            <ServiceTile
              key={category}
              icon={BILL_ICONS[category]}
              label={t(`categories.${category}`)}
              onPress={() => navigation.navigate(Routes.Billers, { category })}
            />
          ))}
        </Row>
      ))}
      <SavedBillers />
      <RecentPartnerOrders
        title={t('recent.title')}
        query={bills}
        empty={{ title: t('recent.none'), message: t('recent.noneHint') }}
        describe={describe}
        route={Routes.BillStatus}
      />
    </Screen>
  );
}
