import { awaitsBank } from '@potli/rules/paymentStanding.js';
import {
  knownResponseCode,
  RESPONSE_CODES,
} from '@potli/rules/responseCodes.js';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components';
import { setUpiPin } from '../../hooks/upiSetup';
import { useAttempt } from '../../hooks/useAttempt';
import { unlockWallet } from '../../stores/lock';
import { showError } from '../../utils/alerts';
import { bankPartP, upiAppName } from '../../utils/payments';
import { ReceiptActions } from './Receipt';

/** The next step that the bank's response code calls for. */
function AfterFailure({ payment, flow: { attempt, chooseAgain } }) {
  const { t } = useTranslation('payment');
  const { makeAttempt, isAttempting } = useAttempt();
  const tryAgain = async () =>
    (!payment.walletP || (await unlockWallet())) &&
    makeAttempt(({ pay }) => pay(attempt.request), { replace: true }).catch(
      showError,
    );

  async function resetPin() {
    if (await setUpiPin(payment.source.bankLinkId)) {
      await tryAgain();
    }
  }

  const retry = {
    label: t('tryAgain'),
    amountP: bankPartP(payment),
    onPress: tryAgain,
  };
  const otherMethod = {
    label:
      payment.purpose === 'transfer' ? t('otherAccount') : t('otherMethod'),
    onPress: chooseAgain,
  };
  const steps = {
    otherMethod,
    // The PIN of an account in another app can be reset only there.
    resetPin: payment.source.bankLinkId
      ? { label: t('resetPin'), onPress: resetPin }
      : otherMethod,
  };
  const first =
    steps[RESPONSE_CODES[knownResponseCode(payment.responseCode)].next] ??
    retry;
  return (
    <>
      <Button needsNetwork loading={isAttempting} {...first} />
      <LinkButton
        disabled={isAttempting}
        {...(first === otherMethod ? retry : otherMethod)}
      />
    </>
  );
}

export function PaymentActions({ payment, flow, receipt }) {
  const { t } = useTranslation('payment');
  if (flow.canRetry) {
    return <AfterFailure payment={payment} flow={flow} />;
  }
  if (flow.awaitsPayer || payment.needsResend) {
    const facts = {
      context: flow.approval,
      app: upiAppName(payment.source.upiApp),
    };
    return (
      <>
        {flow.canOpenBank && (
          <Button
            needsNetwork
            label={t('continueToBank', facts)}
            loading={flow.isReachingBank}
            disabled={flow.isCancelling}
            onPress={flow.openBank}
          />
        )}
        <LinkButton
          label={
            flow.attempt && payment.source.upiApp
              ? t('otherMethod')
              : t('cancelPayment')
          }
          disabled={flow.isCancelling}
          onPress={flow.cancel}
        />
      </>
    );
  }
  return (
    <ReceiptActions
      receipt={!awaitsBank(payment) && receipt}
      // “Done” under any other headline would read as paid.
      leaveLabel={
        payment.status === 'success' ? t('common:done') : t('common:close')
      }
      onLeave={flow.leave}
    />
  );
}
