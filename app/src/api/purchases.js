import { awaitsPartner } from '@potli/rules/purchases.js';
import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';

const QUICK_POLLS = 5;
const QUICK_POLL_MS = 1000;

/** A recharge, bill or booking under `path`, polled while its partner has yet to answer. Most answer in seconds. */
export const usePurchase = (path, id, options) =>
  useQuery({
    queryKey: [path, id],
    queryFn: () => api.get(`${path}/${id}`),
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      Boolean(data) &&
      awaitsPartner(data) &&
      (dataUpdateCount < QUICK_POLLS ? QUICK_POLL_MS : POLL_MS),
    ...options,
  });

export const usePurchases = (path, options) =>
  usePagedQuery({
    queryKey: [path],
    path,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.pages[0].items.some(awaitsPartner)) && POLL_MS,
    ...options,
  });
