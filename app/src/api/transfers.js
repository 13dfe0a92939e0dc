import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { errorShownInline } from './queryClient';

/** `address` is `{vpa}` or `{phone}`. The bank is asked afresh for each payment, since numbers get recycled. */
export const usePayee = address =>
  useQuery({
    queryKey: ['payee', address],
    queryFn: () => api.post('/upi/resolve', address),
    staleTime: 'static',
    gcTime: 0,
  });

export const useCreateTransfer = () =>
  useMutation({
    mutationFn: fields => api.post('/transfers', fields),
    ...errorShownInline,
  });

export const useReceivedTransfer = id =>
  useQuery({
    queryKey: ['receivedTransfer', id],
    queryFn: () => api.get(`/received-transfers/${id}`),
  });
