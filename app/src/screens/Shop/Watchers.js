import { useCart } from '../../api/cartStore';
import { useWishlist } from '../../api/wishlist';
import { useFreshPrices } from '../../hooks/useCurrentProduct';

/** Keeps every screen's hearts filled in, and the cart's prices in step with its deals. */
export function Watchers() {
  useWishlist();
  useFreshPrices(useCart().lines.flatMap(line => line.product.deal ?? []));
  return null;
}
