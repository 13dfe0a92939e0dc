import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { persistOptions, queryClient } from '../../app/src/api/queryClient';
import { endSession, startSession } from '../../app/src/api/session';
import { Tabs as TABS_ROUTE } from '../../app/src/constants/routes.js';
import { stackRoutes, tabRoutes } from '../../app/src/navigation/routes';
import {
  nameRoutes,
  offerRoutes,
  signInRoutes,
} from '../../app/src/screens/SignIn';
import { chooseLanguage } from '../../app/src/stores/language';
import { hideToast } from '../../app/src/utils/alerts';
import { goToTab, navigationRef } from '../../app/src/utils/navigation';
import { pressBack } from './system/backButton.js';
import { hasLateComponents } from './system/lateComponents.js';
import { openLink } from './system/linking.js';
import { setTextScale } from './system/textSize.js';
import { openLinkForResult, switchToCaller } from './system/upiCaller.js';

// The persister is throttled, so its promise does not say that the write has happened.
async function saveQueries() {
  const askedAt = Date.now();
  await persistQueryClientSave(persistOptions);
  let saved;
  do {
    saved = await persistOptions.persister.restoreClient();
  } while (!saved || saved.timestamp < askedAt);
}

const isTab = name => tabRoutes.some(tab => tab.name === name);

/** Leaves only that screen open, above the lightest of the tabs. */
function showAlone(name, params) {
  const tabs = screen => ({ name: TABS_ROUTE, params: { screen } });
  navigationRef.resetRoot({
    routes: isTab(name) ? [tabs(name)] : [tabs('Account'), { name, params }],
  });
}

/** `window.potli`: how tests and the browser's console drive the app. */
export const remote = {
  isReady: () => navigationRef.isReady() && hasLateComponents(),
  isIdle: () => queryClient.isFetching() + queryClient.isMutating() === 0,
  isOnline: () => onlineManager.isOnline(),
  route: () =>
    navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined,
  screens: () =>
    [signInRoutes, nameRoutes, offerRoutes, tabRoutes, stackRoutes]
      .flat()
      .map(({ name }) => name),
  go(name, params) {
    if (isTab(name)) {
      goToTab(name);
    } else if (navigationRef.getRootState().routeNames.includes(name)) {
      navigationRef.navigate(name, params);
    } else {
      throw new Error(`No screen is named ${name}.`);
    }
  },
  showAlone,
  refreshAll: () => queryClient.invalidateQueries(),
  startSession,
  endSession,
  hideToast,
  saveQueries,
  setTextScale,
  chooseLanguage,
  pressBack,
  openLink,
  openLinkForResult,
  switchToCaller,
};
