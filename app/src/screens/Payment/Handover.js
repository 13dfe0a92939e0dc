import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { submitCredential } from '../../api/attempts';
import { Screen } from '../../components';
import { watchAppState } from '../../device/appState';
import { openUpiApp } from '../../device/upiApps';
import { upiPad } from '../../device/upiPad';
import { showError, showToast } from '../../utils/alerts';
import { bankPartP, upiAppName } from '../../utils/payments';
import { PaymentDetails } from './PaymentDetails';
import { ReceiptBanner } from './Receipt';

/** What lies beneath while something else has the screen. `handOver(signal)` runs once, and the signal aborts when this closes. */
function Handover({ payment, headline, handOver, onBack }) {
  const { t } = useTranslation('payment');
  const start = useEffectEvent(handOver);
  useEffect(() => {
    const shown = new AbortController();
    start(shown.signal);
    return () => shown.abort();
  }, []);
  return (
    <Screen title={t('title')} onBack={onBack}>
      <ReceiptBanner
        tone="caution"
        headline={headline}
        amountP={bankPartP(payment)}
        time={payment.createdAt}
      />
      <PaymentDetails payment={payment} />
    </Screen>
  );
}

export function OnPinPad({ payment, onFinish, onClose, onUnsure }) {
  const { t } = useTranslation('payment');
  const [isSending, setSending] = useState(false);

  async function takePin(signal) {
    try {
      const credential = await upiPad().credential(
        payment.nextAction.challenge,
        { signal },
      );
      if (signal.aborted) {
        return;
      }
      if (!credential) {
        return onClose();
      }
      setSending(true);
      await submitCredential(payment.id, credential);
      onFinish();
    } catch (error) {
      // A credential is never sent twice. If this one did not arrive, the PIN is asked for again.
      if (error.status !== 0) {
        showError(error);
      }
      onUnsure();
    }
  }

  return (
    <Handover
      payment={payment}
      headline={isSending ? t('headlines.reachingBank') : t('headlines.onPad')}
      handOver={takePin}
      onBack={onClose}
    />
  );
}

export function InUpiApp({ payment, onUnsure }) {
  const { t } = useTranslation('payment');
  const { upiApp } = payment.source;
  const app = upiAppName(upiApp);

  async function open(signal) {
    signal.addEventListener(
      'abort',
      watchAppState(isInFront => isInFront && onUnsure()),
    );
    if (!(await openUpiApp(upiApp, payment.nextAction.upiLink))) {
      showToast(t('appDidNotOpen', { app }));
      onUnsure();
    }
  }

  return (
    <Handover
      payment={payment}
      headline={t('headlines.inApp', { app })}
      handOver={open}
      onBack={onUnsure}
    />
  );
}
