import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from './client';
import { http } from './http';
import { queryClient } from './queryClient';

export const SEARCH = ['search'];

const RESULTS_FRESH_MS = 15_000;
const SUGGESTIONS_FRESH_MS = 60_000;

// Each search has its own key, so a slow reply to an earlier one can only land out of sight.

// The server takes several brands as `brand=a&brand=b`.
const getListing = (url, params, signal) =>
  api.get(
    http.getUri({
      url,
      params,
      paramsSerializer: { indexes: null },
    }),
    undefined,
    { signal },
  );

const getProducts = (params, signal) => getListing('/products', params, signal);

// A sale between two pages can move a product from one onto the next.
const withoutRepeats = items => [
  ...new Map(items.map(item => [item.groupId, item])).values(),
];

const asOneList = ({ pages }) => ({
  ...pages[0],
  items: withoutRepeats(pages.flatMap(page => page.items)),
});

const resultsKey = search => [...SEARCH, 'results', search];
const countsKey = search => [...SEARCH, 'counts', search];

// Results and counts are the same reply, so the filters open and apply without waiting.
const startingFrom = (queryKey, convert) => ({
  initialData() {
    const data = queryClient.getQueryData(queryKey);
    return data && convert(data);
  },
  initialDataUpdatedAt: () =>
    queryClient.getQueryState(queryKey)?.dataUpdatedAt,
  staleTime: RESULTS_FRESH_MS,
});

const firstPage = ({ pages }) => pages[0];

const usePages = (search, select) =>
  useInfiniteQuery({
    queryKey: resultsKey(search),
    queryFn: ({ pageParam, signal }) =>
      getProducts({ ...search, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    select,
    ...startingFrom(countsKey(search), page => ({
      pages: [page],
      pageParams: [1],
    })),
    // A refetch asks for every page that was scrolled through, one after another.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

/** `data` is the first page's reply, which further pages leave as it is. */
export const useSearchResults = search => usePages(search, firstPage);

/** The same, with the items of all the pages so far. */
export const useSearchItems = search => usePages(search, asOneList);

/** The total and the filters' counts that a search would give. */
export const useSearchCounts = search =>
  useQuery({
    queryKey: countsKey(search),
    queryFn: ({ signal }) => getProducts(search, signal),
    placeholderData: keepPreviousData,
    ...startingFrom(resultsKey(search), firstPage),
  });

/** The brands of a search that match what was typed, or undefined while nothing is typed or known. */
export function useBrandsLike(search, brandLike) {
  const { data } = useQuery({
    queryKey: [...SEARCH, 'brands', search, brandLike],
    queryFn: ({ signal }) => getProducts({ ...search, brandLike }, signal),
    enabled: brandLike !== '',
    placeholderData: keepPreviousData,
  });
  return brandLike ? data?.facets.brands : undefined;
}

const suggestionsQuery = (q, within) => ({
  queryKey: ['suggestions', q, within],
  queryFn: ({ signal }) => getListing('/suggestions', { q, ...within }, signal),
  staleTime: SUGGESTIONS_FRESH_MS,
  retry: false,
});

export const prefetchSuggestions = (q, within) =>
  q && queryClient.prefetchQuery(suggestionsQuery(q, within));

/** `within` may hold `grocery`, `category`, `subcategory` and `brand`. */
export const useSuggestions = (q, within) =>
  useQuery({
    ...suggestionsQuery(q, within),
    placeholderData: keepPreviousData,
  });

export const fetchByBarcode = code =>
  api.get(`/barcodes/${encodeURIComponent(code)}`);
