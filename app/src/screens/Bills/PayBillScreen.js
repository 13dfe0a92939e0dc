import { lengthOf } from '@potli/rules/bills.js';
import { useTranslation } from 'react-i18next';
import { fetchBill } from '../../api/bills';
import {
  BandedCard,
  Button,
  ErrorNotice,
  FormField,
  Notice,
} from '../../components';
import { PayStep } from '../../components/purchase';
import { BILL_ICONS } from '../../constants/billIcons';
import * as Routes from '../../constants/routes.js';
import { usePayStep } from '../../hooks/usePayStep';
import { BillDue } from './BillDue';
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
  const { form, lookUp, account, bill, isNothingDue, error } =
    useBillLookUp(params);
  const step = usePayStep({
    purpose: 'bill',
    amountP: bill?.dueP,
    create: fetchBill,
    success: Routes.BillStatus,
    onError: ({ code }) => OUTDATED_BILL.includes(code) && lookUp(),
  });

  function showBill() {
    step.clearError();
    lookUp();
  }

  return (
    <PayStep
      title={t(`categories.${biller.category}`)}
      step={step}
      onPay={() => step.buy(account)}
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
      {isNothingDue && (
        <Notice
          tone="positive"
          title={t('errors.nothingDue')}
          message={t('nextBill')}
        />
      )}
      {bill && <BillDue bill={bill} />}
      {(bill || isNothingDue) && <SaveSwitch account={account} />}
    </PayStep>
  );
}
