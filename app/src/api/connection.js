import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { config } from '../config';
import { watchNetwork } from '../device/network';

/** Stale queries are fetched again when the connection or the app comes back. */
export function watchConnection() {
  onlineManager.setEventListener(setOnline =>
    watchNetwork(`${config.apiUrl}/health`, setOnline),
  );
  AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
}
