import { parseAmount } from '@potli/rules';
import {
  checkTransferAmount,
  cleanNote,
  MAX_NOTE_LENGTH,
} from '@potli/rules/transfers.js';
import { amountAsTyped } from '@potli/rules/typedAmount.js';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Sheet } from '../../components';
import { useParsedForm } from '../../hooks/useParsedForm';

/** Takes the `{amountP, note}` to write into the user's own QR code. */
export function AskSheet({ asked, onAsk, onClose }) {
  const { t } = useTranslation('pay');
  const form = useParsedForm(
    {
      amountP: text => checkTransferAmount(parseAmount(text)),
      note: cleanNote,
    },
    { amountP: amountAsTyped(asked?.amountP), note: asked?.note ?? '' },
  );
  return (
    <Sheet
      visible
      title={t('myQr.ask')}
      subtitle={t('myQr.askHint')}
      onClose={onClose}
      footer={
        <Button label={t('myQr.makeCode')} onPress={form.submit(onAsk)} />
      }
    >
      <FormField
        form={form}
        name="amountP"
        label={t('payment:amount')}
        prefix="₹"
        inputMode="decimal"
      />
      <FormField
        form={form}
        name="note"
        label={t('sendMoney:note')}
        placeholder={t('sendMoney:notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
