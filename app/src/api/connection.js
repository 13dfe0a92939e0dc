import { focusManager, onlineManager } from '@tanstack/react-query';
import { config } from '../config';
import { watchAppState } from '../device/appState';
import { watchNetwork } from '../device/network';

/** Stale queries are fetched again when the connection or the app comes back. */
export function watchConnection() {
  onlineManager.setEventListener(setOnline =>
    watchNetwork(`${config.apiUrl}/health`, setOnline),
  );
  watchAppState(isInFront => focusManager.setFocused(isInFront));
}
