import { maxQtyOf } from '@potli/rules/cart.js';
import { fullTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setCartQty, useCartQty } from '../../api/cartStore';
import { colors, radii, sizes, space } from '../../constants/theme';
import { haptics } from '../../device/haptics';
import { Disc } from '../Disc';
import { Icon } from '../Icon';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** `count` is how many are in the cart already. */
export function PlusButton({ label, count, disabled, onPress }) {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.square, disabled && styles.disabled]}>
        <Icon name="plus" color={disabled ? 'quiet' : 'brass'} />
      </View>
      {count > 0 && (
        <Disc aria-hidden size={20} color="brass" style={styles.count}>
          <Text variant="caption" weight="bold" allowFontScaling={false}>
            {count}
          </Text>
        </Disc>
      )}
    </Touchable>
  );
}

/** A plus that becomes a stepper once the product is in the cart. */
export function AddToCart({ product, stepperStyle }) {
  const { t } = useTranslation('product');
  const qty = useCartQty(product.id);
  const title = fullTitle(product);
  if (qty > 0) {
    return (
      <Stepper
        label={title}
        value={qty}
        min={0}
        max={maxQtyOf(product)}
        onChange={next => setCartQty(product, next)}
        style={stepperStyle}
      />
    );
  }
  return (
    <PlusButton
      label={t('cart.addNamed', { title })}
      disabled={product.stock === 0}
      onPress={() => {
        haptics.tap();
        setCartQty(product, 1);
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touch,
    marginHorizontal: -space.xs,
    padding: space.xs,
  },
  square: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.navy,
  },
  count: { position: 'absolute', top: 0, right: 0 },
  disabled: { backgroundColor: colors.hairline },
});
