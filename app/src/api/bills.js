import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePurchase, usePurchases } from './purchases';
import { errorShownInline, queryClient } from './queryClient';

const SAVED = ['savedBillers'];
const itemsOf = ({ items }) => items;
const refreshSaved = () => queryClient.invalidateQueries({ queryKey: SAVED });

export const useBillers = category =>
  useQuery({
    queryKey: ['billers', category],
    queryFn: () => api.get('/billers', { category }),
    select: itemsOf,
  });

export const useSavedBillers = () =>
  useQuery({
    queryKey: SAVED,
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

export const useBill = id => usePurchase('/bills', id);

export const useBills = () => usePurchases('/bills');
