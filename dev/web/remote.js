import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { persistOptions, queryClient } from '../../app/src/api/queryClient';
import { goToTab, navigationRef } from '../../app/src/navigation/actions';
import { tabRoutes } from '../../app/src/navigation/routes';
import { chooseLanguage } from '../../app/src/stores/language';
import { pressBack } from './system/backButton.js';
import { openLink } from './system/linking.js';

// The persister is throttled, so its promise does not say that the write has happened.
async function saveQueries() {
  const askedAt = Date.now();
  await persistQueryClientSave({ queryClient, ...persistOptions });
  let saved;
  do {
    saved = await persistOptions.persister.restoreClient();
  } while (!saved || saved.timestamp < askedAt);
}

/** `window.potli`: how tests and the browser's console drive the app. */
export const remote = {
  isReady: () => navigationRef.isReady(),
  isIdle: () => queryClient.isFetching() + queryClient.isMutating() === 0,
  isOnline: () => onlineManager.isOnline(),
  route: () => navigationRef.getCurrentRoute(),
  go(name, params) {
    if (tabRoutes.some(tab => tab.name === name)) {
      goToTab(name);
    } else if (navigationRef.getRootState().routeNames.includes(name)) {
      navigationRef.navigate(name, params);
    } else {
      throw new Error(`No screen is named ${name}.`);
    }
  },
  saveQueries,
  chooseLanguage,
  pressBack,
  openLink,
};
