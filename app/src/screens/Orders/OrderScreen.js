import { isOnItsWay } from '@potli/rules/orderProgress.js';
import { reachedAt } from '@potli/rules/returns.js';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import { IconButton, QueryState, Screen, SkeletonRows } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { BillCard } from './BillCard';
import { DetailsCard } from './DetailsCard';
import { Headline, Outcome } from './Headline';
import { InvoicesCard } from './InvoicesCard';
import { ItemsCard } from './ItemsCard';
import { OrderActions } from './OrderActions';
import { PayNow, ReturnOrBuyAgain } from './OrderFooter';
import { RateCard } from './RateCard';
import { ReturnCard } from './ReturnCard';
import { Tracking } from './Tracking';

const isUnpaid = order => order.status === 'awaitingPayment';
const isSettled = order => !isUnpaid(order) && !isOnItsWay(order);

function Cards({ order, updatedAt }) {
  const hasArrived = Boolean(reachedAt(order, 'delivered'));
  const tracking = <Tracking order={order} updatedAt={updatedAt} />;
  return (
    <>
      {isSettled(order) ? (
        <Outcome order={order} />
      ) : (
        <Headline order={order} />
      )}
      {!hasArrived && tracking}
      {order.returns.map(entry => (
        <ReturnCard key={entry.id} order={order} entry={entry} />
      ))}
      <ItemsCard order={order} />
      <InvoicesCard order={order} />
      <BillCard order={order} />
      <RateCard order={order} />
      {hasArrived && tracking}
      <DetailsCard order={order} />
      <OrderActions order={order} />
    </>
  );
}

function footerOf(order) {
  if (isUnpaid(order)) {
    return <PayNow order={order} />;
  }
  return isSettled(order) && <ReturnOrBuyAgain order={order} />;
}

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.id);
  const order = query.data;
  useRefetchOnFocus(query);
  return (
    <Screen
      title={
        order && isSettled(order)
          ? t('numbered', { number: order.number })
          : t('title')
      }
      right={
        <IconButton
          icon="headset"
          label={t('support:title')}
          onPress={() => navigation.navigate(Routes.Support)}
        />
      }
      footer={order && footerOf(order)}
      onRefresh={query.refetch}
      savedAt={query.dataUpdatedAt}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={3} height={180} />}
      >
        {() => <Cards order={order} updatedAt={query.dataUpdatedAt} />}
      </QueryState>
    </Screen>
  );
}
