import { useMutation, useQuery } from '@tanstack/react-query';
import { billing } from '../device/billing';
import { refreshMe } from './account';
import { api } from './client';
import { errorShownInline, keptOffline, queryClient } from './queryClient';

const MEMBERSHIP = ['membership'];

/** With `askStore`, each fetch has the server ask the app store, which it otherwise does daily. */
export const useMembership = ({ askStore }) =>
  useQuery({
    queryKey: MEMBERSHIP,
    queryFn: () =>
      askStore
        ? api.post('/membership/refresh').finally(refreshMe)
        : api.get('/membership'),
    ...keptOffline,
  });

export const usePlans = () =>
  useQuery({
    queryKey: ['membershipPlans'],
    queryFn: () => billing()?.getPlans() ?? [],
  });

async function redeem(receipts) {
  let membership = null;
  for (const receipt of receipts) {
    membership = await api.post('/membership/receipt', { receipt });
    queryClient.setQueryData(MEMBERSHIP, membership);
    // Fees, deal prices and streams all change with it.
    queryClient.invalidateQueries();
  }
  return membership;
}

/** Gives the membership, or null if nothing was bought. An error has `isPaid` once the store has charged. */
export const useJoin = () =>
  useMutation({
    async mutationFn(planId) {
      const receipt = await billing().purchase(planId);
      return redeem(receipt ? [receipt] : []).catch(error => {
        throw Object.assign(error, { isPaid: true });
      });
    },
    ...errorShownInline,
  });

export const useRestore = () =>
  useMutation({ mutationFn: async () => redeem(await billing().restore()) });
