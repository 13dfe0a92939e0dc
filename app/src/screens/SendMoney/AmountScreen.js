import {
  checkOrigin,
  lockedAmountP,
  parsePayableCode,
} from '@potli/rules/transfers.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayee } from '../../api/transfers';
import { EmptyState, QueryState, Screen } from '../../components';
import { useMethodChoice } from '../../hooks/useMethodChoice';
import { errorMessage } from '../../i18n';
import { codeRefusalMessage } from '../../utils/payments';
import { refuseCaller } from './caller';
import { TransferForm } from './TransferForm';

function CannotPay({ reason, given: { via, qrText } }) {
  const { t } = useTranslation('sendMoney');
  const navigation = useNavigation();
  useEffect(() => {
    if (via === 'link') {
      refuseCaller(qrText);
    }
  }, [via, qrText]);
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

function VerifiedPayee({ address, code, given }) {
  const { t } = useTranslation('sendMoney');
  const { via, bankLinkId } = given;
  const payee = usePayee(address);
  const choice = useMethodChoice({
    purpose: 'transfer',
    like: bankLinkId && { method: 'upi', source: { bankLinkId } },
  });
  const least = { via, amountP: lockedAmountP(code) ?? code?.minAmountP };
  const refusal = payee.data
    ? tryParse(found => checkOrigin(least, found), payee.data).refusal
    : payee.error?.isRefusal && payee.error;
  if (refusal) {
    return <CannotPay reason={errorMessage(refusal)} given={given} />;
  }
  return payee.data ? (
    <TransferForm
      payee={payee.data}
      choice={choice}
      code={code}
      given={given}
    />
  ) : (
    <Screen title={t('title')}>
      <QueryState query={payee} />
    </Screen>
  );
}

/**
 * Takes one of `vpa`, `phone`, `number` and `qrText`, the last with `via` if the camera did not read
 * it. `amountP`, `note` and `bankLinkId` fill in the form.
 */
export function AmountScreen({ route }) {
  const { vpa, phone, number, ...given } = route.params;
  const { value: code, refusal } = given.qrText
    ? tryParse(parsePayableCode, given.qrText)
    : {};
  if (refusal) {
    return <CannotPay reason={codeRefusalMessage(refusal)} given={given} />;
  }
  const address = { vpa: code?.payeeVpa ?? vpa, phone, number };
  return <VerifiedPayee address={address} code={code} given={given} />;
}
