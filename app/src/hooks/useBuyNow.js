import { cartLine, cartTotals } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../api/account';
import * as Routes from '../constants/routes.js';
import { asSeen } from '../utils/checkout';

/** Gives `buyNow(product, qty)`, which opens checkout for that alone and leaves the cart as it is. */
export function useBuyNow() {
  const navigation = useNavigation();
  const isMember = useMe().data?.isMember;
  return (product, qty = 1) =>
    navigation.push(Routes.Checkout, {
      buyNow: { productId: product.id, qty },
      seen: asSeen(cartTotals([cartLine(product, qty)], isMember)),
    });
}
