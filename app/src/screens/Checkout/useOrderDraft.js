import { comparedParts } from '@potli/rules/orderChanges.js';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { setCartCoupon } from '../../api/cartStore';
import { checkCoupon, useCheckout } from '../../api/checkout';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { asSeen } from '../../utils/checkout';
import { useChanges } from './useChanges';
import { useDelivery } from './useDelivery';

const totalsWith = (cart, { feeP, totalP, gstP, coupon }) => ({
  ...cart,
  deliveryFeeP: feeP,
  totalP,
  gstP,
  coupon,
});

/**
 * The order that checkout shows: the server's `page` with the shopper's choices. The route may have
 * a `group` or `buyNow`, an `addressId`, and what was `seen` on the screen before.
 */
export function useOrderDraft() {
  const { group, buyNow, addressId, seen } = useRoute().params ?? {};
  const [buyer, setBuyer] = useState(null);
  // Undefined until the shopper chooses one, and null once they have removed one.
  const [chosenCoupon, setChosenCoupon] = useState(buyNow?.coupon);
  const alone = buyNow && { ...buyNow, coupon: chosenCoupon ?? undefined };
  const asked = { group, ...alone, addressId, buyerGstin: buyer?.buyerGstin };
  const query = useCheckout(asked, chosenCoupon);
  useRefetchOnFocus(query);
  const page = query.data;
  const delivery = useDelivery(page);
  const totals = page && totalsWith(page.cart, delivery.option);
  const terms = page &&
    !query.isPlaceholderData && {
      ...asSeen(totals),
      address: delivery.address,
      deliveryDay: delivery.option.day,
      choice: JSON.stringify({ addressId, chosenCoupon, ...delivery.chosen }),
    };
  const news = useChanges({ page, terms, seen });

  async function chooseCoupon(coupon) {
    await (buyNow ? checkCoupon({ ...asked, coupon }) : setCartCoupon(coupon));
    setChosenCoupon(coupon);
  }

  const request = () => ({
    group,
    buyNow: alone && { ...alone, qty: totals.itemCount },
    addressId: delivery.address.id,
    deliveryType: delivery.option.type,
    slotStart: delivery.slot?.start,
    totalP: totals.totalP,
    shown: comparedParts({
      ...terms,
      deliveryDay: terms.deliveryDay ?? delivery.slot.day,
    }),
    ...buyer,
  });

  return {
    query,
    page,
    totals,
    delivery,
    news,
    buyer,
    setBuyer,
    chooseCoupon,
    request,
  };
}
