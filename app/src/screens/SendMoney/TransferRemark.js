import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTransfer } from '../../api/transfers';
import { Notice } from '../../components/Notice';
import * as Routes from '../../constants/routes.js';
import { formatTime } from '../../utils/dates';

/** Warns when the same money has also gone to the payee by another payment. */
export function TransferRemark({ payment }) {
  const { t } = useTranslation('sendMoney');
  const navigation = useNavigation();
  const { isPaidTwice, repeats } = useTransfer(payment.refId).data ?? {};
  const facts = { payee: payment.title, amountP: payment.amountP };
  const isPaid = payment.stage === 'paid';
  if (isPaid && isPaidTwice) {
    const getHelp = () =>
      navigation.navigate(Routes.NewTicket, { paymentId: payment.id });
    return (
      <Notice
        title={t('paidTwice.title')}
        message={t('paidTwice.message', facts)}
        action={{ label: t('paidTwice.action'), onPress: getHelp }}
      />
    );
  }
  const wasSentSince = repeats?.isPaid && repeats.createdAt > payment.createdAt;
  return !isPaid && wasSentSince ? (
    <Notice
      title={t('alreadySent.title')}
      message={t('alreadySent.message', {
        ...facts,
        time: formatTime(repeats.createdAt),
      })}
    />
  ) : null;
}
