import { formatRupees } from '@potli/rules';
import { vpaLabel } from '@potli/rules/transfers.js';
import { useTranslation } from 'react-i18next';
import { BandedCard } from '../../components';
import { bankPartP, emiFacts, titleOf } from '../../utils/payments';
import { Detail, Reference } from './Detail';

export function PaymentDetails({ payment }) {
  const { t } = useTranslation('payment');
  const { method, source, payee, walletP, gatewayRef } = payment;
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
        remark={payee && vpaLabel(payee.vpa)}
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
        <Detail
          label={t('methods.emi')}
          value={t('emi.plan', emiFacts(source.emi))}
          remark={t('emi.seeStatement')}
        />
      )}
      {Boolean(gatewayRef) && (
        <Reference
          label={method === 'upi' ? t('details.upiRef') : t('details.ref')}
          value={gatewayRef}
        />
      )}
      {Boolean(payee?.note) && (
        <Detail label={t('details.note')} value={payee.note} />
      )}
    </BandedCard>
  );
}
