import { useState } from 'react';
import { runAccountAction } from '../api/bankLinks';
import { showError, showToast } from '../utils/alerts';
import { accountActionRefusal } from '../utils/payments';
import { onVerifiedPhone } from './upiSetup';

/**
 * Acts on a linked account from a verified phone, and says why if that fails.
 *
 *   run(link, action, proof?)   `balance`, `changePin` or `setPin`, through the pad. Gives the
 *                               bank's result, or null
 *   change(request)             calls a function that needs no PIN
 */
export function useAccountAction() {
  const [isRunning, setRunning] = useState(false);

  async function change(request, leadsTo) {
    setRunning(true);
    const result = await onVerifiedPhone(request, leadsTo).catch(showError);
    setRunning(false);
    return result;
  }

  async function run(link, action, proof) {
    const result = await change(
      () => runAccountAction(link, { action, proof }),
      'pin',
    );
    if (result?.status === 'failed') {
      showToast(accountActionRefusal(result.code));
    }
    return result?.status === 'success' ? result : null;
  }
  return { run, change, isRunning };
}
