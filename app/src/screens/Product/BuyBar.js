import { maxQtyOf } from '@potli/rules/cart.js';
import { fullTitle } from '@potli/rules/titles.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setCartQty, useCartQty } from '../../api/cartStore';
import { Button, Row } from '../../components';
import { AddToCart } from '../../components/shop';
import { Stepper } from '../../components/Stepper';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { haptics } from '../../device/haptics';
import { useBuyNow } from '../../hooks/useBuyNow';

/** Once the product is in the cart the stepper is the cart's own, so nothing is added twice. */
export function BuyBar({ product }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const [wanted, setWanted] = useState(1);
  const buyNow = useBuyNow();
  const inCart = useCartQty(product.id);
  const max = maxQtyOf(product);
  const qty = Math.min(inCart || wanted, max);

  function add() {
    haptics.success();
    setCartQty(product, qty);
    setWanted(1);
  }

  if (max === 0 && inCart === 0) {
    return <Button disabled label={t('soldOut')} />;
  }
  const cartAction =
    inCart > 0
      ? {
          icon: 'cart-check',
          label: t('cart.goTo'),
          onPress: () => navigation.navigate(Routes.Cart),
        }
      : { icon: 'cart-plus', label: t('cart.add'), onPress: add };
  return (
    <>
      <Row gap="md">
        {inCart > 0 ? (
          <AddToCart product={product} stepperStyle={styles.stepper} />
        ) : (
          <Stepper
            label={fullTitle(product)}
            value={qty}
            min={1}
            max={max}
            onChange={setWanted}
            style={styles.stepper}
          />
        )}
        <Button
          compact
          variant="secondary"
          {...cartAction}
          style={styles.button}
        />
      </Row>
      {max > 0 && (
        <Button
          compact
          needsNetwork
          label={t('cart.buyNow')}
          onPress={() => buyNow(product, qty)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'stretch', paddingHorizontal: space.xs },
  button: { flex: 1 },
});
