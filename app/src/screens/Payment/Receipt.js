import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, DarkCard, Disc, Icon, Row, Text } from '../../components';
import { colors, space } from '../../constants/theme';
import { sharePicture } from '../../device/sharePicture';
import { formatDateTime } from '../../utils/dates';

/** The part of the screen that is shared as a picture. */
export function Receipt(props) {
  return <View collapsable={false} style={styles.receipt} {...props} />;
}

/** Without an `icon`, it spins. */
export function ReceiptBanner({ tone, icon, headline, amountP, time }) {
  return (
    <DarkCard tone={tone} style={styles.banner}>
      <Disc size={68} color="glass">
        <Disc size={52} color="paper">
          {icon ? (
            <Icon name={icon} size={28} color={tone} />
          ) : (
            <ActivityIndicator aria-hidden color={colors[tone]} />
          )}
        </Disc>
      </Disc>
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        weight="medium"
        color="white"
        align="center"
        style={styles.headline}
      >
        {headline}
      </Text>
      <Text
        variant={tone === 'positive' ? 'amount' : 'hero'}
        color="white"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupees(amountP)}
      </Text>
      <Text variant="caption" color="white" align="center">
        {formatDateTime(time)}
      </Text>
    </DarkCard>
  );
}

/** `receipt` is the ref of the Receipt to share, if it may be shared. */
export function ReceiptActions({ receipt, leaveLabel, onLeave }) {
  const { t } = useTranslation('payment');
  return (
    <Row gap="md">
      {receipt && (
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('share')}
          onPress={() => sharePicture(receipt, { filename: 'potli-receipt' })}
          style={styles.half}
        />
      )}
      <Button label={leaveLabel} onPress={onLeave} style={styles.half} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The screen's own margins are taken inside, so that the shared picture has them too.
  receipt: {
    gap: space.md,
    marginHorizontal: -space.gutter,
    marginVertical: -space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.canvas,
  },
  banner: { alignItems: 'center' },
  headline: { marginTop: space.sm },
  half: { flex: 1 },
});
