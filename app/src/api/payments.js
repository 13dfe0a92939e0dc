import { isUnsettled } from '@potli/rules/paymentStanding.js';
import { hashKey, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  forgetAttempt,
  loadAttempt,
  saveAttempt,
} from '../stores/paymentAttempt';
import { newRequestId } from '../utils/requestId';
import { api } from './client';
import { queryClient } from './queryClient';

export const POLL_MS = 3000;
const POLL_FOR_MS = 5 * 60_000;
const SLOW_POLL_MS = 30_000;
const OPTIONS = ['paymentOptions'];

function rememberPayment(payment) {
  queryClient.setQueryData(['payment', payment.id], payment);
  return payment;
}

export const fetchPayment = id => api.get(`/payments/${id}`);

const send = ({ request, clientRequestId }) =>
  api.post('/payments', { ...request, clientRequestId });

/** The same request keeps its id until the server has answered it. */
async function attemptAt(request, success) {
  const earlier = await loadAttempt();
  const isRetry =
    earlier &&
    !earlier.paymentId &&
    hashKey([earlier.request]) === hashKey([request]);
  return {
    request,
    success,
    clientRequestId: isRetry ? earlier.clientRequestId : newRequestId(),
    startedAt: Date.now(),
  };
}

/** Gives the attempt with its `paymentId`, and the payment unless an earlier one stood in the way. */
export async function startPayment(request, success) {
  const unsent = await attemptAt(request, success);
  await saveAttempt(unsent);
  try {
    const payment = rememberPayment(await send(unsent));
    const attempt = { ...unsent, paymentId: payment.id };
    await saveAttempt(attempt);
    return { attempt, payment };
  } catch (error) {
    if (error.isRefusal) {
      await forgetAttempt(unsent);
    }
    if (!error.paymentId) {
      throw error;
    }
    return {
      attempt: { ...unsent, clientRequestId: null, paymentId: error.paymentId },
    };
  }
}

/** Follows a payment until its money has come to rest. One that never reached the bank is sent again. */
export function useWatchedPayment(id, attempt) {
  const [openedAt] = useState(Date.now);
  return useQuery({
    queryKey: ['payment', id],
    async queryFn() {
      const payment = await fetchPayment(id);
      return payment.needsResend && attempt?.clientRequestId
        ? send(attempt)
        : payment;
    },
    refetchInterval: ({ state }) =>
      isUnsettled(state.data ?? {}) &&
      (Date.now() - openedAt < POLL_FOR_MS ? POLL_MS : SLOW_POLL_MS),
  });
}

export const useCancelPayment = (id, options) =>
  useMutation({
    mutationFn: () => api.post(`/payments/${id}/cancel`),
    async onSuccess(payment) {
      // A poll that left before the cancellation would bring back older news.
      await queryClient.cancelQueries({ queryKey: ['payment', id] });
      rememberPayment(payment);
    },
    ...options,
  });

export const usePaymentOptions = () =>
  useQuery({ queryKey: OPTIONS, queryFn: () => api.get('/payment-options') });

export const refreshPaymentOptions = () =>
  queryClient.invalidateQueries({ queryKey: OPTIONS });

export const useRemoveCard = () =>
  useMutation({
    mutationFn: id => api.delete(`/cards/${id}`),
    onSuccess: refreshPaymentOptions,
  });

/** Money that moves changes the wallet, the history and whatever was paid for. */
export const refreshAfterPayment = () =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !['payment', 'contacts'].includes(queryKey[0]),
  });
