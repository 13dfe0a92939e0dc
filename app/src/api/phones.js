import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const PHONES = ['phones'];

export const usePhones = () =>
  useQuery({
    queryKey: PHONES,
    queryFn: async () => (await api.get('/me/sessions')).items,
  });

export const useSignOutPhone = () =>
  useMutation({
    mutationFn: id => api.delete(`/me/sessions/${id}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PHONES }),
  });
