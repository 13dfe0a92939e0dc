import { MAX_MESSAGE_LENGTH, parseMessage } from '@potli/rules/tickets.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCloseTicket, useSendMessage, useTicket } from '../../api/support';
import {
  Card,
  FormField,
  Hint,
  IconButton,
  LinkButton,
  ListRow,
  QueryState,
  Row,
  Screen,
} from '../../components';
import { sizes, space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useParsedForm } from '../../hooks/useParsedForm';
import { Messages } from './Messages';
import { ticketRow } from './rows';
import { TicketStatus } from './TicketStatus';

function Subject({ ticket }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { orderId, paymentId, claim } = ticket;
  const id = orderId ?? paymentId;
  return (
    <Card divided style={styles.subject}>
      <ListRow
        {...ticketRow(ticket)}
        subtitle={claim && t(`claim.${claim}`)}
        right={<TicketStatus ticket={ticket} />}
        chevron={Boolean(id)}
        onPress={
          id &&
          (() => navigation.navigate(orderId ? 'Order' : 'Payment', { id }))
        }
      />
    </Card>
  );
}

function WhatNext({ ticket: { id, status } }) {
  const { t } = useTranslation('support');
  const close = useCloseTicket(id);
  if (status === 'answered') {
    return (
      <LinkButton
        icon="check-circle-outline"
        label={t('chat.solved')}
        disabled={close.isPending}
        onPress={close.mutate}
      />
    );
  }
  return <Hint>{status === 'open' ? t('willReply') : t('chat.closed')}</Hint>;
}

function Conversation({ ticket }) {
  const scroller = useRef(null);
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <>
      <Subject ticket={ticket} />
      <ScrollView
        ref={scroller}
        role="log"
        aria-live="polite"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
        contentContainerStyle={styles.messages}
      >
        <Messages messages={ticket.messages} />
        <WhatNext ticket={ticket} />
      </ScrollView>
    </>
  );
}

function Composer({ ticketId }) {
  const { t } = useTranslation('support');
  const isOnline = useIsOnline();
  const form = useParsedForm({ text: parseMessage }, { text: '' });
  useLeaveGuard(form.formState.isDirty);
  const sendMessage = useSendMessage(ticketId);

  const send = form.submit(async ({ text }) => {
    await sendMessage.mutateAsync({ text });
    // What was typed while it was on its way stays.
    const typedSince = form.getValues('text').replace(text, '').trimStart();
    form.setValue('text', typedSince, { shouldDirty: true });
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

export function TicketScreen({ route }) {
  const { t } = useTranslation('support');
  const { id } = route.params;
  const query = useTicket(id);
  return (
    <Screen
      title={t('chat.team')}
      scroll={false}
      savedAt={query.dataUpdatedAt}
      footer={query.data && <Composer key={id} ticketId={id} />}
    >
      <QueryState query={query} skeletonStyle={styles.messages}>
        {ticket => <Conversation ticket={ticket} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { marginTop: space.md, marginHorizontal: space.gutter },
  messages: { gap: space.sm, padding: space.gutter },
  composer: { alignItems: 'flex-start' },
  field: { flex: 1 },
  input: { minHeight: sizes.touch, maxHeight: 3 * sizes.touch },
});
