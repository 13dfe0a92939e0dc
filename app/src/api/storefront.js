import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { keptOffline, queryClient } from './queryClient';
import { setServerClock } from './serverClock';

export const STOREFRONT = ['storefront'];

const page = (path, params) => ({
  queryKey: [...STOREFRONT, path, params],
  queryFn: () => api.get(path, params),
});

const timedPage = path => ({
  ...page(path),
  queryFn: () => api.get(path).then(setServerClock),
});

const itemsOf = ({ items }) => items;

/** For when prices or ratings on show may have changed. */
export const refreshStorefront = () =>
  queryClient.invalidateQueries(
    { queryKey: STOREFRONT },
    { cancelRefetch: false },
  );

/** `front` is home or grocery. */
export const useFront = (front, options) =>
  useQuery({ ...timedPage(`/${front}`), ...keptOffline, ...options });

export const useWholeRow = (front, kind) =>
  useQuery({ ...page(`/${front}/rows/${kind}`), select: itemsOf });

export const useCategory = (name, grocery) =>
  useQuery(page('/categories', { name, grocery }));

export const useCategories = grocery =>
  useQuery({
    ...page('/categories', { grocery }),
    select: ({ categories }) => categories,
  });

export const useDeals = () =>
  useQuery({ ...timedPage('/deals'), select: itemsOf });

/** Until the reply comes, it gives what the last one said of this variant, or else the `card` that was tapped. */
export const useProduct = (id, card) =>
  useQuery({
    ...page(`/products/${id}`),
    placeholderData(last) {
      const variant = last?.variants.find(each => each.id === id);
      return variant ? { ...last, ...variant } : card;
    },
  });

/** A view that goes unreported costs the shopper nothing, so they are not told. */
export const reportView = id =>
  api.post(`/products/${id}/views`).catch(() => {});

export const useRelated = id => useQuery(timedPage(`/products/${id}/related`));

export const useDeliveryEstimate = (productId, pincode) =>
  useQuery({
    ...page('/delivery', { productId, pincode }),
    // Another variant's dates may stand in for a moment, but never another pincode's.
    placeholderData: last =>
      !pincode || last?.pincode === pincode ? last : undefined,
  });
