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

export const putCart = (lines, version) =>
  api
    .put('/cart', {
      lines: lines.map(({ productId, qty }) => ({ productId, qty })),
      version,
    })
    .then(remember);
