import {
  mayBeTriedAgain,
  seemsAbandoned,
} from '@potli/rules/paymentStanding.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refreshAfterPayment, useCancelPayment } from '../../api/payments';
import { errorShownInline } from '../../api/queryClient';
import { haptics } from '../../device/haptics';
import { askToNotify } from '../../device/notifications';
import { useBackButton } from '../../hooks/useBackButton';
import { openSuccess } from '../../hooks/usePayment';
import { forgetAttempt } from '../../stores/paymentAttempt';
import { showToast } from '../../utils/alerts';
import { responseMessage } from '../../utils/payments';
import { formRouteOf } from './routesFrom';

const CANCELLED_BY_PAYER = 'ZA';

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

/** The time-out closes the bank's page, which cancels like any closing. If the bank won't, it stays timed out. */
function useCancelIfAbandoned(payment) {
  const { mutate: cancel } = useCancelPayment(payment.id, errorShownInline);
  const isAbandoned = seemsAbandoned(payment);
  useEffect(() => {
    if (isAbandoned) {
      cancel();
    }
  }, [isAbandoned, cancel]);
}

/** The steps of a payment. `attempt` is there while it is being made, and not when it is looked up later. */
export function usePaymentFlow(payment, { attempt, opensBank }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const cancelling = useCancelPayment(payment.id);
  // The server may still offer the page just after the payer has approved, so only a tap reopens it.
  const [page, setPage] = useState(opensBank ? 'open' : 'shut');
  const isAtBank = page === 'open' && Boolean(payment.nextAction);
  const canRetry = Boolean(attempt) && mayBeTriedAgain(payment);
  useOutcome(payment, attempt, isFocused);
  useCancelIfAbandoned(payment);

  function chooseAgain() {
    const hasFormBeneath =
      navigation.getState().index > 1 && payment.purpose !== 'order';
    const form = !hasFormBeneath && formRouteOf(payment);
    if (form) {
      navigation.popTo(form.name, form.params);
    } else {
      navigation.goBack();
    }
  }

  function leave() {
    // A second press of Back waits for the first, which returns to the form as it was typed.
    if (cancelling.isPending) {
      return;
    }
    if (canRetry) {
      chooseAgain();
    } else if (attempt) {
      forgetAttempt(attempt);
      refreshAfterPayment();
      navigation.popToTop();
      askToNotify();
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
