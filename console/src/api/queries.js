import {
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from './client.js';
import { useIsSignedIn, useSession } from './session.js';

const REFRESH_MS = 15_000;

export const queryClient = new QueryClient({
  // A refusal also refreshes the page, since it mostly means that someone else got there first.
  mutationCache: new MutationCache({
    onSettled: (_data, _error, _variables, _result, { meta }) =>
      meta?.changesNothing || queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: {
      refetchInterval: REFRESH_MS,
      retry: false,
      networkMode: 'always',
    },
    // Offline, an action fails at once: it must not wait and move money later.
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe((session, before) => {
  if (session.staff?.id !== before.staff?.id) {
    queryClient.removeQueries();
  }
});

export const useRecord = (path, params, options) =>
  useQuery({
    ...options,
    queryKey: [path, params],
    queryFn: () => api.get(path, params),
    enabled: useIsSignedIn(),
  });

export const useIsAdmin = () =>
  useRecord('/me', undefined, { refetchInterval: false }).data?.role ===
  'admin';

/** Its `data` is the items of every page loaded so far. */
export const useList = (path, params) =>
  useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    enabled: useIsSignedIn(),
  });
