import { useQuery } from '@tanstack/react-query';
import { upiPad } from '../device/upiPad';
import { api } from './client';
import { keptOffline } from './queryClient';

const FRESH_MS = 10 * 60_000;
const NEED_A_PAD = ['bankLinks', 'transfers'];

const thoseOfThisBuild = features =>
  features.filter(name => upiPad() || !NEED_A_PAD.includes(name));

export const featuresQuery = {
  queryKey: ['features'],
  queryFn: async () => (await api.get('/health')).features,
  staleTime: FRESH_MS,
  ...keptOffline,
};

/** The features that both the server and this build can run. */
export const useFeatures = () =>
  useQuery({ ...featuresQuery, select: thoseOfThisBuild }).data ?? [];

export const useFeature = name => useFeatures().includes(name);
