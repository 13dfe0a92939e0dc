import { awaitsBank, isPaid } from '@potli/rules/paymentStanding.js';
import { queryClient } from '../../api/queryClient';
import { answerUpiCaller, returnToUpiCaller } from '../../device/upiCaller';
import { navigationRef } from '../../utils/navigation';

const RISK_CHECK = 'U16';

function statusOf(payment) {
  if (isPaid(payment)) {
    return 'SUCCESS';
  }
  return awaitsBank(payment) ? 'SUBMITTED' : 'FAILURE';
}

/** Keeps the caller's answer at that of the latest payment made for its link. Gives a function that stops. */
function reportPayments(link) {
  let latestId = '';
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const payment = query.queryKey[0] === 'payment' && query.state.data;
    if (type !== 'updated' || payment?.payee?.qrText !== link) {
      return;
    }
    if (payment.stage === 'pending' && payment.id > latestId) {
      latestId = payment.id;
    }
    if (payment.id === latestId) {
      answerUpiCaller(link, {
        status: statusOf(payment),
        txnId: payment.gatewayRef || payment.id,
        responseCode: payment.responseCode,
      });
    }
  });
}

let stopAttending = null;

/** Answers the app that opened `link`, and goes back to it once the link's screen has been closed. */
export function attendCaller(link) {
  // An earlier caller may have sent the same link, and its payment is no answer to this one.
  stopAttending?.();
  const stopReporting = reportPayments(link);
  let hasOpened = false;
  const stopWatching = navigationRef.addListener('state', () => {
    const isOpen = navigationRef
      .getRootState()
      ?.routes.some(({ params }) => params?.qrText === link);
    if (hasOpened && !isOpen) {
      stopAttending();
      returnToUpiCaller(link);
    }
    hasOpened ||= isOpen;
  });
  stopAttending = () => {
    stopReporting();
    stopWatching();
  };
}

export const refuseCaller = link =>
  answerUpiCaller(link, { status: 'FAILURE', responseCode: RISK_CHECK });
