import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { PAYMENTS } from './payments';
import { errorShownInline, queryClient } from './queryClient';
import { useRequestId } from './useRequestId';

const TICKETS = ['tickets'];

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

function useSendOnce(path) {
  const { idFor, forgetId } = useRequestId();
  return useMutation({
    mutationFn: body =>
      api.post(path, { ...body, clientRequestId: idFor(body) }),
    onSuccess(ticket) {
      forgetId();
      rememberTicket(ticket);
    },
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
