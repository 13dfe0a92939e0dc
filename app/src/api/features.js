import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { keptOffline } from './queryClient';

const FRESH_MS = 10 * 60_000;

export const featuresQuery = {
  queryKey: ['features'],
  queryFn: async () => (await api.get('/health')).features,
  staleTime: FRESH_MS,
  ...keptOffline,
};

/** The features that the server runs. It switches off those whose provider it lacks. */
export const useFeatures = () => useQuery(featuresQuery).data ?? [];

export const useFeature = name => useFeatures().includes(name);
