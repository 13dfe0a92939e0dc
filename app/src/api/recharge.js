import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePartnerOrder, usePartnerOrders } from './partnerOrders';
import { queryClient } from './queryClient';

const plansQuery = ({ service, number, operator }) => ({
  queryKey: ['plans', { service, number, operator }],
  queryFn: () => api.get('/recharge/plans', { service, number, operator }),
  staleTime: 60_000,
});

/** Without an `operator`, the server detects it. */
export const usePlans = account => useQuery(plansQuery(account));

export const fetchPlans = account =>
  queryClient.fetchQuery(plansQuery(account));

export const createRecharge = fields => api.post('/recharges', fields);

export const useRecharge = id => usePartnerOrder('/recharges', id);

export const useRecharges = () => usePartnerOrders('/recharges');
