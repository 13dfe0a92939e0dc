import { useRunAccountAction } from '../api/bankLinks';
import { showToast } from '../utils/alerts';
import { responseMessage } from '../utils/payments';
import { usePrompt } from './usePrompt';

/** `run(link, 'balance' | 'setPin')` gives the bank's result, or null. Render `<AccountActionPage page={page} />`. */
export function useAccountAction() {
  const [page, visit] = usePrompt();
  const { mutateAsync, isPending } = useRunAccountAction(visit);

  async function run(link, action) {
    const result = await mutateAsync({ link, action }).catch(() => null);
    if (result?.status === 'failed') {
      showToast(responseMessage(result.code));
    }
    return result?.status === 'success' ? result : null;
  }
  return { run, page, isRunning: isPending };
}
