import { parsePayableCode } from '@potli/rules/transfers.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePayee } from '../../api/transfers';
import { EmptyState, QueryState, Screen } from '../../components';
import { useMethodChoice } from '../../hooks/useMethodChoice';
import { errorMessage } from '../../i18n';
import { codeRefusalMessage } from '../../utils/payments';
import { TransferForm } from './TransferForm';

function CannotPay({ reason }) {
  const { t } = useTranslation('sendMoney');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="account-question-outline"
        title={t('cannotPay')}
        message={reason}
        action={{ label: t('goBack'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

function VerifiedPayee({ address, ...form }) {
  const { t } = useTranslation('sendMoney');
  const payee = usePayee(address);
  const choice = useMethodChoice({ purpose: 'transfer' });
  if (payee.data) {
    return <TransferForm payee={payee.data} choice={choice} {...form} />;
  }
  return payee.error?.isRefusal ? (
    <CannotPay reason={errorMessage(payee.error)} />
  ) : (
    <Screen title={t('title')}>
      <QueryState query={payee} />
    </Screen>
  );
}

/** Takes one of `vpa`, `phone` and `qrText`. `amountP` and `note` fill in the form. */
export function AmountScreen({ route }) {
  const { vpa, phone, ...given } = route.params;
  const { value: code, refusal } = given.qrText
    ? tryParse(parsePayableCode, given.qrText)
    : {};
  if (refusal) {
    return <CannotPay reason={codeRefusalMessage(refusal)} />;
  }
  const address = phone ? { phone } : { vpa: code?.payeeVpa ?? vpa };
  return <VerifiedPayee address={address} code={code} given={given} />;
}
