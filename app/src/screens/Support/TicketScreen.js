import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCloseTicket, useTicket } from '../../api/support';
import {
  Card,
  Hint,
  LinkButton,
  ListRow,
  QueryState,
  Screen,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { ticketRow } from './rows';
import { ShareTicket } from './ShareTicket';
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
          (() =>
            navigation.navigate(orderId ? Routes.Order : Routes.Payment, {
              id,
            }))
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

export function TicketScreen({ route }) {
  const { t } = useTranslation('support');
  const { id } = route.params;
  const query = useTicket(id);
  return (
    <Screen
      title={query.data?.number ?? t('chat.team')}
      right={query.data && <ShareTicket ticket={query.data} />}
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
});
