import { formatAddress } from '@potli/rules/address.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrder } from '../../api/orders';
import {
  BandedCard,
  DarkCard,
  Divider,
  IconButton,
  ListRow,
  QueryState,
  Row,
  Screen,
  SkeletonRows,
  StatusPill,
  Text,
  Timeline,
} from '../../components';
import { space } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatTime } from '../../utils/dates';
import { formatMoment } from '../../utils/moment';
import { ItemsCard } from './ItemsCard';
import { OrderActions, PayNow } from './OrderActions';
import {
  headlineOf,
  isOnItsWay,
  pillOf,
  promisedTime,
  timelineOf,
} from './progress';
import { RateCard } from './RateCard';
import { RefundsCard, ReturnCard } from './Refunds';

function Headline({ order }) {
  const { t } = useTranslation('orders');
  const { number, payBy, address } = order;
  const whenAndWhere = [
    isOnItsWay(order) && promisedTime(order),
    formatAddress({ ...address, line2: '' }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <DarkCard aria-live="polite" style={styles.headline}>
      <Row spread wrap>
        <Text variant="caps" color="brass">
          {t('numbered', { number })}
        </Text>
        <StatusPill {...pillOf(order)} />
      </Row>
      <Text role="heading" variant="title" color="white">
        {headlineOf(order)}
      </Text>
      <Text variant="caption" color="dim" numberOfLines={2}>
        {payBy ? t('payBy', { time: formatTime(payBy) }) : whenAndWhere}
      </Text>
    </DarkCard>
  );
}

function Tracking({ order, updatedAt }) {
  const { t } = useTranslation('orders');
  const { courier, trackingNumber } = order;
  return (
    <BandedCard
      icon="map-marker-path"
      title={t('tracking.title')}
      note={t('tracking.updated', { time: formatMoment(updatedAt) })}
    >
      <Timeline steps={timelineOf(order)} />
      {Boolean(courier || trackingNumber) && (
        <>
          <Divider />
          <ListRow
            icon="truck-outline"
            title={courier || t('tracking.courier')}
            subtitle={trackingNumber}
            style={styles.courier}
            action={
              trackingNumber
                ? {
                    label: t('tracking.copy'),
                    spokenLabel: t('tracking.copyNumber'),
                    onPress: () => copyText(trackingNumber),
                  }
                : undefined
            }
          />
        </>
      )}
    </BandedCard>
  );
}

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
          onPress={() => navigation.navigate('Support')}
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

const styles = StyleSheet.create({
  headline: { gap: space.xs },
  courier: { marginVertical: -space.sm },
});
