import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrder } from '../../api/orders';
import {
  AmountRow,
  Button,
  Card,
  DarkCard,
  Disc,
  Icon,
  LinkButton,
  QueryState,
  Screen,
  SkeletonRows,
  Text,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { formatDate, formatTimeRange } from '../../utils/dates';
import { AddressRow } from './AddressRow';
import { OrderSummary } from './OrderSummary';

function Confirmation({ order: { deliveryDay, slotStart, slotEnd } }) {
  const { t } = useTranslation('checkout');
  return (
    <DarkCard tone="positive" accessible role="status" style={styles.banner}>
      <Disc size={64} color="glass">
        <Disc size={44} color="paper">
          <Icon name="check-bold" size={24} color="positive" />
        </Disc>
      </Disc>
      <Text variant="heading" weight="medium" color="white" align="center">
        {t('placed.thanks')}
      </Text>
      <Text variant="title" color="white" align="center">
        {t('placed.arriving', { date: formatDate(deliveryDay) })}
      </Text>
      {slotStart && (
        <Text variant="label" color="white">
          {formatTimeRange(slotStart, slotEnd)}
        </Text>
      )}
    </DarkCard>
  );
}

function Amounts({ order }) {
  const { t } = useTranslation('checkout');
  const { couponP, deliveryFeeP, totalP, cashbackP, payMethod } = order;
  return (
    <View style={styles.amounts}>
      {couponP > 0 && (
        <AmountRow
          label={t('cart:summary.coupon', { code: order.couponCode })}
          amountP={-couponP}
          color="positive"
        />
      )}
      {deliveryFeeP > 0 && (
        <AmountRow label={t('cart:summary.delivery')} amountP={deliveryFeeP} />
      )}
      <AmountRow
        total
        label={payMethod === 'cod' ? t('placed.due') : t('placed.paid')}
        amountP={totalP}
      />
      {cashbackP > 0 && (
        <AmountRow
          signed
          label={t('placed.cashback')}
          amountP={cashbackP}
          color="positive"
        />
      )}
    </View>
  );
}

export function OrderPlacedScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const track = () => navigation.replace(Routes.Order, { id: orderId });

  return (
    <Screen
      title={t('placed.title')}
      back={false}
      footer={
        <>
          <Button label={t('placed.track')} onPress={track} />
          <LinkButton label={t('keepShopping')} onPress={navigation.goBack} />
        </>
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={180} />}
      >
        {order => (
          <>
            <Confirmation order={order} />
            <Card divided paper>
              <AddressRow address={order.address} />
            </Card>
            <OrderSummary order={order}>
              <Amounts order={order} />
            </OrderSummary>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
  amounts: { gap: space.xs, paddingVertical: space.md },
});
