import { formatAddress } from '@potli/rules/address.js';
import { reachedAt } from '@potli/rules/returns.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DarkCard, Disc, Icon, Row, StatusPill, Text } from '../../components';
import { space } from '../../constants/theme';
import { formatDate, formatTime } from '../../utils/dates';
import { bankDoubtOf, expectedTime, headlineOf, pillOf } from './progress';

/** For an order that is still to be paid for or to arrive. */
export function Headline({ order }) {
  const { t } = useTranslation('orders');
  const { number, payBy, address } = order;
  const headline = headlineOf(order);

  function caption() {
    const doubt = bankDoubtOf(order);
    if (doubt) {
      return t(`bank.${doubt}.advice`);
    }
    if (payBy) {
      return t('payBy', { time: formatTime(payBy) });
    }
    const when = expectedTime(order);
    const where = formatAddress({ ...address, line2: '' });
    return headline.includes(when) ? where : `${when} · ${where}`;
  }
  return (
    <DarkCard aria-live="polite" style={styles.headline}>
      <Row spread wrap>
        <Text variant="caps" color="brass">
          {t('numbered', { number })}
        </Text>
        <StatusPill {...pillOf(order)} />
      </Row>
      <Text role="heading" variant="title" color="white">
        {headline}
      </Text>
      <Text variant="caption" color="dim" numberOfLines={3}>
        {caption()}
      </Text>
    </DarkCard>
  );
}

/** For an order that has arrived or was called off. */
export function Outcome({ order }) {
  const { status, statusHistory, address } = order;
  const { tone, icon, label } = pillOf(order);
  const color = tone === 'neutral' ? 'navy' : tone;
  const isDelivered = status === 'delivered';
  const at = isDelivered
    ? reachedAt(order, status)
    : statusHistory[statusHistory.length - 1].at;
  const caption = [
    order.isPartlyRefunded && label,
    `${formatDate(at)}, ${formatTime(at)}`,
    isDelivered && address.line1,
  ];
  return (
    <DarkCard tone={color} aria-live="polite">
      <Row gap="md">
        <Disc size={44} color="paper">
          <Icon name={isDelivered ? 'check-bold' : icon} color={color} />
        </Disc>
        <View style={styles.words}>
          <Text role="heading" variant="title" color="white">
            {isDelivered ? label : headlineOf(order)}
          </Text>
          <Text variant="caption" color="white" numberOfLines={2}>
            {caption.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs },
  words: { flex: 1 },
});
