import { maxQtyOf } from '@potli/rules/cart.js';
import { fullTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setCartQty, useCartQty } from '../../api/cartStore';
import { colors, radii, space } from '../../constants/theme';
import { haptics } from '../../device/haptics';
import { whyUnavailable } from '../../utils/availability';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** As wide as the stepper that takes its place. */
export const ADD_WIDTH = 106;

/** An Add button that becomes a stepper once the product is in the cart. */
export function AddToCart({ product, style }) {
  const { t } = useTranslation('product');
  const qty = useCartQty(product.id);
  const title = fullTitle(product);
  const hasNoStock = product.stock === 0;
  if (qty > 0) {
    return (
      <Stepper
        filled
        label={title}
        value={qty}
        min={0}
        max={maxQtyOf(product)}
        onChange={next => setCartQty(product, next)}
        style={style}
      />
    );
  }
  return (
    <Touchable
      label={
        hasNoStock ? whyUnavailable(product) : t('cart.addNamed', { title })
      }
      disabled={hasNoStock}
      onPress={() => {
        haptics.tap();
        setCartQty(product, 1);
      }}
      style={[styles.target, style]}
    >
      <View style={[styles.box, hasNoStock && styles.disabled]}>
        <Text
          variant={hasNoStock ? 'caption' : 'strong'}
          color={hasNoStock ? 'quiet' : 'navy'}
          align="center"
        >
          {hasNoStock ? whyUnavailable(product) : t('cart.addShort')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { margin: -space.xs, padding: space.xs },
  box: {
    minWidth: ADD_WIDTH,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.navy,
    backgroundColor: colors.paper,
  },
  disabled: { borderColor: colors.quiet, borderStyle: 'dashed' },
});
