import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTickets } from '../../api/support';
import {
  BandedCard,
  Button,
  Card,
  DarkCard,
  Icon,
  ListRow,
  PagedList,
  Row,
  Screen,
  SectionTitle,
  ServiceTile,
  SkeletonRows,
  Text,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatMoment } from '../../utils/moment';
import { ICONS, ticketRow } from './rows';
import { SubjectSheet } from './SubjectSheet';
import { TicketStatus } from './TicketStatus';

function Guarantee({ onClaim }) {
  const { t } = useTranslation('support');
  return (
    <DarkCard style={styles.stack}>
      <Row>
        <Icon name="shield-check-outline" size={20} color="brass" />
        <Text variant="caps" color="brass">
          {t('guarantee.name')}
        </Text>
      </Row>
      <View>
        <Text role="heading" variant="title" color="white">
          {t('guarantee.promise')}
        </Text>
        <Text variant="caption" color="dim">
          {t('guarantee.terms')}
        </Text>
      </View>
      <Button
        compact
        variant="brass"
        label={t('guarantee.claim')}
        onPress={onClaim}
      />
    </DarkCard>
  );
}

function AskAbout({ onAsk }) {
  const { t } = useTranslation('support');
  return (
    <BandedCard icon="headset" title={t('ask.title')} note={t('ask.hours')}>
      <Row style={styles.tiles}>
        {Object.entries(ICONS).map(([kind, icon]) => (
          <ServiceTile
            key={kind}
            icon={icon}
            label={t(`ask.${kind}`)}
            onPress={() => onAsk(kind)}
          />
        ))}
      </Row>
    </BandedCard>
  );
}

function TicketCard({ ticket, onPress }) {
  return (
    <Card divided>
      <ListRow
        iconTile
        {...ticketRow(ticket)}
        subtitle={`${ticket.number} · ${formatMoment(ticket.updatedAt)}\n${ticket.subject}`}
        numberOfLines={2}
        right={<TicketStatus ticket={ticket} />}
        style={styles.ticket}
        onPress={onPress}
      />
    </Card>
  );
}

export function SupportScreen({ navigation }) {
  const { t } = useTranslation('support');
  const tickets = useTickets();
  useRefetchOnFocus(tickets);
  const [sheet, setSheet] = useState({ kind: 'order', visible: false });
  const closeSheet = () => setSheet(shown => ({ ...shown, visible: false }));

  function write(params) {
    closeSheet();
    navigation.navigate(Routes.NewTicket, params);
  }
  const ask = kind =>
    kind === 'other' ? write() : setSheet({ kind, visible: true });

  return (
    <Screen title={t('title')} scroll={false} savedAt={tickets.dataUpdatedAt}>
      <PagedList
        query={tickets}
        ListHeaderComponent={
          <View style={styles.stack}>
            <Guarantee onClaim={() => ask('claim')} />
            <AskAbout onAsk={ask} />
            <SectionTitle title={t('tickets.title')} />
          </View>
        }
        renderItem={({ item }) => (
          <TicketCard
            ticket={item}
            onPress={() => navigation.navigate(Routes.Ticket, { id: item.id })}
          />
        )}
        skeleton={<SkeletonRows count={2} height={64} />}
        empty={{
          compact: true,
          icon: 'forum-outline',
          title: t('tickets.emptyTitle'),
          message: t('tickets.emptyMessage'),
        }}
      />
      <SubjectSheet {...sheet} onClose={closeSheet} onChoose={write} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  tiles: { alignItems: 'flex-start' },
  ticket: { paddingVertical: space.md },
});
