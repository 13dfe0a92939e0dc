import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useOrderAgain } from '../../hooks/useOrderAgain';

export function PayNow({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const pending = order.payments.find(({ status }) => status === 'pending');
  return pending ? (
    <Button
      label={t('checkPayment')}
      onPress={() => navigation.navigate(Routes.Payment, { id: pending.id })}
    />
  ) : (
    <Button
      needsNetwork
      label={t('payNow')}
      amountP={order.totalP}
      onPress={() =>
        navigation.navigate(Routes.PayOrder, { orderId: order.id })
      }
    />
  );
}

export function ReturnOrBuyAgain({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { orderAgain, isPending } = useOrderAgain();
  return (
    <Row gap="md">
      {order.canReturn && (
        <Button
          narrow
          variant="secondary"
          label={t('return.title')}
          style={styles.half}
          onPress={() =>
            navigation.navigate(Routes.Return, { orderId: order.id })
          }
        />
      )}
      <Button
        narrow
        label={t('buyAgain')}
        loading={isPending}
        style={styles.half}
        onPress={() => orderAgain(order)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
