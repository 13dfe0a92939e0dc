import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';
import { keptOffline, queryClient } from './queryClient';

const HUB = ['wallet', 'hub'];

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

/** The hub, the balance, the statement and the history. */
export const refreshWallet = () =>
  queryClient.invalidateQueries({ queryKey: ['wallet'] });

export const useWallet = () =>
  useQuery({
    queryKey: ['wallet', 'balance'],
    queryFn: () => api.get('/wallet'),
  });

export const useWalletStatement = () =>
  usePagedQuery({
    queryKey: ['wallet', 'statement'],
    path: '/wallet/statement',
  });

export const useTransactions = filters =>
  usePagedQuery({
    queryKey: ['wallet', 'transactions', filters],
    path: '/transactions',
    params: filters,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      hasPending(state.data?.pages[0].items) ? POLL_MS : false,
  });
