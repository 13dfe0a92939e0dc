import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { refreshPaymentOptions } from './payments';
import { errorShownInline } from './queryClient';
import { refreshPayHub } from './wallet';

const refreshLinks = () =>
  Promise.all([refreshPaymentOptions(), refreshPayHub()]);

export const useBanks = () =>
  useQuery({
    queryKey: ['banks'],
    queryFn: async () => (await api.get('/banks')).items,
  });

export const useFindAccounts = () =>
  useMutation({
    mutationFn: async bank =>
      (await api.get(`/banks/${encodeURIComponent(bank.id)}/accounts`)).items,
    ...errorShownInline,
  });

export const useLinkAccount = () =>
  useMutation({
    mutationFn: ({ accountRef }) => api.post('/bank-links', { accountRef }),
    onSuccess: refreshLinks,
    ...errorShownInline,
  });

export const useMakePrimary = () =>
  useMutation({
    mutationFn: id => api.post(`/bank-links/${id}/primary`),
    onSuccess: refreshLinks,
  });

export const useUnlink = () =>
  useMutation({
    mutationFn: id => api.delete(`/bank-links/${id}`),
    onSuccess: refreshLinks,
  });

/** `visit(url)` shows the bank's PIN pad, and gives its credential unless it was closed. */
export const useRunAccountAction = visit =>
  useMutation({
    async mutationFn({ link, action }) {
      const path = `/bank-links/${link.id}/actions`;
      const { id, url } = await api.post(path, { action });
      const credential = await visit(url);
      return credential
        ? api.post(`${path}/${id}`, { action, credential })
        : null;
    },
    onSuccess: refreshLinks,
  });
