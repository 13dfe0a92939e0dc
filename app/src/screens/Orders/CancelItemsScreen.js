import { cancellationOf, minimumMissedBy } from '@potli/rules/cancelling.js';
import { cashbackFor, groceryTotal } from '@potli/rules/cashback.js';
import { useTranslation } from 'react-i18next';
import { useCancelItems, useOrder } from '../../api/orders';
import { useRequestId } from '../../api/useRequestId';
import {
  AmountRow,
  Button,
  Card,
  EmptyState,
  Notice,
  QueryState,
  Screen,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { errorMessage } from '../../i18n';
import { LineChoices, useChosenUnits } from './LineChoices';
import { headlineOf } from './progress';
import { RefundPreview } from './RefundPreview';

function Consequences({ order, cancellation }) {
  const { t } = useTranslation('orders');
  const cashbackP = cashbackFor(groceryTotal(cancellation.rest));
  return (
    <>
      {order.paymentId ? (
        <RefundPreview
          order={order}
          refund={cancellation}
          when={t('cancelItems.when')}
        />
      ) : (
        <Card paper>
          <AmountRow
            total
            label={t('cancelItems.cashDue')}
            amountP={order.totalP - cancellation.amountP}
          />
        </Card>
      )}
      {cashbackP < order.cashbackP && (
        <Notice
          message={t('cancelItems.lessCashback', {
            fromP: order.cashbackP,
            toP: cashbackP,
          })}
        />
      )}
    </>
  );
}

function CancelForm({ order, request, onDone }) {
  const { t } = useTranslation('orders');
  const choice = useChosenUnits(order.lines);
  const { idFor } = useRequestId();
  const { units: lines } = choice;
  const cancellation = cancellationOf(order, lines);
  const missed = minimumMissedBy(order, cancellation.rest);
  const isReady = lines.length > 0 && !missed;
  return (
    <Screen
      title={t('cancelItems.title')}
      footer={
        <Button
          needsNetwork
          label={
            cancellation.rest.length > 0
              ? t('cancelItems.send')
              : t('cancel.action')
          }
          disabled={!isReady}
          reason={missed ? errorMessage(missed) : t('cancelItems.choose')}
          loading={request.isPending}
          onPress={() =>
            request.mutate(
              { lines, clientRequestId: idFor(lines) },
              { onSuccess: onDone },
            )
          }
        />
      }
    >
      <LineChoices
        choice={choice}
        title={t('cancelItems.what')}
        note={order.number}
      />
      {isReady && <Consequences order={order} cancellation={cancellation} />}
    </Screen>
  );
}

export function CancelItemsScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { orderId: id } = route.params;
  const query = useOrder(id);
  const request = useCancelItems(id);
  const showOrder = () => navigation.popTo(Routes.Order, { id });
  const order = query.data;

  // A cancellation whose reply was lost shows up here, and must not leave its units chosen again.
  return order?.canCancel ? (
    <CancelForm
      key={order.cancelledP}
      order={order}
      request={request}
      onDone={showOrder}
    />
  ) : (
    <Screen title={t('cancelItems.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="package-variant-closed"
            title={t('cancelItems.unavailable')}
            message={
              order.status === 'cancelled'
                ? headlineOf(order)
                : t('errors.alreadyShipped')
            }
            action={{ label: t('return.seeOrder'), onPress: showOrder }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
