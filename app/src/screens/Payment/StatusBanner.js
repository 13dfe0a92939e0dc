import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { DarkCard, Disc, Icon, Text } from '../../components';
import { colors, space } from '../../constants/theme';
import { formatDateTime } from '../../utils/dates';
import { bankPartP } from '../../utils/payments';

const LOOKS = {
  success: { tone: 'positive', icon: 'check-bold' },
  pending: { tone: 'caution' },
  failed: { tone: 'negative', icon: 'close-thick' },
  refunded: { icon: 'undo-variant' },
};

function headlineOf(
  { status, stage, needsResend },
  { isCancelling, awaitsPayer },
) {
  if (status !== 'pending') {
    return stage === 'timedOut' ? stage : status;
  }
  if (isCancelling) {
    return 'cancelling';
  }
  if (needsResend) {
    return 'reachingBank';
  }
  return awaitsPayer ? 'awaitsPayer' : 'pending';
}

export function StatusBanner({ payment, flow }) {
  const { t } = useTranslation('payment');
  const { tone, icon } = LOOKS[payment.status];
  const amountP =
    payment.stage === 'paid' ? payment.amountP : bankPartP(payment);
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
        {t(`headlines.${headlineOf(payment, flow)}`)}
      </Text>
      <Text
        variant={payment.status === 'success' ? 'amount' : 'hero'}
        color="white"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupees(amountP)}
      </Text>
      <Text variant="caption" color="white">
        {formatDateTime(payment.createdAt)}
      </Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center' },
  headline: { marginTop: space.sm },
});
