import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { DarkCard, Disc, Icon, Row, StatusPill, Text } from '..';

const LOOKS = {
  awaitingPayment: { tone: 'caution', icon: 'currency-inr' },
  processing: { tone: 'caution' },
  success: { tone: 'positive', icon: 'check-bold' },
  failed: { tone: 'negative', icon: 'close-thick' },
  booked: { tone: 'positive', icon: 'check-bold' },
  flown: { icon: 'airplane-landing' },
  cancelling: { tone: 'caution' },
  cancelled: { icon: 'undo-variant' },
};

export function PartnerOrderPill({ status }) {
  const { t } = useTranslation('partnerOrder');
  return <StatusPill label={t(`status.${status}`)} tone={LOOKS[status].tone} />;
}

export function PartnerOrderBanner({ status, title, message }) {
  const { tone, icon } = LOOKS[status];
  return (
    <DarkCard tone={tone} accessible role="status" aria-live="polite">
      <Row gap="lg">
        <Disc size={52} color="paper">
          {icon ? (
            <Icon name={icon} size={28} color={tone} />
          ) : (
            <ActivityIndicator aria-hidden color={colors[tone]} />
          )}
        </Disc>
        <View style={styles.words}>
          <Text variant="title" color="white">
            {title}
          </Text>
          <Text variant="caption" color="white">
            {message}
          </Text>
        </View>
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
