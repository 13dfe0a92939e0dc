import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState === 'active';

/** Calls `onChange(isInFront)` when the user leaves the app or comes back. Gives a function that stops it. */
export function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', state =>
    onChange(state === 'active'),
  );
  return () => subscription.remove();
}

export const useIsInFront = () =>
  useSyncExternalStore(watchAppState, isInFront);

/** Calls `onLeave` when another app takes the screen. iOS's own prompts and panels do not count. */
export const watchForLeaving = onLeave =>
  watchAppState(() => AppState.currentState === 'background' && onLeave());
