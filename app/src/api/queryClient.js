import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import { storage } from '../device/storage';
import { showError } from '../utils/alerts';
import { retrying } from './retrying';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: retrying(1),
    // A write is never queued for later: offline, it fails at once.
    mutations: { networkMode: 'always', onError: showError },
  },
});

/** Spread into a query whose last answer should open offline, even from a cold start. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity };

const MOST_RECORDS_KEPT = 100;

/** The query of one record under `[kind, id]`. The latest that were seen of each kind open offline. */
export const keptRecord = (kind, id, read) => ({
  queryKey: [kind, id],
  async queryFn() {
    const record = await read();
    const cache = queryClient.getQueryCache();
    cache
      .findAll({ queryKey: [kind], type: 'inactive', fetchStatus: 'idle' })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(MOST_RECORDS_KEPT)
      .forEach(query => cache.remove(query));
    return record;
  },
  ...keptOffline,
});

/** Spread into a mutation whose screen shows the error, in place of the usual toast. */
export const errorShownInline = { onError: undefined };

const persister = createAsyncStoragePersister({
  storage,
  key: 'queries',
  throttleTime: 250,
});

export const persistOptions = {
  queryClient,
  persister,
  buster: version,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      Boolean(meta?.keptOffline) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

const changesWhatIsKept = ({ type, query, action }) =>
  query.meta?.keptOffline &&
  (type === 'removed' || ['success', 'invalidate'].includes(action?.type));

/**
 * Reads the kept queries back, and saves them whenever one changes. The library's own subscription
 * would write them all out again at every event of any query, such as each key of a search.
 */
export async function restoreQueries() {
  await persistQueryClientRestore(persistOptions).catch(() => {});
  queryClient.getQueryCache().subscribe(event => {
    if (changesWhatIsKept(event)) {
      persistQueryClientSave(persistOptions);
    }
  });
}

/** One lost connection fails several queries, and one Retry should bring them all back. */
export const retryFailedQueries = () =>
  queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.status === 'error',
  });

export function forgetQueries() {
  queryClient.clear();
  return persister.removeClient();
}
