import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from './client';
import { http } from './http';

const SUGGESTIONS_FRESH_MS = 60_000;

// Each search has its own key, so a slow reply to an earlier one can only land out of sight.

// The server takes several brands as `brand=a&brand=b`.
const getProducts = (params, signal) =>
  api.get(
    http.getUri({
      url: '/products',
      params,
      paramsSerializer: { indexes: null },
    }),
    undefined,
    { signal },
  );

// A sale between two pages can move a product from one onto the next.
const withoutRepeats = items => [
  ...new Map(items.map(item => [item.groupId, item])).values(),
];

const asOneList = ({ pages }) => ({
  ...pages[0],
  items: withoutRepeats(pages.flatMap(page => page.items)),
});

/** `data` is the first page's reply, with the items of all the pages so far. */
export const useSearchResults = search =>
  useInfiniteQuery({
    queryKey: ['search', 'results', search],
    queryFn: ({ pageParam, signal }) =>
      getProducts({ ...search, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    select: asOneList,
  });

/** The total and the filters' counts that a search would give. */
export const useSearchCounts = search =>
  useQuery({
    queryKey: ['search', 'counts', search],
    queryFn: ({ signal }) => getProducts(search, signal),
    placeholderData: keepPreviousData,
  });

export const useSuggestions = (q, grocery) =>
  useQuery({
    queryKey: ['search', 'suggestions', q, grocery],
    queryFn: ({ signal }) =>
      api.get('/suggestions', { q, grocery }, { signal }),
    placeholderData: keepPreviousData,
    staleTime: SUGGESTIONS_FRESH_MS,
    retry: false,
  });
