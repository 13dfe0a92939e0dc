import { parseAmount } from '@potli/rules';
import {
  checkOrigin,
  checkTransferAmount,
  cleanNote,
  GALLERY_LIMIT_P,
  hasGalleryLimit,
  lockedAmountP,
  MAX_NOTE_LENGTH,
  TRANSFER_LIMIT_P,
  vpaLabel,
} from '@potli/rules/transfers.js';
import { amountAsTyped, typedAmountP } from '@potli/rules/typedAmount.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  FormField,
  Hint,
  Icon,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import { AmountField, PayButton, PayFromCard } from '../../components/payment';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useSendTransfer } from './useSendTransfer';

/** Only the bank's name is shown: anyone can print a name in a code, or save one in their contacts. */
function PayeeCard({ payee: { name, vpa } }) {
  const { t } = useTranslation('sendMoney');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <View style={styles.names}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="quiet">
            {vpaLabel(vpa)}
          </Text>
          <Row gap="xs">
            <Icon name="check-decagram" size={16} color="positive" />
            <Text variant="caption" weight="medium" color="positive">
              {t('verified')}
            </Text>
          </Row>
        </View>
      </Row>
    </Card>
  );
}

function amountHint(t, code, limitP) {
  if (lockedAmountP(code)) {
    return t('errors.amountLocked');
  }
  return code?.minAmountP
    ? t('errors.belowCodeMinimum', code)
    : t('limit', { amountP: limitP });
}

export function TransferForm({ payee, choice, code, given }) {
  const { t } = useTranslation('sendMoney');
  const { amountP, note } = { ...code, ...given };
  const { via, qrText } = given;
  const limitP = hasGalleryLimit(via, payee)
    ? GALLERY_LIMIT_P
    : TRANSFER_LIMIT_P;

  function parseAllowedAmount(text) {
    const typedP = parseAmount(text);
    checkOrigin({ via, amountP: typedP }, payee);
    return checkTransferAmount(typedP, code);
  }

  const form = useParsedForm(
    {
      amountP: parseAllowedAmount,
      note: cleanNote,
    },
    { amountP: amountAsTyped(amountP), note: cleanNote(note) },
  );
  const { send, isSending } = useSendTransfer(payee, choice);

  const footer = (
    <>
      <PayButton
        choice={choice}
        label={t('payName', { name: payee.name })}
        amountP={typedAmountP(form.watch('amountP'))}
        loading={isSending}
        onPress={form.submit(values => send({ ...values, qrText, via }))}
      />
      <Hint icon="lock-outline">{t('pinNext')}</Hint>
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {via === 'link' && (
        <Notice
          icon="link-variant"
          title={t('fromLink.title')}
          message={t('fromLink.message')}
        />
      )}
      <PayeeCard payee={payee} />
      <AmountField
        form={form}
        locked={Boolean(lockedAmountP(code))}
        hint={amountHint(t, code, limitP)}
      />
      <FormField
        form={form}
        name="note"
        hideLabel
        label={t('note')}
        placeholder={t('notePlaceholder')}
        icon="note-text-outline"
        maxLength={MAX_NOTE_LENGTH}
      />
      <PayFromCard choice={choice} />
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
