import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshCart } from './cart';
import { api } from './client';
import { errorShownInline, keptOffline, queryClient } from './queryClient';
import { refreshStorefront } from './storefront';

const ADDRESSES = ['addresses'];

// Home, the product page and the cart all go by the default address.
function refreshAddresses() {
  refreshCart();
  refreshStorefront();
  return queryClient.invalidateQueries({ queryKey: ADDRESSES });
}

const sendAddress = ({ id, ...fields }) =>
  id ? api.put(`/addresses/${id}`, fields) : api.post('/addresses', fields);

/** The default comes first. */
export const useAddresses = () =>
  useQuery({
    queryKey: ADDRESSES,
    queryFn: async () => (await api.get('/addresses')).items,
    ...keptOffline,
  });

export const useSaveAddress = () =>
  useMutation({
    mutationFn: sendAddress,
    onSuccess: refreshAddresses,
    ...errorShownInline,
  });

export const useMakeDefaultAddress = () =>
  useMutation({
    mutationFn: address => sendAddress({ ...address, isDefault: true }),
    onSuccess: refreshAddresses,
  });

export const useDeleteAddress = () =>
  useMutation({
    mutationFn: ({ id }) => api.delete(`/addresses/${id}`),
    onSuccess: refreshAddresses,
  });

/** The `{city, state}` of a pincode. */
export const usePlace = (pincode, enabled) =>
  useQuery({
    queryKey: ['pincode', pincode],
    queryFn: () => api.get(`/pincodes/${pincode}`),
    staleTime: Infinity,
    enabled,
  });
