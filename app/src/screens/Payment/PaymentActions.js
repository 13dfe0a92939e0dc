import { awaitsBank } from '@potli/rules/paymentStanding.js';
import {
  knownResponseCode,
  RESPONSE_CODES,
} from '@potli/rules/responseCodes.js';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components';
import { AccountActionPage } from '../../components/payment';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useAttempt } from '../../hooks/useAttempt';
import { showError } from '../../utils/alerts';
import { bankPartP } from '../../utils/payments';
import { ReceiptActions } from './Receipt';

/** The next step that the bank's response code calls for. */
function AfterFailure({ payment, flow: { attempt, chooseAgain } }) {
  const { t } = useTranslation('payment');
  const { makeAttempt, isAttempting } = useAttempt();
  const accountAction = useAccountAction();
  const tryAgain = () =>
    makeAttempt(({ pay }) => pay(attempt.request), { replace: true }).catch(
      showError,
    );

  async function resetPin() {
    if (await accountAction.run({ id: payment.source.bankLinkId }, 'setPin')) {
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
    resetPin: { label: t('resetPin'), onPress: resetPin },
  };
  const first =
    steps[RESPONSE_CODES[knownResponseCode(payment.responseCode)].next] ??
    retry;
  const isBusy = isAttempting || accountAction.isRunning;
  return (
    <>
      <Button needsNetwork loading={isBusy} {...first} />
      <LinkButton
        disabled={isBusy}
        {...(first === otherMethod ? retry : otherMethod)}
      />
      <AccountActionPage page={accountAction.page} />
    </>
  );
}

export function PaymentActions({ payment, flow, receipt }) {
  const { t } = useTranslation('payment');
  if (flow.canRetry) {
    return <AfterFailure payment={payment} flow={flow} />;
  }
  if (flow.awaitsPayer || payment.needsResend) {
    return (
      <>
        {flow.canOpenBank && (
          <Button
            needsNetwork
            label={t('continueToBank')}
            loading={flow.isReachingBank}
            disabled={flow.isCancelling}
            onPress={flow.openBank}
          />
        )}
        <LinkButton
          label={t('cancelPayment')}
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
