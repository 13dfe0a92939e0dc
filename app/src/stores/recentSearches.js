import { createSavedStore } from './savedStore';
import { onSignOut } from './signOut';

const MAX_RECENT = 10;

const useStore = createSavedStore('recentSearches', () => ({ queries: [] }));

const othersThan = q =>
  useStore
    .getState()
    .queries.filter(other => other.toLowerCase() !== q.toLowerCase());

export const useRecentSearches = () => useStore(state => state.queries);

export const rememberSearch = q =>
  useStore.setState({ queries: [q, ...othersThan(q)].slice(0, MAX_RECENT) });

export const forgetSearch = q => useStore.setState({ queries: othersThan(q) });

export const forgetSearches = () => useStore.setState({ queries: [] });

onSignOut(forgetSearches);
