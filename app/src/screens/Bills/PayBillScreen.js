import { lengthOf } from '@potli/rules/bills.js';
import { useTranslation } from 'react-i18next';
import { fetchBill } from '../../api/bills';
import { BandedCard, Button, ErrorNotice, FormField } from '../../components';
import { PartnerCheckout } from '../../components/partnerOrder';
import { BILL_ICONS } from '../../constants/billIcons';
import { usePartnerCheckout } from '../../hooks/usePartnerCheckout';
import { BillDue } from './BillDue';
import { BillStanding } from './BillStanding';
import { SaveSwitch } from './SaveSwitch';
import { useBillLookUp } from './useBillLookUp';

const OUTDATED_BILL = ['amountChanged', 'nothingDue', 'alreadyPaid'];

function ConsumerField({ form, format, onSubmit }) {
  const { t } = useTranslation('bills');
  const length = lengthOf(format);
  const hint = format.digitsOnly
    ? t('format.digits', { length })
    : t('format.characters', { length });
  const error = form.formState.errors.consumerNo;
  return (
    <FormField
      form={form}
      name="consumerNo"
      label={format.label}
      hint={hint}
      error={
        error?.type === 'badConsumerNo'
          ? `${error.message} ${hint}`
          : error?.message
      }
      inputMode={format.digitsOnly ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

export function PayBillScreen({ route: { params } }) {
  const { t } = useTranslation('bills');
  const { biller } = params;
  const { form, lookUp, account, bill, nothingDue, error } =
    useBillLookUp(params);
  const checkout = usePartnerCheckout({
    purpose: 'bill',
    amountP: bill?.dueP,
    create: fetchBill,
    onError: ({ code }) => OUTDATED_BILL.includes(code) && lookUp(),
  });

  function showBill() {
    checkout.clearError();
    lookUp();
  }

  return (
    <PartnerCheckout
      title={t(`categories.${biller.category}`)}
      checkout={checkout}
      onPay={() => checkout.buy(account)}
      footer={
        <Button
          needsNetwork
          label={t('fetch')}
          loading={form.formState.isSubmitting}
          onPress={showBill}
        />
      }
    >
      <BandedCard icon={BILL_ICONS[biller.category]} title={biller.name}>
        <ConsumerField
          form={form}
          format={biller.consumerNoFormat}
          onSubmit={showBill}
        />
      </BandedCard>
      <ErrorNotice error={error} />
      <BillStanding
        bill={bill}
        nothingDue={nothingDue}
        wasOvertaken={OUTDATED_BILL.includes(checkout.error?.code)}
      />
      {bill && <BillDue bill={bill} />}
      {(bill || nothingDue) && <SaveSwitch account={account} />}
    </PartnerCheckout>
  );
}
