import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { keptOffline, queryClient } from './queryClient';

export const CART = ['cart'];

const remember = cart => queryClient.setQueryData(CART, cart);

export const cartQuery = {
  queryKey: CART,
  queryFn: () => api.get('/cart'),
  ...keptOffline,
};

export const fetchCart = () => api.get('/cart').then(remember);

export const refreshCart = () =>
  queryClient.invalidateQueries({ queryKey: CART });

export const putCart = (lines, version, coupon) =>
  api
    .put('/cart', {
      lines: lines.map(({ productId, qty }) => ({ productId, qty })),
      version,
      coupon,
    })
    .then(remember);

export async function postOrderAgain(orderId) {
  const { cart, short } = await api.post(`/orders/${orderId}/again`);
  return { cart: remember(cart), short };
}

export const useCouponOffers = () =>
  useQuery({
    queryKey: [...CART, 'coupons'],
    queryFn: async () => (await api.get('/cart/coupons')).items,
  });
