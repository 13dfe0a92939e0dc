import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { formatDate } from '../../utils/dates';
import { bankPartP, responseMessage, upiAppName } from '../../utils/payments';

const RETURNING = { icon: 'undo-variant' };
const RETURNED = { icon: 'undo-variant', tone: 'positive' };
const LOOKS = {
  awaitsPayer: { icon: 'bank-outline' },
  reachingBank: { icon: 'bank-outline' },
  pending: { icon: 'clock-outline' },
  reversing: RETURNING,
  reversed: RETURNED,
  paidLate: RETURNING,
  refundedLate: RETURNED,
};
const TIMED_OUT = { transfer: 'transferTimedOut', addMoney: 'topUpTimedOut' };

function situationOf(payment, { awaitsPayer }) {
  const { stage, purpose, needsResend, responseCode } = payment;
  if (needsResend) {
    return 'reachingBank';
  }
  if (awaitsPayer) {
    return responseCode ? 'tryFailed' : 'awaitsPayer';
  }
  return (stage === 'timedOut' && TIMED_OUT[purpose]) || stage;
}

/** Where the money is, and what to do next. */
export function OutcomeNotice({ payment, flow }) {
  const { t } = useTranslation('payment');
  const { stage, source, walletP, reversalDueOn } = payment;
  if (stage === 'paid' || flow.isCancelling) {
    return null;
  }
  const situation = situationOf(payment, flow);
  const facts = {
    amountP: bankPartP(payment),
    payee: payment.title,
    context: flow.approval,
    app: upiAppName(source.upiApp),
    source: (!source.upiApp && source.label) || t('yourAccount'),
    reason: responseMessage(
      payment.responseCode ?? (stage === 'pending' ? '01' : 'other'),
    ),
    date: reversalDueOn && formatDate(reversalDueOn),
  };
  const sentences = [
    t(`outcomes.${situation}.message`, facts),
    stage !== 'pending' && walletP > 0 && t('walletReturned', { walletP }),
    ['reversing', 'reversed'].includes(stage) &&
      walletP === 0 &&
      t('walletUnchanged'),
  ];
  return (
    <Notice
      {...LOOKS[situation]}
      title={t(`outcomes.${situation}.title`, facts)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
