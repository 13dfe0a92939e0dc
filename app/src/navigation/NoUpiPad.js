import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/MessagePage';
import * as Routes from '../constants/routes.js';
import { upiPad } from '../device/upiPad';

const NEED_A_PAD = [
  Routes.MyQr,
  Routes.SendMoney,
  Routes.ToUpiId,
  Routes.ToAccount,
  Routes.ToSelf,
  Routes.Amount,
  Routes.BankAccounts,
  Routes.SetUpiPin,
  Routes.VerifyPhone,
];

/** The menus hide these screens in a build with no pad, but another app's link or an old receipt still leads to them. */
export const lacksPadFor = ({ name }) => NEED_A_PAD.includes(name) && !upiPad();

export function NoUpiPad({ onBack }) {
  const { t } = useTranslation('pay');
  return (
    <MessagePage
      icon="bank-off-outline"
      title={t('noPad.title')}
      message={t('noPad.message')}
      action={{ label: t('common:close'), onPress: onBack }}
      onBack={onBack}
    />
  );
}
