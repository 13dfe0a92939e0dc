import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePartnerOrder, usePartnerOrders } from './partnerOrders';
import { errorShownInline, queryClient } from './queryClient';

export const SAVED_BILLERS = ['savedBillers'];
const itemsOf = ({ items }) => items;
const refreshSaved = () =>
  queryClient.invalidateQueries({ queryKey: SAVED_BILLERS });

export const useBillers = category =>
  useQuery({
    queryKey: ['billers', category],
    queryFn: () => api.get('/billers', { category }),
    select: itemsOf,
  });

export const useSavedBillers = () =>
  useQuery({
    queryKey: SAVED_BILLERS,
    queryFn: () => api.get('/saved-billers'),
    select: itemsOf,
  });

export const useSaveBiller = () =>
  useMutation({
    mutationFn: account => api.post('/saved-billers', account),
    onSuccess: refreshSaved,
  });

export const useRemoveBiller = () =>
  useMutation({
    mutationFn: id => api.delete(`/saved-billers/${id}`),
    onSettled: refreshSaved,
  });

export const fetchBill = account => api.post('/bills', account);

export const useFetchBill = () =>
  useMutation({
    mutationFn: fetchBill,
    onSettled() {
      refreshSaved();
    },
    ...errorShownInline,
  });

export const useBill = id => usePartnerOrder('/bills', id);

export const useBills = () => usePartnerOrders('/bills');
