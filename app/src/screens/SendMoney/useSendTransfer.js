import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateTransfer } from '../../api/transfers';
import { usePayment } from '../../hooks/usePayment';
import { confirm } from '../../utils/alerts';
import { formatTime } from '../../utils/dates';

export function useSendTransfer(choice) {
  const { t } = useTranslation('sendMoney');
  const creating = useCreateTransfer();
  const { pay, isPaying } = usePayment();
  // Kept until the server answers, so that a retry pays the same transfer and not a second one.
  const unanswered = useRef(null);

  const meansToRepeat = ({ repeats, amountP, payeeName }) => {
    const facts = { amountP, payeeName, time: formatTime(repeats.createdAt) };
    return confirm({
      title: t('repeat.title', facts),
      message: repeats.isPaid
        ? t('repeat.paid', facts)
        : t('repeat.unanswered', facts),
      confirmLabel: t('repeat.confirm'),
      cancelLabel: t('repeat.cancel'),
    });
  };

  async function transferFor(fields) {
    const earlier = unanswered.current;
    if (
      earlier?.amountP === fields.amountP &&
      (earlier.note ?? '') === fields.note
    ) {
      return earlier;
    }
    const transfer = await creating.mutateAsync(fields);
    return !transfer.repeats || (await meansToRepeat(transfer))
      ? transfer
      : null;
  }

  async function send(fields) {
    const how = await choice.confirm();
    const transfer = how && (await transferFor(fields));
    if (transfer) {
      unanswered.current = transfer;
      await pay({
        purpose: 'transfer',
        refId: transfer.id,
        amountP: transfer.amountP,
        ...how,
      });
      unanswered.current = null;
    }
  }
  return { send, isSending: creating.isPending || isPaying };
}
