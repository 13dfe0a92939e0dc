import { formatAddress } from '@potli/rules/address.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DarkCard, Row, StatusPill, Text } from '../../components';
import { space } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { headlineOf, isOnItsWay, pillOf, promisedTime } from './progress';

export function Headline({ order }) {
  const { t } = useTranslation('orders');
  const { number, payBy, address } = order;
  const headline = headlineOf(order);
  const when = isOnItsWay(order) && promisedTime(order);
  const whenAndWhere = [
    !headline.includes(when) && when,
    formatAddress({ ...address, line2: '' }),
  ]
    .filter(Boolean)
    .join(' · ');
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
      <Text variant="caption" color="dim" numberOfLines={2}>
        {payBy ? t('payBy', { time: formatTime(payBy) }) : whenAndWhere}
      </Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs },
});
