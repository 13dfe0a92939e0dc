import { returnRefund } from '@potli/rules/refunds.js';
import { unclaimedLines, whyNoReturn } from '@potli/rules/returns.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder, useRequestReturn } from '../../api/orders';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { LineChoices, useChosenUnits } from './LineChoices';
import { RefundPreview } from './RefundPreview';
import { ReturnReason } from './ReturnReason';

function ReturnForm({ order, request, onDone }) {
  const { t } = useTranslation('orders');
  const kept = unclaimedLines(order);
  const choice = useChosenUnits(
    kept,
    kept.length === 1 ? { [kept[0].productId]: kept[0].qty } : {},
  );
  const [refundToBank, setRefundToBank] = useState(false);
  const [why, setWhy] = useState({ reason: null, note: '' });
  const allowLeaving = useLeaveGuard(why.note !== '');

  const lines = choice.units;
  const refund = lines.length > 0 ? returnRefund(order, lines) : null;

  function send() {
    const reason = [t(`return.reason.${why.reason}`), why.note.trim()]
      .filter(Boolean)
      .join(': ');
    function onSuccess() {
      allowLeaving();
      onDone();
    }
    request.mutate(
      {
        reason,
        reasonCode: why.reason,
        lines,
        refundP: refund.refundP,
        refundToBank,
      },
      { onSuccess },
    );
  }

  return (
    <Screen
      title={t('return.title')}
      footer={
        <Button
          needsNetwork
          label={t('return.send')}
          amountP={refund?.refundP}
          disabled={!refund || !why.reason}
          reason={refund ? t('return.chooseReason') : t('return.chooseItems')}
          loading={request.isPending}
          onPress={send}
        />
      }
    >
      <LineChoices
        choice={choice}
        title={t('return.what')}
        note={order.number}
      />
      <ReturnReason {...why} onChange={setWhy} />
      {order.canRefundToBank && (
        <Card divided>
          <ListRow
            icon="bank-outline"
            title={t('return.toBank')}
            subtitle={t('return.elseToWallet')}
            control="switch"
            checked={refundToBank}
            onPress={() => setRefundToBank(!refundToBank)}
          />
        </Card>
      )}
      {refund && (
        <RefundPreview
          order={order}
          refund={refund}
          toBank={refundToBank}
          when={t('return.when')}
        />
      )}
    </Screen>
  );
}

export function ReturnScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const request = useRequestReturn(orderId);
  const showOrder = () => navigation.popTo(Routes.Order, { id: orderId });

  // The form stays while its own request closes the order to returns.
  if (query.data?.canReturn || request.isPending || request.isSuccess) {
    return (
      <ReturnForm order={query.data} request={request} onDone={showOrder} />
    );
  }
  return (
    <Screen title={t('return.title')}>
      <QueryState query={query}>
        {order => (
          <EmptyState
            icon="package-variant-closed"
            title={t('return.unavailable')}
            message={t(`errors.${whyNoReturn(order, new Date(order.asOf))}`)}
            action={{ label: t('return.seeOrder'), onPress: showOrder }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
