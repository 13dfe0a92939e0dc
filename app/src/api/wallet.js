import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';
import { keptOffline, queryClient } from './queryClient';

const HUB = ['payHub'];

const hasPending = hub =>
  hub?.transactions.some(({ stage }) => stage === 'pending');

export const usePayHub = ({ polls = false } = {}) =>
  useQuery({
    queryKey: HUB,
    queryFn: () => api.get('/pay-hub'),
    refetchInterval: ({ state }) =>
      polls && hasPending(state.data) ? POLL_MS : false,
    ...keptOffline,
  });

export const refreshPayHub = () =>
  queryClient.invalidateQueries({ queryKey: HUB });

export const useWallet = () =>
  useQuery({ queryKey: ['wallet'], queryFn: () => api.get('/wallet') });

export const useWalletStatement = () =>
  usePagedQuery({ queryKey: ['walletStatement'], path: '/wallet/statement' });

export const useTransactions = filters =>
  usePagedQuery({
    queryKey: ['transactions', filters],
    path: '/transactions',
    params: filters,
    placeholderData: keepPreviousData,
  });
