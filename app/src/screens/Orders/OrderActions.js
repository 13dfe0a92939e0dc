import { whyNoReturn } from '@potli/rules/returns.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../api/orders';
import { Button, Hint } from '../../components';
import * as Routes from '../../constants/routes.js';
import { confirm } from '../../utils/alerts';
import { isOnItsWay, lastReturnDay } from './progress';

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

function Cancelling({ order }) {
  const { t } = useTranslation('orders');
  const cancel = useCancelOrder();
  if (!order.canCancel) {
    return (
      isOnItsWay(order) && (
        <Hint icon="information-outline">{t('errors.alreadyShipped')}</Hint>
      )
    );
  }

  async function askThenCancel() {
    const { refundableP } = order;
    const agreed = await confirm({
      title: t('cancel.question'),
      message:
        refundableP > 0
          ? t('cancel.refund', { refundableP })
          : t('cancel.nothingPaid'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (agreed) {
      cancel.mutate(order);
    }
  }
  return (
    <Button
      needsNetwork
      variant="secondary"
      icon="close-circle-outline"
      label={t('cancel.action')}
      loading={cancel.isPending}
      onPress={askThenCancel}
    />
  );
}

function Returning({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  if (!order.canReturn) {
    const hasClosed =
      whyNoReturn(order, new Date(order.asOf)) === 'returnsClosed';
    return (
      hasClosed && (
        <Hint icon="information-outline">
          {t('returns.closed', { date: lastReturnDay(order) })}
        </Hint>
      )
    );
  }
  return (
    <>
      <Hint icon="information-outline">
        {t('returns.openUntil', { date: lastReturnDay(order) })}
      </Hint>
      <Button
        needsNetwork
        variant="secondary"
        icon="arrow-u-left-top"
        label={t('return.title')}
        onPress={() =>
          navigation.navigate(Routes.Return, { orderId: order.id })
        }
      />
    </>
  );
}

export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <>
      <Cancelling order={order} />
      <Returning order={order} />
      <Button
        variant="secondary"
        icon="message-text-outline"
        label={t('getHelp')}
        onPress={() =>
          navigation.navigate(Routes.NewTicket, { orderId: order.id })
        }
      />
    </>
  );
}
