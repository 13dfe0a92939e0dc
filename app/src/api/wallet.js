import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';
import { keptOffline, queryClient } from './queryClient';

/** The hub, the balance, the statement and the history. */
export const WALLET = ['wallet'];
const HUB = [...WALLET, 'hub'];

const hasPending = transactions =>
  transactions?.some(({ stage }) => stage === 'pending');

export const usePayHub = ({ polls = false } = {}) =>
  useQuery({
    queryKey: HUB,
    queryFn: () => api.get('/pay-hub'),
    refetchInterval: ({ state }) =>
      polls && hasPending(state.data?.transactions) ? POLL_MS : false,
    ...keptOffline,
  });

export const refreshPayHub = () =>
  queryClient.invalidateQueries({ queryKey: HUB });

export const refreshWallet = () =>
  queryClient.invalidateQueries({ queryKey: WALLET });

export const useWallet = () =>
  useQuery({
    queryKey: [...WALLET, 'balance'],
    queryFn: () => api.get('/wallet'),
  });

export const useWalletStatement = () =>
  usePagedQuery({
    queryKey: [...WALLET, 'statement'],
    path: '/wallet/statement',
  });

export const useTransactions = filters =>
  usePagedQuery({
    queryKey: [...WALLET, 'transactions', filters],
    path: '/transactions',
    params: filters,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      hasPending(state.data?.pages[0].items) ? POLL_MS : false,
    // The whole history is the way to the receipts that were kept.
    ...(!Object.values(filters).some(Boolean) && keptOffline),
  });
