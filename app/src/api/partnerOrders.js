import { awaitsPartner } from '@potli/rules/partnerOrders.js';
import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { POLL_MS } from './payments';
import { keptOffline, keptRecord, queryClient } from './queryClient';

const QUICK_POLLS = 5;
const QUICK_POLL_MS = 1000;
const NO_PAGES = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [null],
};

/** The list of the orders under `path`, and each of them. */
export const partnerOrdersKey = path => [path];

const findListed = (path, id) =>
  queryClient
    .getQueryData(partnerOrdersKey(path))
    ?.pages.flatMap(page => page.items)
    .find(order => order.id === id);

/** The list may not be read again before the phone goes offline, as on the way to an airport. */
function putInList(path, order) {
  const key = partnerOrdersKey(path);
  const isNew = !findListed(path, order.id);
  const withOrder = ({ items, ...page }, place) => ({
    ...page,
    items:
      isNew && place === 0
        ? [order, ...items].sort((a, b) => (a.id < b.id ? 1 : -1))
        : items.map(item => (item.id === order.id ? order : item)),
  });
  queryClient.setQueryDefaults(key, keptOffline);
  queryClient.setQueryData(key, (list = NO_PAGES) => ({
    ...list,
    pages: list.pages.map(withOrder),
  }));
}

const partnerOrderQuery = (path, id) =>
  keptRecord(path, id, async () => {
    const order = await api.get(`${path}/${id}`);
    if (order.paymentId) {
      putInList(path, order);
    }
    return order;
  });

export const loadPartnerOrder = (path, id) =>
  queryClient.fetchQuery({
    ...partnerOrderQuery(path, id),
    networkMode: 'always',
    retry: false,
  });

/** A recharge, bill or booking under `path`, polled while its partner has yet to answer. Most answer in seconds. */
export const usePartnerOrder = (path, id) =>
  useQuery({
    ...partnerOrderQuery(path, id),
    initialData: () => findListed(path, id),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(partnerOrdersKey(path))?.dataUpdatedAt,
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      Boolean(data) &&
      awaitsPartner(data) &&
      (dataUpdateCount < QUICK_POLLS ? QUICK_POLL_MS : POLL_MS),
  });

export const usePartnerOrders = path =>
  usePagedQuery({
    queryKey: partnerOrdersKey(path),
    path,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.pages[0].items.some(awaitsPartner)) && POLL_MS,
    ...keptOffline,
  });
