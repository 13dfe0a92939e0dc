import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import * as Routes from '../../constants/routes.js';

/** Why there is no bill to pay, or that a payment for the one on show is already with the bank. */
export function BillStanding({ bill, nothingDue, wasOvertaken }) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const notice = (standing, more) => (
    <Notice
      title={t(`standing.${standing}.title`)}
      message={t(`standing.${standing}.message`)}
      {...more}
    />
  );
  const leadingTo = (route, id) => ({
    action: {
      label: t('standing.view'),
      onPress: () => navigation.push(route, { id }),
    },
  });

  if (bill?.repeats && !bill.repeats.isPaid) {
    return notice(
      'withBank',
      leadingTo(Routes.Payment, bill.repeats.paymentId),
    );
  }
  if (!nothingDue) {
    return null;
  }
  if (nothingDue.reason === 'beingPaid') {
    return notice('beingPaid', leadingTo(Routes.BillStatus, nothingDue.billId));
  }
  const isJustPaid = wasOvertaken || nothingDue.reason === 'justPaid';
  return notice(isJustPaid ? 'justPaid' : 'none', { tone: 'positive' });
}
