import { useTranslation } from 'react-i18next';
import { useBill } from '../../api/bills';
import { AmountRow, BandedCard, Divider } from '../../components';
import { PartnerOrderScreen } from '../../components/partnerOrder';
import { BILL_ICONS } from '../../constants/billIcons';
import { formatFullDate } from '../../utils/dates';

export function BillStatusScreen({ route }) {
  const { t } = useTranslation('bills');
  const query = useBill(route.params.id);
  return (
    <PartnerOrderScreen
      title={t('payment')}
      query={query}
      namespace="bills"
      referenceLabel={t('reference')}
    >
      {bill => (
        <BandedCard icon={BILL_ICONS[bill.category]} title={bill.billerName}>
          <AmountRow label={t('details.name')} value={bill.consumerName} />
          <AmountRow label={t('details.account')} value={bill.consumerNo} />
          <AmountRow label={t('details.billNo')} value={bill.billNo} />
          <AmountRow
            label={t('details.dueDate')}
            value={formatFullDate(bill.dueDate)}
          />
          <Divider />
          <AmountRow total label={t('payment:amount')} amountP={bill.dueP} />
        </BandedCard>
      )}
    </PartnerOrderScreen>
  );
}
