import { awaitsBank } from '@potli/rules/paymentStanding.js';
import { i18n } from '../i18n';
import { confirm } from '../utils/alerts';
import { formatTime } from '../utils/dates';
import { titleOf } from '../utils/payments';
import { api } from './client';
import { cancelPayment, fetchPayment } from './payments';

const isPaid = ({ status }) => status === 'success';

function askAbout(earlier) {
  const t = i18n.getFixedT(null, 'payment');
  const facts = {
    context: earlier.purpose,
    amountP: earlier.amountP,
    title: titleOf(earlier),
    time: formatTime(earlier.createdAt),
  };
  return confirm({
    title: t('repeat.title', facts),
    message: isPaid(earlier)
      ? t('repeat.paid', facts)
      : t('repeat.unanswered', facts),
    confirmLabel: t('repeat.confirm', facts),
    cancelLabel: t('repeat.cancel', facts),
  });
}

/**
 * Whether to go on with something that may repeat the payment `earlierId`. The user is asked while
 * that may have taken their money. If they go on, and had yet to approve it, it is closed.
 */
export async function confirmRepeat(earlierId) {
  const earlier = earlierId && (await fetchPayment(earlierId));
  if (!earlier || !(isPaid(earlier) || awaitsBank(earlier))) {
    return true;
  }
  if (!(await askAbout(earlier))) {
    return false;
  }
  const closed = earlier.nextAction && (await cancelPayment(earlierId));
  return closed && isPaid(closed) ? askAbout(closed) : true;
}

/** The same, for a `{purpose, amountP}` that has no record of its own to say what it repeats. */
export async function confirmSameAmount(payment) {
  const { repeats } = await api.get('/attempts/unanswered', payment);
  return confirmRepeat(repeats?.paymentId);
}
