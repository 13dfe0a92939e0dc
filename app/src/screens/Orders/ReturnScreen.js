import { keptQty, returnRefund } from '@potli/rules/refunds.js';
import { whyNoReturn } from '@potli/rules/returns.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder, useRequestReturn } from '../../api/orders';
import {
  BandedCard,
  Button,
  EmptyState,
  QueryState,
  Screen,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { RefundPreview } from './RefundPreview';
import { LineChoice, Reason } from './ReturnFields';

function ReturnForm({ order, request, onDone }) {
  const { t } = useTranslation('orders');
  const kept = order.lines.filter(keptQty);
  const [chosen, setChosen] = useState(
    kept.length === 1 ? { [kept[0].productId]: keptQty(kept[0]) } : {},
  );
  const [why, setWhy] = useState({ reason: null, note: '' });
  const allowLeaving = useLeaveGuard(why.note !== '');

  const lines = Object.entries(chosen)
    .map(([productId, qty]) => ({ productId, qty }))
    .filter(({ qty }) => qty > 0);
  const refund = lines.length > 0 ? returnRefund(order, lines) : null;

  function send() {
    const reason = [t(`return.reason.${why.reason}`), why.note.trim()]
      .filter(Boolean)
      .join(': ');
    function onSuccess() {
      allowLeaving();
      onDone();
    }
    request.mutate({ reason, lines, refundP: refund.refundP }, { onSuccess });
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
      <BandedCard
        divided
        icon="package-variant"
        title={t('return.what')}
        note={order.number}
      >
        {kept.map(line => (
          <LineChoice
            key={line.productId}
            line={line}
            qty={chosen[line.productId] ?? 0}
            onChange={qty => setChosen({ ...chosen, [line.productId]: qty })}
          />
        ))}
      </BandedCard>
      <Reason {...why} onChange={setWhy} />
      {refund && <RefundPreview order={order} refund={refund} />}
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
