import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './client';

const allItems = ({ pages }) => pages.flatMap(page => page.items);

/** A list that the server pages as `{items, nextCursor}`. Its `data` is the items so far. */
export const usePagedQuery = ({ path, params, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: allItems,
    ...options,
  });
