import { unitsIn } from '@potli/rules/cart.js';
import { isOnItsWay } from '@potli/rules/orderProgress.js';
import { whyNoReturn } from '@potli/rules/returns.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../api/orders';
import { Button, Hint, LinkButton } from '../../components';
import * as Routes from '../../constants/routes.js';
import { confirm } from '../../utils/alerts';
import { bankDoubtOf, lastReturnDay } from './progress';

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
    const unpaid = bankDoubtOf(order)
      ? t('cancel.anyDebit')
      : t('cancel.nothingPaid');
    const agreed = await confirm({
      title: t('cancel.question'),
      message: refundableP > 0 ? t('cancel.refund', { refundableP }) : unpaid,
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

export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const canCancelPart =
    order.canCancel && isOnItsWay(order) && unitsIn(order.lines) > 1;
  return (
    <>
      {canCancelPart && (
        <Button
          variant="secondary"
          icon="playlist-remove"
          label={t('cancelItems.title')}
          onPress={() =>
            navigation.navigate(Routes.CancelItems, { orderId: order.id })
          }
        />
      )}
      <Cancelling order={order} />
      {whyNoReturn(order, new Date(order.asOf)) === 'returnsClosed' && (
        <Hint icon="information-outline">
          {t('returns.closed', { date: lastReturnDay(order) })}
        </Hint>
      )}
      <LinkButton
        icon="headset"
        label={t('getHelp')}
        onPress={() =>
          navigation.navigate(Routes.NewTicket, { orderId: order.id })
        }
      />
    </>
  );
}
