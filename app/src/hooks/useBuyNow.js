import { cartLine, cartTotals } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../api/account';
import { useCart } from '../api/cartStore';
import * as Routes from '../constants/routes.js';
import { asSeen } from '../utils/checkout';

/**
 * Gives `buyNow(product, qty)`, which opens checkout for that alone and leaves the cart as it is.
 * The cart's coupon goes along if it applies.
 */
export function useBuyNow() {
  const navigation = useNavigation();
  const isMember = useMe().data?.isMember;
  const { coupon } = useCart();
  return (product, qty = 1) => {
    const lines = [cartLine(product, qty)];
    const withCoupon = cartTotals(lines, isMember, { coupon });
    const totals = withCoupon.coupon?.savesP
      ? withCoupon
      : cartTotals(lines, isMember);
    navigation.push(Routes.Checkout, {
      buyNow: { productId: product.id, qty, coupon: totals.coupon?.code },
      seen: asSeen(totals),
    });
  };
}
