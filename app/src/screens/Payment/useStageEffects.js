import { seemsAbandoned } from '@potli/rules/paymentStanding.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { refreshAfterPayment } from '../../api/afterPayment';
import { useCancelPayment } from '../../api/payments';
import { errorShownInline } from '../../api/queryClient';
import { haptics } from '../../device/haptics';
import { showEnding } from '../../hooks/attemptOutcome';
import { forgetAttempt } from '../../stores/attempt';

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

/** What follows by itself when the payment on show reaches a new stage. */
export function useStageEffects(payment, attempt) {
  const { stage } = payment;
  const lastStage = useRef(attempt ? 'pending' : stage);
  const noteChange = useEffectEvent(() => {
    refreshAfterPayment(payment);
    if (attempt && lastStage.current === 'pending') {
      forgetAttempt(attempt);
      haptics[payment.status === 'success' ? 'success' : 'error']();
    }
  });
  useEffect(() => {
    if (stage !== lastStage.current) {
      noteChange();
      lastStage.current = stage;
    }
  }, [stage]);

  const isEnded = useIsFocused() && Boolean(attempt) && stage === 'paid';
  const end = useEffectEvent(() => showEnding(attempt, payment));
  useEffect(() => {
    if (isEnded) {
      end();
    }
  }, [isEnded]);

  useCancelIfAbandoned(payment);
}
