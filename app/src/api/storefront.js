import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from './client';
import { keptOffline, queryClient } from './queryClient';
import { setServerClock } from './serverClock';

export const STOREFRONT = ['storefront'];

// Long enough that a page does not ask again for what was fetched ahead of it.
const AHEAD_MS = 1000;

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

const frontQuery = front => ({ ...timedPage(`/${front}`), ...keptOffline });

export const prefetchHome = () => queryClient.prefetchQuery(frontQuery('home'));

/** `front` is home or grocery. */
export const useFront = (front, options) =>
  useQuery({
    ...frontQuery(front),
    refetchOnMount: query => query.isStaleByTime(AHEAD_MS),
    ...options,
  });

export const useWholeRow = (front, kind) =>
  useQuery({ ...page(`/${front}/rows/${kind}`), select: itemsOf });

export const useCategory = (name, grocery) =>
  useQuery(page('/categories', { name, grocery }));

/** Its `data` is `{categories, subcategories}`. */
export const useCategories = (grocery, options) =>
  useQuery({ ...page('/categories', { grocery }), ...options });

/** Gives the function that puts a category's name into the shopper's language. */
export function useCategoryName(grocery) {
  const isHindi = useTranslation().i18n.language === 'hi';
  const { data } = useCategories(grocery, {
    enabled: isHindi,
    refetchOnMount: false,
  });
  const tiles =
    isHindi && data ? [...data.categories, ...data.subcategories] : [];
  return name => tiles.find(tile => tile.name === name)?.hindiName ?? name;
}

export const useDeals = () =>
  useQuery({ ...timedPage('/deals'), select: itemsOf });

const productQuery = id => ({
  ...page(`/products/${id}`),
  staleTime: AHEAD_MS,
});

/** For when a finger comes down on a card, so that the reply is on its way before the page opens. */
export const prefetchProduct = id =>
  queryClient.prefetchQuery(productQuery(id));

export const useProduct = id => useQuery(productQuery(id));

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
