import { LARGE_FIRST_PAYMENT_P } from '@potli/rules/transfers.js';
import { confirmRepeat } from '../../api/repeats';
import { createTransfer } from '../../api/transfers';
import { useAttempt } from '../../hooks/useAttempt';
import { i18n } from '../../i18n';
import { confirm } from '../../utils/alerts';

function confirmIfStranger({ name, isStranger }, amountP) {
  const t = i18n.getFixedT(null, 'sendMoney');
  return (
    !isStranger ||
    amountP < LARGE_FIRST_PAYMENT_P ||
    confirm({
      title: t('stranger.title', { name }),
      message: t('stranger.message', { amountP }),
      confirmLabel: t('stranger.confirm'),
      cancelLabel: t('stranger.cancel'),
      destructive: true,
    })
  );
}

export function useSendTransfer(payee, choice) {
  const { makeAttempt, isAttempting } = useAttempt();

  async function send(fields) {
    const how =
      (await confirmIfStranger(payee, fields.amountP)) &&
      (await choice.confirm());
    if (!how) {
      return;
    }
    await makeAttempt(async ({ pay }) => {
      const { id, amountP, repeats } = await createTransfer({
        ...fields,
        payeeVpa: payee.vpa,
      });
      if (await confirmRepeat(repeats?.paymentId)) {
        await pay({ purpose: 'transfer', refId: id, amountP, ...how });
      }
    });
  }
  return { send, isSending: isAttempting };
}
