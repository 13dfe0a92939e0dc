import {
  MAX_MESSAGE_LENGTH,
  parseMessage,
  typedSinceSending,
} from '@potli/rules/tickets.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSendMessage } from '../../api/support';
import { FormField, IconButton, Row } from '../../components';
import { sizes } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useParsedForm } from '../../hooks/useParsedForm';

export function Composer({ ticketId }) {
  const { t } = useTranslation('support');
  const isOnline = useIsOnline();
  const form = useParsedForm({ text: parseMessage }, { text: '' });
  useLeaveGuard(form.formState.isDirty);
  const sendMessage = useSendMessage(ticketId);

  const send = form.submit(async ({ text }) => {
    await sendMessage.mutateAsync({ text });
    const left = typedSinceSending(form.getValues('text'), text);
    form.setValue('text', left, { shouldDirty: true });
  });

  return (
    <Row style={styles.composer}>
      <FormField
        multiline
        scrollEnabled
        hideLabel
        form={form}
        name="text"
        label={t('chat.message')}
        placeholder={t('chat.message')}
        maxLength={MAX_MESSAGE_LENGTH}
        style={styles.field}
        inputStyle={styles.input}
      />
      <IconButton
        icon="send"
        variant="navy"
        size={sizes.touch}
        label={t('chat.send')}
        disabled={!isOnline || sendMessage.isPending}
        onPress={send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-start' },
  field: { flex: 1 },
  input: { minHeight: sizes.touch, maxHeight: 3 * sizes.touch },
});
