import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshMe } from './account';
import { api } from './client';
import { usePagedQuery } from './paging';
import { keptOffline, queryClient } from './queryClient';

export const ORDERS = ['orders'];

// Invalidating alone would keep a first fetch that left before the change.
export async function refreshOrders() {
  await queryClient.cancelQueries({ queryKey: ORDERS });
  await queryClient.invalidateQueries({ queryKey: ORDERS });
}

const wasGivenUp = ({ status, placedAt, refunds }) =>
  status === 'cancelled' && !placedAt && refunds.length === 0;

/** An unpaid order that a later one followed was only a first try. */
const withoutFirstTries = ({ pages }) =>
  pages
    .flatMap(page => page.items)
    .filter((order, place) => place === 0 || !wasGivenUp(order));

export const useOrders = () =>
  usePagedQuery({
    queryKey: ORDERS,
    path: '/orders',
    select: withoutFirstTries,
    ...keptOffline,
  });

/** Starts from the list's copy, so that any listed order opens at once, and offline. */
export const useOrder = id =>
  useQuery({
    queryKey: [...ORDERS, id],
    queryFn: () => api.get(`/orders/${id}`),
    initialData: () =>
      queryClient
        .getQueryData(ORDERS)
        ?.pages.flatMap(page => page.items)
        .find(order => order.id === id),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(ORDERS)?.dataUpdatedAt,
    ...keptOffline,
  });

// After a refusal too, since that means the order is not as the screen shows it.
const showsTheChange = {
  onSuccess: order => queryClient.setQueryData([...ORDERS, order.id], order),
  onSettled() {
    refreshOrders();
    refreshMe();
  },
};

async function cancelOrder({ id, payments }) {
  const pending = payments.find(({ status }) => status === 'pending');
  if (pending) {
    await api.post(`/payments/${pending.id}/cancel`);
  }
  return api.post(`/orders/${id}/cancel`);
}

export const useCancelOrder = () =>
  useMutation({ mutationFn: cancelOrder, ...showsTheChange });

export const useRequestReturn = orderId =>
  useMutation({
    mutationFn: request => api.post(`/orders/${orderId}/return`, request),
    ...showsTheChange,
  });

export const useCancelItems = orderId =>
  useMutation({
    mutationFn: request => api.post(`/orders/${orderId}/cancel`, request),
    ...showsTheChange,
  });

/** Fetches the path of an invoice's PDF when it is wanted, since its signature soon expires. */
export const useInvoiceLink = orderId =>
  useMutation({
    async mutationFn(invoiceId) {
      const { items } = await api.get(`/orders/${orderId}/invoices`);
      const { pdfUrl } = items.find(({ id }) => id === invoiceId);
      return pdfUrl.slice(pdfUrl.lastIndexOf('/invoices/'));
    },
  });
