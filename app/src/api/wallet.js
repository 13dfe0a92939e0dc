import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';
import { keptOffline, queryClient } from './queryClient';

/** The hub, the balance, the statement, the history and complaints. */
export const WALLET = ['wallet'];
const HUB = [...WALLET, 'hub'];

export const hasPending = transactions =>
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
