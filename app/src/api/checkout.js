import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { cartSaved } from './cartStore';
import { api } from './client';
import { RequestError } from './http';

export const CHECKOUT = ['checkout'];

async function fetchCheckout(asked) {
  await cartSaved();
  return api.get('/checkout', { ...asked, whatIsLeft: true });
}

/** `asked` is the query of GET /checkout. While it or `couponChosen` changes, the page before stands in. */
export const useCheckout = (asked, couponChosen) =>
  useQuery({
    queryKey: [...CHECKOUT, { ...asked, couponChosen }],
    queryFn: () => fetchCheckout(asked),
    placeholderData: keepPreviousData,
    // The total of an earlier visit must never be shown for today's cart.
    gcTime: 0,
  });

/** Throws as the cart would for a `coupon` that the shopper cannot have. */
export async function checkCoupon(asked) {
  const { cart } = await fetchCheckout(asked);
  if (cart.coupon?.barredBy) {
    throw new RequestError(409, { ...cart.coupon.refusal, field: 'coupon' });
  }
}
