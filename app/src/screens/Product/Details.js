import { useEffect } from 'react';
import { useCouponOffers } from '../../api/cart';
import { useRatings } from '../../api/ratings';
import {
  reportView,
  useDeliveryEstimate,
  useRelated,
} from '../../api/storefront';
import { ProductRows } from '../../components/shop';
import { useAskedPincode } from '../../stores/askedPincode';
import { Delivery } from './Delivery';
import { Facts } from './Facts';
import { Offers } from './Offers';
import { OptionPicker } from './OptionPicker';
import { Quantity } from './Quantity';
import { Ratings } from './Ratings';
import { TryOnButton } from './TryOnButton';

/** All that lies beneath the price, with its requests. `id` is the product that was opened. */
export function Details({ id, choice, wanted, onWant }) {
  const { variantId, product, unchosenSize } = choice;
  const delivery = useDeliveryEstimate(variantId, useAskedPincode());
  const coupons = useCouponOffers();
  const ratings = useRatings(id);
  const related = useRelated(id).data;
  useEffect(() => {
    reportView(variantId);
  }, [variantId]);
  return (
    <>
      <OptionPicker {...choice} />
      <Quantity
        product={product}
        isSettled={!unchosenSize}
        wanted={wanted}
        onChange={onWant}
      />
      <TryOnButton product={product} />
      {product.stock > 0 && (
        <>
          <Delivery product={product} query={delivery} />
          <Offers product={product} coupons={coupons.data ?? []} />
        </>
      )}
      <Facts product={product} unchosenSize={unchosenSize} />
      <Ratings productId={id} product={product} query={ratings} />
      {related && <ProductRows rows={related.rows} />}
    </>
  );
}
