import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DarkCard, Disc, Icon, Row, StatusPill, Text } from '../../components';
import { space } from '../../constants/theme';
import { formatFullDate } from '../../utils/dates';

function standingOf({ isMember, memberUntil, subscription }) {
  if (isMember) {
    return subscription?.willRenew ? 'renewing' : 'ending';
  }
  return memberUntil ? 'ended' : 'new';
}

export function StandingCard({ membership }) {
  const { t } = useTranslation('membership');
  const { isMember, memberUntil, subscription } = membership;
  const standing = standingOf(membership);
  return (
    <DarkCard style={styles.card}>
      <Row spread style={styles.top}>
        <Disc size={48} color="brass">
          <Icon name="crown" size={28} />
        </Disc>
        {standing === 'renewing' && (
          <StatusPill tone="positive" icon="check" label={t('active')} />
        )}
        {standing === 'ending' && (
          <StatusPill tone="caution" label={t('notRenewing')} />
        )}
      </Row>
      <Text role="heading" variant="title" color="white">
        {isMember ? t('member') : t('pitch')}
      </Text>
      <Text color="dim">
        {t(`standing.${standing}`, {
          date: memberUntil && formatFullDate(memberUntil),
          priceP: subscription?.priceP,
        })}
      </Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
  top: { marginBottom: space.md },
});
