import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';
import { keptOffline } from './queryClient';
import { hasPending, WALLET } from './wallet';

const isOnlyDays = filters =>
  Object.entries(filters).every(
    ([name, value]) => !value || name === 'from' || name === 'to',
  );

export const useTransactions = filters =>
  usePagedQuery({
    queryKey: [...WALLET, 'transactions', filters],
    path: '/transactions',
    params: filters,
    // While someone types, the last matches stay. Another month's rows would mislead.
    placeholderData: filters.q ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      hasPending(state.data?.pages[0].items) ? POLL_MS : false,
    // These lists are the way to the receipts that were kept.
    ...(isOnlyDays(filters) && keptOffline),
  });

export const useMonthTotals = () =>
  useQuery({
    queryKey: [...WALLET, 'months'],
    queryFn: async () => (await api.get('/transactions/months')).items,
    ...keptOffline,
  });

/** What useSaveDownload takes, for the statement of `{from, to}`. */
export const statementFile = params => ({
  url: '/transactions/statement',
  params,
  name: `potli-statement-${params.from}-to-${params.to}.csv`,
});
