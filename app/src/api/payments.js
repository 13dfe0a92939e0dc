import { isUnsettled } from '@potli/rules/paymentStanding.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './client';
import { keptRecord, queryClient } from './queryClient';

export const POLL_MS = 3000;
const POLL_FOR_MS = 5 * 60_000;
const SLOW_POLL_MS = 30_000;

export const PAYMENTS = ['payments'];
export const PAYMENT_OPTIONS = ['paymentOptions'];

export const fetchPayment = id => api.get(`/payments/${id}`);

const paymentQuery = id => keptRecord('payment', id, () => fetchPayment(id));

export async function rememberPayment(payment) {
  const { queryKey } = paymentQuery(payment.id);
  // A poll that left earlier would bring back older news.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, payment);
  return payment;
}

/** Follows a payment until its money has come to rest. */
export function usePolledPayment(id) {
  const [openedAt] = useState(Date.now);
  return useQuery({
    ...paymentQuery(id),
    refetchInterval: ({ state }) =>
      isUnsettled(state.data ?? {}) &&
      (Date.now() - openedAt < POLL_FOR_MS ? POLL_MS : SLOW_POLL_MS),
  });
}

export const cancelPayment = id =>
  api.post(`/payments/${id}/cancel`).then(rememberPayment);

export const useCancelPayment = (id, options) =>
  useMutation({ mutationFn: () => cancelPayment(id), ...options });

/** `to` is `{wallet: true}`, `{bankLinkId}`, `{vpa}` or `{account, ifsc}`. */
export const redirectRefund = (id, to) =>
  api.post(`/payments/${id}/refund-destination`, to).then(rememberPayment);

export const paymentOptionsQuery = {
  queryKey: PAYMENT_OPTIONS,
  queryFn: () => api.get('/payment-options'),
};

export const usePaymentOptions = () => useQuery(paymentOptionsQuery);

/** False once the server has said that this shop has no way to take payment for the purpose, or not that `method`. */
export function useIsPayable(purpose, method) {
  const methods = usePaymentOptions().data?.methods;
  return (
    !methods ||
    Boolean(methods[purpose]?.some(name => name === (method ?? name)))
  );
}

export const refreshPaymentOptions = () =>
  queryClient.invalidateQueries({ queryKey: PAYMENT_OPTIONS });

export const useRemoveCard = () =>
  useMutation({
    mutationFn: id => api.delete(`/cards/${id}`),
    onSuccess: refreshPaymentOptions,
  });
