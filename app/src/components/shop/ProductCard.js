import { rupees } from '@potli/rules/money.js';
import { bareTitle, cardTitle } from '@potli/rules/titles.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useCartQty,
  useVariantsQty,
  useWithOwnHolds,
} from '../../api/cartStore';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { describeOptions } from '../../utils/variants';
import { Icon } from '../Icon';
import { ProductPicture } from '../ProductPicture';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AddToCart, PlusButton } from './AddToCart';
import { DiscountPill, Price } from './Price';
import { VariantSheet } from './VariantSheet';

const LONG_PRICE_FROM_P = rupees(10_000);

function Summary({ product, pictureSize }) {
  const { t } = useTranslation('product');
  const open = useOpenProduct(product, pictureSize);
  const { brand, rating, priceP, mrpP, stock } = product;
  const stars = rating.toFixed(1);
  return (
    <Touchable onPress={open} style={styles.summary}>
      <ProductPicture
        wide
        image={product.images[0]}
        size={pictureSize}
        radius="card"
        style={[styles.picture, stock === 0 && styles.faded]}
      />
      <View style={styles.words}>
        <Row gap="xs">
          {brand !== '' && (
            <Text
              variant="caption"
              color="quiet"
              numberOfLines={1}
              style={styles.fill}
            >
              {brand}
            </Text>
          )}
          {rating > 0 && (
            <>
              <Icon name="star" size={14} color="link" />
              <Text
                variant="caption"
                weight="medium"
                aria-label={t('ratings.outOfFive', { rating: stars })}
              >
                {stars}
              </Text>
            </>
          )}
        </Row>
        <Text variant="label" numberOfLines={brand ? 2 : 3}>
          {cardTitle(product)}
        </Text>
      </View>
      {stock > 0 ? (
        <DiscountPill priceP={priceP} mrpP={mrpP} style={styles.pill} />
      ) : (
        <StatusPill tone="negative" label={t('soldOut')} style={styles.pill} />
      )}
    </Touchable>
  );
}

function Pack({ title, pack, onPress }) {
  const { t } = useTranslation('product');
  const words = (
    <Text
      variant="caption"
      weight={onPress && 'bold'}
      color={onPress ? 'link' : 'quiet'}
      numberOfLines={1}
      style={styles.shrinks}
    >
      {pack}
    </Text>
  );
  return onPress ? (
    <Touchable
      label={t('cart.otherPacks', { pack, title })}
      onPress={onPress}
      style={styles.pack}
    >
      {words}
      <Icon name="chevron-down" size={16} color="link" />
    </Touchable>
  ) : (
    words
  );
}

/** A grocery card adds the pack that it shows. Any other asks which size or colour first. */
function Tile({ product: listed, width, pictureSize = 124, style }) {
  const { t } = useTranslation('product');
  const product = useWithOwnHolds(listed);
  const { title, priceP, mrpP, isGrocery, variantCount } = product;
  const [isChoosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);
  const pack = describeOptions(product.options);
  const hasVariants = variantCount ? variantCount > 1 : pack !== '';
  const mustChoose = hasVariants && !isGrocery;
  const hasStepper = useCartQty(product.id) > 0 && !mustChoose;
  const inCart = useVariantsQty(product.groupId);
  return (
    <View style={[styles.card, { width }, style]}>
      <Summary product={product} pictureSize={pictureSize} />
      <Row spread gap="xs" style={styles.inset}>
        {isGrocery && pack !== '' && (
          <Pack
            title={bareTitle(product)}
            pack={pack}
            onPress={hasVariants ? choose : undefined}
          />
        )}
        {hasStepper && <Price priceP={priceP} />}
      </Row>
      <Row spread wrap gap="xs" style={!hasStepper && styles.inset}>
        {!hasStepper && (
          <Price
            priceP={priceP}
            mrpP={mrpP}
            variant={priceP < LONG_PRICE_FROM_P ? 'heading' : 'strong'}
          />
        )}
        {mustChoose ? (
          <PlusButton
            label={t('cart.chooseOptionOf', { title })}
            disabled={product.stock === 0}
            count={inCart}
            onPress={choose}
          />
        ) : (
          <AddToCart product={product} stepperStyle={styles.stepper} />
        )}
      </Row>
      {isChoosing && (
        <VariantSheet product={product} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

export const ProductCard = memo(Tile);

const styles = StyleSheet.create({
  card: {
    padding: space.sm,
    borderRadius: radii.product,
    backgroundColor: colors.panel,
  },
  summary: { flexGrow: 1 },
  picture: { paddingTop: space.lg, paddingBottom: space.xs },
  faded: { opacity: 0.5 },
  pill: { position: 'absolute', top: 6, left: 6 },
  words: { paddingTop: space.sm, paddingHorizontal: space.xs },
  inset: { paddingHorizontal: space.xs },
  fill: { flex: 1 },
  stepper: { flex: 1, marginVertical: 0 },
  shrinks: { flexShrink: 1 },
  // Its target reaches up over the title, so that it takes one line and stays clear of the plus.
  pack: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -sizes.touch / 2,
    paddingTop: sizes.touch / 2,
  },
});
