import { unitsIn } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrders } from '../../api/orders';
import {
  BandedCard,
  PagedList,
  Row,
  Screen,
  SkeletonRows,
  StatusPill,
  Text,
  Touchable,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatDay } from '../../utils/dates';
import { goToTab } from '../../utils/navigation';
import { LinesAndTotal, LineTitles } from './Lines';
import { headlineOf, pillOf } from './progress';

function OrderCard({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { id, number, lines, createdAt } = order;
  return (
    <Touchable onPress={() => navigation.navigate(Routes.Order, { id })}>
      <BandedCard
        icon="package-variant-closed"
        title={t('numbered', { number })}
        note={formatDay(createdAt)}
      >
        <View>
          <Row spread wrap gap="xs">
            <Text variant="heading">{headlineOf(order)}</Text>
            <StatusPill {...pillOf(order)} />
          </Row>
          <LineTitles lines={lines} numberOfLines={1} />
        </View>
        <LinesAndTotal
          order={order}
          caption={t('items', { count: unitsIn(lines) })}
        />
      </BandedCard>
    </Touchable>
  );
}

const renderOrder = ({ item }) => <OrderCard order={item} />;

export function OrdersScreen() {
  const { t } = useTranslation('orders');
  const orders = useOrders();
  useRefetchOnFocus(orders);
  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      savedAt={orders.dataUpdatedAt}
    >
      <PagedList
        query={orders}
        renderItem={renderOrder}
        skeleton={<SkeletonRows count={4} height={160} />}
        empty={{
          icon: 'package-variant',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: {
            label: t('list.shop'),
            onPress: () => goToTab(Routes.Shop),
          },
        }}
      />
    </Screen>
  );
}
