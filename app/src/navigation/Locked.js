import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Covered } from '../components/Covered';
import { MessagePage } from '../components/MessagePage';
import * as Routes from '../constants/routes.js';
import { unlockPay, useLock } from '../stores/lock';
import { dismissDialog } from '../utils/alerts';

const LOCKED_ROUTES = [
  Routes.Pay,
  Routes.AddMoney,
  Routes.WalletStatement,
  Routes.MyQr,
  Routes.SendMoney,
  Routes.ToUpiId,
  Routes.ToAccount,
  Routes.ToSelf,
  Routes.Person,
  Routes.Amount,
  Routes.Payment,
  Routes.Received,
  Routes.RedirectRefund,
  Routes.Transactions,
  Routes.Complaint,
  Routes.BankAccounts,
  Routes.SavedCards,
];

function LockPage({ onBack }) {
  const { t } = useTranslation('pay');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      Keyboard.dismiss();
      dismissDialog();
      unlockPay();
    }
  }, [isFocused]);
  return (
    <MessagePage
      icon="lock-outline"
      title={t('lock.title')}
      message={t('lock.message')}
      action={{
        label: t('lock.action'),
        icon: 'fingerprint',
        onPress: unlockPay,
      }}
      onBack={onBack}
    />
  );
}

/** A screen starts only once it is unlocked. Locking it again hides it, so that what was typed stays. */
function Locked({ onBack, children }) {
  const isLocked = useLock(({ unlockedAt }) => !unlockedAt);
  const [hasStarted, setStarted] = useState(!isLocked);
  if (!isLocked && !hasStarted) {
    setStarted(true);
  }
  return (
    <>
      {hasStarted && <Covered isCovered={isLocked}>{children}</Covered>}
      {isLocked && <LockPage onBack={onBack} />}
    </>
  );
}

// A payment that is under way comes with its attempt. Checkout asks for no lock, so nor does its outcome.
const needsLock = ({ name, params }) =>
  LOCKED_ROUTES.includes(name) && !params?.attempt;

/** Puts the screens that show or send money behind the phone's own lock. */
export const behindLock = ({ route, navigation, children }) =>
  needsLock(route) ? (
    <Locked onBack={route.name === Routes.Pay ? undefined : navigation.goBack}>
      {children}
    </Locked>
  ) : (
    children
  );
