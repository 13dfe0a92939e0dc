import { isFromLinkedAccount } from '@potli/rules/complaints.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { errorShownInline } from './queryClient';
import { refreshWallet, WALLET } from './wallet';

const pathOf = ({ id }) => `/payments/${id}/complaints`;

/** A payment's complaints, the `reasons` for a new one, and its `lateReversal`. */
export const useComplaints = payment =>
  useQuery({
    queryKey: [...WALLET, 'complaints', payment.id, payment.stage],
    queryFn: () => api.get(pathOf(payment)),
    enabled:
      !payment.nextAction &&
      !payment.needsResend &&
      (isFromLinkedAccount(payment) ||
        ['reversing', 'reversed'].includes(payment.stage)),
  });

export const useComplain = payment =>
  useMutation({
    mutationFn: reason => api.post(pathOf(payment), { reason }),
    onSettled: refreshWallet,
    ...errorShownInline,
  });
