import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import { IconButton, QueryState, Screen, SkeletonRows } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Headline } from './Headline';
import { ItemsCard } from './ItemsCard';
import { OrderActions, PayNow } from './OrderActions';
import { RateCard } from './RateCard';
import { RefundsCard } from './RefundsCard';
import { ReturnCard } from './ReturnCard';
import { Tracking } from './Tracking';

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.id);
  useRefetchOnFocus(query);
  return (
    <Screen
      title={t('title')}
      right={
        <IconButton
          icon="headset"
          label={t('support:title')}
          onPress={() => navigation.navigate(Routes.Support)}
        />
      }
      footer={
        query.data?.status === 'awaitingPayment' && (
          <PayNow order={query.data} />
        )
      }
      onRefresh={query.refetch}
      savedAt={query.dataUpdatedAt}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={3} height={180} />}
      >
        {order => (
          <>
            <Headline order={order} />
            <Tracking order={order} updatedAt={query.dataUpdatedAt} />
            {order.returns.map(entry => (
              <ReturnCard key={entry.id} order={order} entry={entry} />
            ))}
            <RefundsCard order={order} />
            <ItemsCard order={order} />
            <RateCard order={order} />
            <OrderActions order={order} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
