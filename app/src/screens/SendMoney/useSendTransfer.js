import { confirmRepeat } from '../../api/repeats';
import { createTransfer } from '../../api/transfers';
import { useAttempt } from '../../hooks/useAttempt';

export function useSendTransfer(choice) {
  const { makeAttempt, isAttempting } = useAttempt();

  async function send(fields) {
    const how = await choice.confirm();
    if (!how) {
      return;
    }
    await makeAttempt(async ({ pay }) => {
      const { id, amountP, repeats } = await createTransfer(fields);
      if (await confirmRepeat(repeats?.paymentId)) {
        await pay({ purpose: 'transfer', refId: id, amountP, ...how });
      }
    });
  }
  return { send, isSending: isAttempting };
}
