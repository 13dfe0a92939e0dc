import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BandedCard,
  IconButton,
  ListRow,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { sizes, space } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { bankPartP, formatWhen, titleOf } from '../../utils/payments';

function Detail({ label, value, remark, children }) {
  return (
    <Row style={styles.detail}>
      <Text color="quiet">{label}</Text>
      <View style={styles.value}>
        <Text variant="label" align="right">
          {value}
        </Text>
        {Boolean(remark) && (
          <Text variant="caption" color="quiet" align="right">
            {remark}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

export function PaymentDetails({ payment, transfer }) {
  const { t } = useTranslation('payment');
  const { method, source, walletP, gatewayRef } = payment;
  const isTransfer = payment.purpose === 'transfer';
  const methodName = t(`methods.${method}`);
  return (
    <BandedCard
      divided
      icon="receipt-text-outline"
      title={isTransfer ? t('details.transfer') : t('details.payment')}
    >
      <Detail
        label={isTransfer ? t('details.to') : t('details.for')}
        value={titleOf(payment)}
        remark={transfer?.payeeVpa}
      />
      <Detail
        label={t('details.from')}
        value={source.label ?? methodName}
        remark={source.vpa ?? (source.label && methodName)}
      />
      {method !== 'wallet' && walletP > 0 && (
        <Detail
          label={t('details.split', { method: methodName })}
          value={[walletP, bankPartP(payment)].map(formatRupees).join(' + ')}
        />
      )}
      {source.emi && (
        <Detail label={t('methods.emi')} value={t('emi.plan', source.emi)} />
      )}
      {Boolean(gatewayRef) && (
        <Detail
          label={method === 'upi' ? t('details.upiRef') : t('details.ref')}
          value={gatewayRef}
        >
          <IconButton
            icon="content-copy"
            variant="plain"
            color="link"
            size={32}
            label={t('details.copyRef')}
            onPress={() => copyText(gatewayRef)}
            style={styles.copy}
          />
        </Detail>
      )}
      {Boolean(transfer?.note) && (
        <Detail label={t('details.note')} value={transfer.note} />
      )}
    </BandedCard>
  );
}

export function Refunds({ payment: { refunds, source } }) {
  const { t } = useTranslation('payment');
  const destinations = refund =>
    [
      refund.walletP > 0 && t('refunds.toWallet', { amountP: refund.walletP }),
      bankPartP(refund) > 0 &&
        t('refunds.toBank', {
          amountP: bankPartP(refund),
          source: source.label ?? t('yourAccount'),
        }),
    ]
      .filter(Boolean)
      .join(', ');
  return (
    <BandedCard divided icon="cash-refund" title={t('refunds.title')}>
      {refunds.map(refund => (
        <ListRow
          key={refund.id}
          title={destinations(refund)}
          subtitle={formatWhen(refund.createdAt)}
          right={
            refund.landedAt ? (
              <StatusPill tone="positive" label={t('refunds.landed')} />
            ) : (
              <StatusPill tone="caution" label={t('refunds.onItsWay')} />
            )
          }
        />
      ))}
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  detail: { minHeight: sizes.touch, paddingVertical: space.sm },
  value: { flex: 1 },
  copy: { margin: -space.md },
});
