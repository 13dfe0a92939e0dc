import { discountPercent, formatRupees } from '@potli/rules';
import { rupees } from '@potli/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../constants/theme';
import { fullTitle } from '../utils/variants';
import { Carousel } from './Carousel';
import { DarkCard } from './DarkCard';
import { DealCountdown, DealStrip } from './DealStatus';
import { ProductPicture } from './ProductPicture';
import { Shelf } from './ProductRows';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LONG_PRICE_FROM_P = rupees(10_000);
const NEXT_CARD_PEEK = 32;

export function DealCard({ product, width }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const { id, mrpP, deal } = product;
  return (
    <DarkCard style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.push('Product', { id })}
        style={styles.body}
      >
        <View style={styles.words}>
          <Text variant="label" color="white" numberOfLines={2}>
            {fullTitle(product)}
          </Text>
          <Text
            variant={deal.priceP < LONG_PRICE_FROM_P ? 'hero' : 'title'}
            color="white"
          >
            {formatRupees(deal.priceP)}
          </Text>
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
        </View>
        <ProductPicture
          image={product.images[0]}
          size={100}
          ground="clear"
          radius="card"
        />
      </Touchable>
      <DealStrip product={product} />
    </DarkCard>
  );
}

/** The countdown beside the title is that of the card in view. */
export function DealCarousel({ products }) {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const [inView, setInView] = useState(0);
  const peek = products.length > 1 ? NEXT_CARD_PEEK : 0;
  const width = useWindowDimensions().width - 2 * space.gutter - peek;
  const step = width + space.md;
  return (
    <Shelf
      title={t('deals')}
      badge={<DealCountdown deal={(products[inView] ?? products[0]).deal} />}
      onSeeAll={() => navigation.navigate('Deals')}
    >
      <Carousel
        data={products}
        renderItem={({ item }) => <DealCard product={item} width={width} />}
        snapToInterval={step}
        decelerationRate="fast"
        onScroll={({ nativeEvent }) =>
          setInView(Math.round(nativeEvent.contentOffset.x / step))
        }
      />
    </Shelf>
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
