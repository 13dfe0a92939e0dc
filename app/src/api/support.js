import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { newRequestId } from '../utils/requestId';
import { api } from './client';
import { usePagedQuery } from './paging';
import { errorShownInline, queryClient } from './queryClient';

const TICKETS = ['tickets'];
const PAYMENTS = ['paymentsToAskAbout'];

export const refreshTickets = () =>
  queryClient.invalidateQueries({ queryKey: TICKETS });

function rememberTicket(ticket) {
  queryClient.setQueryData([...TICKETS, ticket.id], ticket);
  refreshTickets();
}

export const useTickets = () =>
  usePagedQuery({ queryKey: TICKETS, path: '/tickets' });

export const useTicket = id =>
  useQuery({
    queryKey: [...TICKETS, id],
    queryFn: () => api.get(`/tickets/${id}`),
  });

export const usePaymentsToAskAbout = () =>
  usePagedQuery({ queryKey: PAYMENTS, path: '/payments' });

export const usePaymentToAskAbout = id =>
  useQuery({
    queryKey: [...PAYMENTS, id],
    queryFn: () => api.get(`/payments/${id}`),
  });

/** The same words sent again after a failure keep their request id, and so arrive once. */
function useSendOnce(path) {
  const unconfirmed = useRef(null);
  return useMutation({
    async mutationFn(body) {
      const words = JSON.stringify(body);
      if (unconfirmed.current?.words !== words) {
        unconfirmed.current = { words, id: newRequestId() };
      }
      const ticket = await api.post(path, {
        ...body,
        clientRequestId: unconfirmed.current.id,
      });
      unconfirmed.current = null;
      return ticket;
    },
    onSuccess: rememberTicket,
    ...errorShownInline,
  });
}

export const useOpenTicket = () => useSendOnce('/tickets');

export const useSendMessage = id => useSendOnce(`/tickets/${id}/messages`);

export const useCloseTicket = id =>
  useMutation({
    mutationFn: () => api.post(`/tickets/${id}/close`),
    onSuccess: rememberTicket,
  });
