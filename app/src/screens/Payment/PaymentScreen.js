import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWatchedPayment } from '../../api/payments';
import { useTransferOf } from '../../api/transfers';
import {
  Card,
  LinkButton,
  ListRow,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { colors, space } from '../../constants/theme';
import { BankPage } from '../../device/BankPage';
import { sharePicture } from '../../device/sharePicture';
import { OutcomeNotice } from './OutcomeNotice';
import { PaymentActions } from './PaymentActions';
import { PaymentDetails, Refunds } from './PaymentDetails';
import { RelatedLink } from './RelatedLink';
import { StatusBanner } from './StatusBanner';
import { usePaymentFlow } from './usePaymentFlow';
import { WhatHappened } from './WhatHappened';

function Payment({ query, params }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const payment = query.data;
  const transfer = useTransferOf(payment).data;
  const flow = usePaymentFlow(payment, transfer, params);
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
  const share = () => sharePicture(receipt, { filename: 'potli-receipt' });
  return (
    <Screen
      title={t('title')}
      onBack={flow.leave}
      onRefresh={query.refetch}
      footer={<PaymentActions payment={payment} flow={flow} onShare={share} />}
    >
      <View ref={receipt} collapsable={false} style={styles.receipt}>
        <StatusBanner payment={payment} flow={flow} />
        <OutcomeNotice payment={payment} flow={flow} />
        {payment.stage !== 'paid' && <WhatHappened payment={payment} />}
        {flow.canRetry && payment.purpose === 'order' && (
          <Card paper divided>
            <ListRow
              icon="cart-outline"
              title={t('noOrder.title')}
              subtitle={t('noOrder.message')}
            />
          </Card>
        )}
        <PaymentDetails payment={payment} transfer={transfer} />
        {payment.refunds?.length > 0 && <Refunds payment={payment} />}
      </View>
      <View>
        {!flow.canRetry && (
          <RelatedLink payment={payment} transfer={transfer} />
        )}
        <LinkButton
          icon="headset"
          label={t('help')}
          onPress={() =>
            navigation.navigate('NewTicket', { paymentId: payment.id })
          }
        />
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

const styles = StyleSheet.create({
  // The screen's own margins are taken inside, so that the shared picture has them too.
  receipt: {
    gap: space.md,
    marginHorizontal: -space.gutter,
    marginVertical: -space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.canvas,
  },
});
