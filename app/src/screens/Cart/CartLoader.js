import { useCartQuery } from '../../api/cartStore';

/** Keeps the cart at hand for the badges and steppers of every screen. */
export function CartLoader() {
  useCartQuery();
  return null;
}
