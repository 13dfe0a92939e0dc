import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWatchedPayment } from '../../api/payments';
import {
  Card,
  IconButton,
  LinkButton,
  ListRow,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { BankPage } from '../../components/payment/BankPage';
import * as Routes from '../../constants/routes.js';
import { OutcomeNotice } from './OutcomeNotice';
import { PaymentActions } from './PaymentActions';
import { PaymentDetails } from './PaymentDetails';
import { Receipt } from './Receipt';
import { Refunds } from './Refunds';
import { RelatedLink } from './RelatedLink';
import { StatusBanner } from './StatusBanner';
import { usePaymentFlow } from './usePaymentFlow';
import { WhatHappened } from './WhatHappened';

function Payment({ query, params }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const payment = query.data;
  const flow = usePaymentFlow(payment, params);
  const receipt = useRef(null);

  function finishAtBank() {
    flow.finishAtBank();
    query.refetch();
  }

  if (flow.isAtBank) {
    return (
      <BankPage
        url={payment.nextAction.url}
        onFinish={finishAtBank}
        onClose={flow.cancel}
      />
    );
  }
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
      onRefresh={query.refetch}
      footer={
        <PaymentActions payment={payment} flow={flow} receipt={receipt} />
      }
    >
      <Receipt ref={receipt}>
        <StatusBanner payment={payment} flow={flow} />
        <OutcomeNotice payment={payment} flow={flow} />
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
        {isPaid && <LinkButton {...help} />}
      </View>
    </Screen>
  );
}

export function PaymentScreen({ route: { params } }) {
  const { t } = useTranslation('payment');
  const query = useWatchedPayment(params.id, params.attempt);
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
