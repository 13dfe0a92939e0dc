import { useQuery } from '@tanstack/react-query';
import { cartSaved } from './cartStore';
import { api } from './client';

export const useCheckout = group =>
  useQuery({
    queryKey: ['checkout', group],
    async queryFn() {
      await cartSaved();
      return api.get('/checkout', { group });
    },
    // The total of an earlier visit must never be shown for today's cart.
    gcTime: 0,
  });

export const createOrder = request => api.post('/orders', request);

export const payOnDelivery = orderId =>
  api.post(`/orders/${orderId}/pay-on-delivery`);
