import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePolledPayment } from '../../api/payments';
import {
  Card,
  IconButton,
  LinkButton,
  ListRow,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { UnlessOverdue } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useIsOnline } from '../../hooks/useIsOnline';
import { refusedP } from '../../utils/payments';
import { purposeOf } from '../../utils/purposes';
import { ComplaintWay } from './ComplaintWay';
import { NextAction } from './NextAction';
import { OutcomeNotice } from './OutcomeNotice';
import { PaymentActions } from './PaymentActions';
import { PaymentDetails } from './PaymentDetails';
import { Receipt } from './Receipt';
import { Refunds, RefusedRefund } from './Refunds';
import { RelatedLink } from './RelatedLink';
import { StatusBanner } from './StatusBanner';
import { usePayerActions } from './usePayerActions';
import { useStageEffects } from './useStageEffects';
import { WhatHappened } from './WhatHappened';

function Payment({ query, params }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const payment = query.data;
  const flow = usePayerActions(payment, params);
  useStageEffects(payment, params.attempt);
  const receipt = useRef(null);
  const isOnline = useIsOnline();

  function finishAtBank() {
    flow.finishAtBank();
    query.refetch();
  }

  // It asks first, so that someone who has paid is not shown "not confirmed" on the way to the receipt.
  async function comeBackUnsure() {
    if (isOnline) {
      await query.refetch();
    }
    flow.comeBackUnsure();
  }

  if (flow.isAtBank) {
    return (
      <NextAction
        payment={payment}
        onFinish={finishAtBank}
        onClose={flow.cancel}
        onUnsure={comeBackUnsure}
      />
    );
  }
  const { Remark } = purposeOf(payment);
  const isPaid = payment.stage === 'paid';
  const help = {
    icon: 'headset',
    label: t('help'),
    onPress: () =>
      navigation.navigate(Routes.NewTicket, { paymentId: payment.id }),
  };
  return (
    <Screen
      title={t('title')}
      right={!isPaid && <IconButton {...help} />}
      onBack={flow.leave}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        <PaymentActions payment={payment} flow={flow} receipt={receipt} />
      }
    >
      <Receipt ref={receipt}>
        <StatusBanner payment={payment} flow={flow} />
        {Remark && <Remark payment={payment} />}
        {refusedP(payment) > 0 ? (
          <RefusedRefund payment={payment} />
        ) : (
          <UnlessOverdue payment={payment}>
            <OutcomeNotice payment={payment} flow={flow} />
          </UnlessOverdue>
        )}
        {!isPaid && <WhatHappened payment={payment} />}
        {flow.canRetry && payment.purpose === 'order' && (
          <Card paper divided>
            <ListRow
              icon="cart-outline"
              title={t('noOrder.title')}
              subtitle={t('noOrder.message')}
            />
          </Card>
        )}
        <PaymentDetails payment={payment} />
        {payment.refunds?.length > 0 && <Refunds payment={payment} />}
      </Receipt>
      <View>
        {!flow.canRetry && <RelatedLink payment={payment} />}
        <ComplaintWay payment={payment} />
        {(isPaid || flow.canRetry) && <LinkButton {...help} />}
      </View>
    </Screen>
  );
}

export function PaymentScreen({ route: { params } }) {
  const { t } = useTranslation('payment');
  const query = usePolledPayment(params.id);
  return query.data ? (
    <Payment key={params.id} query={query} params={params} />
  ) : (
    <Screen title={t('title')}>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={200} />}
      />
    </Screen>
  );
}
