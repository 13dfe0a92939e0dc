import { isShort } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { keepWhatIsLeft, useCart } from '../../api/cartStore';
import { Button, Notice } from '../../components';
import * as Routes from '../../constants/routes.js';
import { isOffSale } from '../../utils/availability';
import { asSeen } from '../../utils/checkout';

export function CartAction() {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const cart = useCart();
  const short = cart.lines.filter(isShort);
  if (short.length === 0) {
    return (
      <Button
        needsNetwork
        label={t('checkout')}
        amountP={cart.totalP}
        onPress={() =>
          navigation.navigate(Routes.Checkout, { seen: asSeen(cart) })
        }
      />
    );
  }
  const context = short.some(line => isOffSale(line.product))
    ? 'offSale'
    : undefined;
  return (
    <>
      <Notice
        title={t('short.title', { context })}
        message={t('short.message', { context })}
      />
      <Button
        needsNetwork
        label={t('short.action')}
        onPress={() => keepWhatIsLeft(short)}
      />
    </>
  );
}
