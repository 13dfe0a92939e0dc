import { maxQtyOf } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setCartQty, useCart } from '../../api/cartStore';
import { Button, Row, Sheet } from '../../components';
import * as Routes from '../../constants/routes.js';
import { haptics } from '../../device/haptics';
import { useBuyNow } from '../../hooks/useBuyNow';
import { whyUnavailable } from '../../utils/availability';
import { OptionPicker } from './OptionPicker';

/** While no size is chosen, either button asks for one and then carries on. */
export function BuyBar({ choice, wanted, onAdded }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const buyNow = useBuyNow();
  const { lines } = useCart();
  const [waiting, setWaiting] = useState(null);
  const { product, unchosenSize } = choice;

  const inCart = ({ id }) => lines.find(line => line.productId === id)?.qty;
  const qtyOf = variant =>
    Math.min(inCart(variant) ?? wanted, maxQtyOf(variant));
  const actions = {
    add(variant) {
      haptics.success();
      setCartQty(variant, qtyOf(variant));
      onAdded();
    },
    buy: variant => buyNow(variant, qtyOf(variant)),
  };
  const start = name => () =>
    unchosenSize ? setWaiting(name) : actions[name](product);

  function carryOn(variant, optionName) {
    choice.choose(variant, optionName);
    setWaiting(null);
    actions[waiting](variant);
  }

  const candidates = (unchosenSize && product.variants) || [];
  if ([product, ...candidates].every(each => maxQtyOf(each) === 0)) {
    return <Button disabled label={whyUnavailable(product)} />;
  }
  const cartAction =
    inCart(product) && !unchosenSize
      ? {
          icon: 'cart-check',
          label: t('cart.goTo'),
          onPress: () => navigation.navigate(Routes.Cart),
        }
      : { icon: 'cart-plus', label: t('cart.add'), onPress: start('add') };
  return (
    <Row gap="md" style={styles.bar}>
      <Button narrow variant="secondary" {...cartAction} style={styles.half} />
      <Button
        narrow
        needsNetwork
        label={t('cart.buyNow')}
        onPress={start('buy')}
        style={styles.half}
      />
      <Sheet
        visible={waiting !== null}
        title={t('whichSize')}
        subtitle={product.title}
        onClose={() => setWaiting(null)}
      >
        <OptionPicker {...choice} only={unchosenSize} choose={carryOn} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
