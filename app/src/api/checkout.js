import { useQuery } from '@tanstack/react-query';
import { cartSaved } from './cartStore';
import { api } from './client';

export const CHECKOUT = ['checkout'];

export const useCheckout = group =>
  useQuery({
    queryKey: [...CHECKOUT, group],
    async queryFn() {
      await cartSaved();
      return api.get('/checkout', { group });
    },
    // The total of an earlier visit must never be shown for today's cart.
    gcTime: 0,
  });
