import { LATE_REVERSAL_DAILY_P } from '@potli/rules/complaints.js';
import { useTranslation } from 'react-i18next';
import { useComplaints } from '../../api/complaints';
import { formatDate } from '../../utils/dates';
import { bankPartP } from '../../utils/payments';
import { Notice } from '..';

/** Says that a payment's reversal is late, and what the bank owes for it, in place of its children. */
export function UnlessOverdue({ payment, children }) {
  const { t } = useTranslation('complaints');
  const late = useComplaints(payment).data?.lateReversal;
  if (!late) {
    return children;
  }
  const facts = {
    count: late.days,
    owedP: late.owedP,
    dailyP: LATE_REVERSAL_DAILY_P,
    amountP: bankPartP(payment),
    date: formatDate(late.dueOn),
  };
  return (
    <Notice
      icon="clock-alert-outline"
      title={t(`late.${payment.stage}.title`, facts)}
      message={`${t(`late.${payment.stage}.message`, facts)} ${t('late.owed', facts)}`}
    />
  );
}
