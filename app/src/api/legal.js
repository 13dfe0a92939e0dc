import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const CONSENT = ['consent'];

export const useShopFacts = () =>
  useQuery({ queryKey: ['legal'], queryFn: () => api.get('/legal') });

export const useLegalText = (name, language) =>
  useQuery({
    queryKey: ['legal', name, language],
    queryFn: async () => (await api.get(`/legal/${name}`, { language })).blocks,
  });

export const useConsent = () =>
  useQuery({
    queryKey: CONSENT,
    queryFn: () => api.get('/me/consent'),
    select: consent => ({
      ...consent,
      isNeeded: Boolean(consent.version) && !consent.givenAt,
    }),
  });

export const useAgree = () =>
  useMutation({
    mutationFn: version => api.post('/me/consent', { version }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: CONSENT }),
  });
