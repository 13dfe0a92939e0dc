import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { api } from './client';
import { keptRecord } from './queryClient';

export const TRANSFERS = ['transfers'];

/** `address` is `{vpa}`, `{phone}` or `{number}`. The bank is asked afresh for each payment, since numbers get recycled. */
export const usePayee = address =>
  useQuery({
    queryKey: ['payee', address, useId()],
    queryFn: () => api.post('/upi/resolve', address),
    staleTime: 'static',
    gcTime: 0,
  });

export const createTransfer = fields => api.post('/transfers', fields);

export const useTransfer = id =>
  useQuery({
    queryKey: [...TRANSFERS, id],
    queryFn: () => api.get(`/transfers/${id}`),
  });

export const useReceivedTransfer = id =>
  useQuery(
    keptRecord('receivedTransfer', id, () =>
      api.get(`/received-transfers/${id}`),
    ),
  );
