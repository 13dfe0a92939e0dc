import { useEffect } from 'react';
import { POLL_MS } from '../../api/payments';
import * as Routes from '../../constants/routes.js';
import { resolveLastAttempt } from '../../hooks/attemptOutcome';
import { useIsOnline } from '../../hooks/useIsOnline';
import { i18n } from '../../i18n';
import { loadAttempt, useAttemptWork } from '../../stores/attempt';
import { showError, showToast } from '../../utils/alerts';
import { navigationRef } from '../../utils/navigation';

async function resolveAndSay() {
  const result = await resolveLastAttempt();
  if (result === 'nothingPaid' && !useAttemptWork.getState().making) {
    showToast(i18n.t('payment:attempt.nothingPaid'));
  }
}

async function resume() {
  const attempt = await loadAttempt();
  if (attempt?.paymentId) {
    navigationRef.navigate(Routes.Payment, { id: attempt.paymentId, attempt });
  } else if (attempt) {
    await resolveAndSay();
  }
}

// The user was told when it first went unconfirmed, and need not hear that at every poll.
const askQuietly = () =>
  useAttemptWork.getState().isUnconfirmed && resolveAndSay().catch(() => {});

/**
 * Reopens the payment on which the app was killed, and keeps asking about an attempt that has had
 * no answer. It never sends one again.
 */
export function AttemptWatcher() {
  const isOnline = useIsOnline();
  const isUnconfirmed = useAttemptWork(work => work.isUnconfirmed);
  useEffect(() => {
    resume().catch(showError);
  }, []);
  useEffect(() => {
    if (isOnline && isUnconfirmed) {
      askQuietly();
      const poll = setInterval(askQuietly, POLL_MS);
      return () => clearInterval(poll);
    }
  }, [isOnline, isUnconfirmed]);
  return null;
}
