import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refreshAfterPayment, useCancelPayment } from '../../api/payments';
import { haptics } from '../../device/haptics';
import { useBackButton } from '../../hooks/useBackButton';
import { openSuccess } from '../../hooks/usePayment';
import { showToast } from '../../stores/alerts';
import { forgetAttempt } from '../../stores/paymentAttempt';
import { responseMessage } from '../../utils/payments';
import { formRouteOf } from './routesFrom';

const CANCELLED_BY_PAYER = 'ZA';
// A late success stands for these, so a second try could move the money twice.
const IRREVOCABLE = ['transfer', 'addMoney'];

function useOutcome({ stage, status }, attempt, isFocused) {
  const lastStage = useRef(attempt ? 'pending' : stage);
  const noteChange = useEffectEvent(() => {
    refreshAfterPayment();
    if (attempt && lastStage.current === 'pending') {
      forgetAttempt(attempt);
      haptics[status === 'success' ? 'success' : 'error']();
    }
  });
  useEffect(() => {
    if (stage !== lastStage.current) {
      noteChange();
      lastStage.current = stage;
    }
  }, [stage]);

  useEffect(() => {
    if (status === 'success' && attempt?.success && isFocused) {
      openSuccess(attempt);
    }
  }, [status, attempt, isFocused]);
}

/** The steps of a payment. `attempt` is there while it is being made, and not when it is looked up later. */
export function usePaymentFlow(payment, transfer, { attempt, opensBank }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const cancelling = useCancelPayment(payment.id);
  // The server may still offer the page just after the payer has approved, so only a tap reopens it.
  const [page, setPage] = useState(opensBank ? 'open' : 'shut');
  const isAtBank = page === 'open' && Boolean(payment.nextAction);
  const mayStillArrive =
    payment.stage === 'timedOut' && IRREVOCABLE.includes(payment.purpose);
  const canRetry =
    Boolean(attempt) && payment.status === 'failed' && !mayStillArrive;
  useOutcome(payment, attempt, isFocused);

  function chooseAgain() {
    const hasFormBeneath =
      navigation.getState().index > 1 && payment.purpose !== 'order';
    const form = !hasFormBeneath && formRouteOf(payment, transfer);
    if (form) {
      navigation.popTo(form.name, form.params);
    } else {
      navigation.goBack();
    }
  }

  function leave() {
    if (canRetry) {
      chooseAgain();
    } else if (attempt) {
      forgetAttempt(attempt);
      refreshAfterPayment();
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  function cancel() {
    setPage('shut');
    cancelling.mutate(undefined, {
      onSuccess({ responseCode }) {
        if (attempt && responseCode === CANCELLED_BY_PAYER) {
          showToast(responseMessage(responseCode));
          chooseAgain();
        }
      },
    });
  }

  useBackButton(isAtBank ? cancel : leave, isFocused);
  return {
    attempt,
    isAtBank,
    canRetry,
    awaitsPayer: page !== 'finished' && Boolean(payment.nextAction),
    isCancelling: cancelling.isPending,
    openBank: () => setPage('open'),
    finishAtBank: () => setPage('finished'),
    cancel,
    chooseAgain,
    leave,
  };
}
