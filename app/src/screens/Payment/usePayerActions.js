import { mayBeTriedAgain } from '@potli/rules/paymentStanding.js';
import { CANCELLED_BY_PAYER } from '@potli/rules/responseCodes.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useReachBankAgain } from '../../api/attempts';
import { useCancelPayment } from '../../api/payments';
import { askToNotify } from '../../device/notifications';
import { upiPad } from '../../device/upiPad';
import { verifyPhone } from '../../hooks/upiSetup';
import { useBackButton } from '../../hooks/useBackButton';
import { forgetAttempt } from '../../stores/attempt';
import { showError, showToast } from '../../utils/alerts';
import { responseMessage } from '../../utils/payments';
import { purposeOf } from '../../utils/purposes';
import { approvalOf } from './approval';

/** What the payer can do about a payment. `attempt` is there while it is being made, and not when it is looked up later. */
export function usePayerActions(payment, { attempt, opensNextAction }) {
  const navigation = useNavigation();
  const cancelling = useCancelPayment(payment.id);
  const reachingBank = useReachBankAgain();
  // The server may still offer the page just after the payer has approved, so only a tap reopens it.
  const [page, setPage] = useState(opensNextAction ? 'open' : 'shut');
  const isAtBank = page === 'open' && Boolean(payment.nextAction);
  // A code beside a `nextAction` is that of a try that failed, and the partner allows another.
  const awaitsPayer = Boolean(
    payment.nextAction && (page !== 'finished' || payment.responseCode),
  );
  const canRetry = Boolean(attempt) && mayBeTriedAgain(payment);
  const approval = approvalOf(payment);

  async function openBank() {
    if (approval === 'pad' && !(await verifyPhone('pin').catch(showError))) {
      return;
    }
    setPage('open');
    if (payment.needsResend) {
      reachingBank.mutate(attempt);
    }
  }

  function chooseAgain() {
    const { formRoute, replacesForm } = purposeOf(payment);
    const hasFormBeneath = navigation.getState().index > 1 && !replacesForm;
    const form = !hasFormBeneath && formRoute?.(payment);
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

  useBackButton(isAtBank ? cancel : leave, useIsFocused());
  return {
    attempt,
    approval,
    isAtBank,
    canRetry,
    awaitsPayer,
    canOpenBank:
      (awaitsPayer && (approval !== 'pad' || Boolean(upiPad()))) ||
      (payment.needsResend && Boolean(attempt?.clientRequestId)),
    isReachingBank: reachingBank.isPending,
    isCancelling: cancelling.isPending,
    openBank,
    finishAtBank: () => setPage('finished'),
    comeBackUnsure: () => setPage('shut'),
    cancel,
    chooseAgain,
    leave,
  };
}
