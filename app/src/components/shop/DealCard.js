import { discountPercent, formatRupees } from '@potli/rules';
import { rupees } from '@potli/rules/money.js';
import { wholeName } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useFreshPrices } from '../../hooks/useCurrentProduct';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { Amount } from '../Amount';
import { DarkCard } from '../DarkCard';
import { ProductPicture } from '../ProductPicture';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DealStrip } from './DealStatus';
import { LowestPrice } from './Price';

const PICTURE_SIZE = 100;
const LONG_PRICE_FROM_P = rupees(10_000);

export function DealCard({ product, width }) {
  const { t } = useTranslation('product');
  const open = useOpenProduct(product, { pictureSize: PICTURE_SIZE });
  const { mrpP, deal } = product;
  useFreshPrices([deal]);
  return (
    <DarkCard style={[styles.card, { width }]}>
      <Touchable onPress={open} style={styles.body}>
        <View style={styles.words}>
          <Text variant="label" color="white" numberOfLines={2}>
            {wholeName(product)}
          </Text>
          <Amount
            amountP={deal.priceP}
            variant={deal.priceP < LONG_PRICE_FROM_P ? 'hero' : 'title'}
            color="white"
            numberOfLines={1}
            adjustsFontSizeToFit
          />
          <Row wrap style={styles.saving}>
            <Text
              struck
              color="dim"
              aria-label={`${t('mrp')} ${formatRupees(mrpP)}`}
            >
              {formatRupees(mrpP)}
            </Text>
            <Text variant="strong" color="brass">
              {t('percentOff', { percent: discountPercent(mrpP, deal.priceP) })}
            </Text>
          </Row>
          <LowestPrice deal={deal} color="dim" />
        </View>
        <ProductPicture
          image={product.images[0]}
          size={PICTURE_SIZE}
          ground="clear"
          radius="card"
        />
      </Touchable>
      <DealStrip product={product} />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1, paddingVertical: space.xs },
  saving: { rowGap: 0 },
});
