import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../device/storage';

/** A zustand store that outlives the app's process. `options` are those of zustand's `persist`. */
export const createSavedStore = (name, initialState, options) =>
  create(
    persist(initialState, {
      name,
      storage: createJSONStorage(() => storage),
      ...options,
    }),
  );

/** Whether a saved store has been read back yet. */
export const useIsRestored = store =>
  useSyncExternalStore(
    store.persist.onFinishHydration,
    store.persist.hasHydrated,
  );
