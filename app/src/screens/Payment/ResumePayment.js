import { useEffect } from 'react';
import { startPayment } from '../../api/payments';
import * as Routes from '../../constants/routes.js';
import { forgetAttempt, loadAttempt } from '../../stores/paymentAttempt';
import { showError } from '../../utils/alerts';
import { navigationRef } from '../../utils/navigation';

// After this long, sending an unanswered request again would be a payment that nobody expects.
const STILL_WANTED_MS = 5 * 60_000;

const show = attempt =>
  navigationRef.navigate(Routes.Payment, { id: attempt.paymentId, attempt });

async function resume() {
  const saved = await loadAttempt();
  if (!saved) {
    return;
  }
  const isRecent = Date.now() - saved.startedAt < STILL_WANTED_MS;
  if (saved.paymentId) {
    show(isRecent ? saved : { ...saved, success: null });
  } else if (isRecent) {
    show((await startPayment(saved.request, saved.success)).attempt);
  } else {
    await forgetAttempt(saved);
  }
}

/** An app that was killed in the middle of a payment reopens on it. */
export function ResumePayment() {
  useEffect(() => {
    resume().catch(showError);
  }, []);
  return null;
}
