import { hasRefundOnItsWay } from '@potli/rules/paymentStanding.js';
import { useTranslation } from 'react-i18next';
import { bankPartP, refusedP } from '../../utils/payments';
import { ReceiptBanner } from './Receipt';

const WAITING = { tone: 'caution' };
const LOOKS = {
  success: { tone: 'positive', icon: 'check-bold' },
  failed: { tone: 'negative', icon: 'close-thick' },
  // Not a red cross: the money may yet arrive.
  timedOut: { tone: 'caution', icon: 'clock-alert-outline' },
  refunding: { icon: 'undo-variant' },
  refundWaiting: { tone: 'caution', icon: 'undo-variant' },
  refunded: { icon: 'undo-variant' },
};

function headlineOf(payment, { isCancelling, awaitsPayer }) {
  const { status, stage, needsResend } = payment;
  if (status === 'refunded' && hasRefundOnItsWay(payment)) {
    return refusedP(payment) > 0 ? 'refundWaiting' : 'refunding';
  }
  if (status !== 'pending') {
    return stage === 'timedOut' ? stage : status;
  }
  if (isCancelling) {
    return 'cancelling';
  }
  if (needsResend) {
    return 'reachingBank';
  }
  return awaitsPayer ? 'awaitsPayer' : 'pending';
}

export function StatusBanner({ payment, flow }) {
  const { t } = useTranslation('payment');
  const headline = headlineOf(payment, flow);
  return (
    <ReceiptBanner
      {...(LOOKS[headline] ?? WAITING)}
      headline={t(`headlines.${headline}`)}
      amountP={payment.stage === 'paid' ? payment.amountP : bankPartP(payment)}
      time={payment.createdAt}
    />
  );
}
