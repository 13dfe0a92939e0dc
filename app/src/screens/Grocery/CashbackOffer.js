import { CASHBACK_TIERS } from '@potli/rules/cashback.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DarkCard, Row, Text } from '../../components';
import { space } from '../../constants/theme';

export function CashbackOffer() {
  const { t } = useTranslation('grocery');
  return (
    <DarkCard style={styles.card}>
      <Text variant="label" color="white">
        {t('offer.title')}
      </Text>
      <Row spread wrap gap="xs">
        {CASHBACK_TIERS.map(({ percent, fromP }) => (
          <View key={percent} accessible>
            <Text variant="title" color="brass">
              {percent}%
            </Text>
            <Text variant="caption" color="dim">
              {t('offer.from', { fromP })}
            </Text>
          </View>
        ))}
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
});
