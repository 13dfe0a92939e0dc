import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components';
import { DealCountdown, DealStrip } from '../../components/shop';
import { colors, radii, space } from '../../constants/theme';

export function ProductDeal({ product }) {
  const { t } = useTranslation('product');
  return (
    <View style={styles.card}>
      <Row spread wrap style={styles.top}>
        <Text variant="strong" color="white">
          {t('deal.title', { priceP: product.deal.priceP })}
        </Text>
        <DealCountdown deal={product.deal} />
      </Row>
      <DealStrip product={product} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  top: { padding: space.md, paddingLeft: space.lg },
});
