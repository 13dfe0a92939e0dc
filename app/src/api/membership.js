import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { billing } from '../device/billing';
import { refreshMe } from './account';
import { api } from './client';
import { errorShownInline, keptOffline, queryClient } from './queryClient';

const MEMBERSHIP = ['membership'];
const UNACKNOWLEDGED = 'unacknowledgedPurchases';

async function askStore() {
  const membership = await api.post('/membership/refresh');
  await queryClient.cancelQueries({ queryKey: MEMBERSHIP });
  queryClient.setQueryData(MEMBERSHIP, membership);
  refreshMe();
  return membership;
}

/** Shows what the server knows, and has it ask the app store, where the user may have just cancelled. */
export function useMembership() {
  const known = useQuery({
    queryKey: MEMBERSHIP,
    queryFn: () => api.get('/membership'),
    ...keptOffline,
  });
  useQuery({
    queryKey: ['membershipInStore'],
    queryFn: askStore,
    enabled: Boolean(known.data?.subscription),
  });
  return known;
}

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
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== UNACKNOWLEDGED,
    });
    // If this fails, the store lists the receipt as unacknowledged, and it comes this way again.
    await Promise.allSettled([billing().acknowledge?.(receipt)]);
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

async function redeemUnacknowledged() {
  const receipts = await billing().getUnacknowledged();
  // One that serves another account must not hold up the rest.
  await Promise.allSettled(receipts.map(receipt => redeem([receipt])));
  return receipts.length;
}

/** Redeems them at the start, when the store reports one, and when the app or the connection comes back. */
export function useUnacknowledgedPurchases() {
  const { refetch } = useQuery({
    queryKey: [UNACKNOWLEDGED],
    queryFn: redeemUnacknowledged,
    enabled: Boolean(billing()?.getUnacknowledged),
  });
  useEffect(() => billing()?.onPurchase?.(() => refetch()), [refetch]);
}
