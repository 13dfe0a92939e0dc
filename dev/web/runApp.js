import { AppRegistry, BackHandler } from 'react-native';
import { registerApp } from '../../app/App';
import { name } from '../../app/app.json';
import { i18n } from '../../app/src/i18n';
import { navigationRef } from '../../app/src/utils/navigation';
import { standInServices } from '../phone/services/index.js';
import { remote } from './remote.js';
import { loadLateComponents } from './system/lateComponents.js';
import { phoneSettings } from './system/phoneSettings.js';
import { apiUrl, controlsUrl } from './urls.js';

// React Navigation listens to the back button only on a phone.
BackHandler.addEventListener('hardwareBackPress', () => {
  const canGoBack = navigationRef.isReady() && navigationRef.canGoBack();
  if (canGoBack) {
    navigationRef.goBack();
  }
  return canGoBack;
});

navigationRef.addListener('ready', () =>
  requestIdleCallback(loadLateComponents, { timeout: 500 }),
);

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

Object.assign(i18n.options, {
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key, shown) =>
    shown === key && console.warn(`No string is named ${namespace}:${key}.`),
});

window.potli = remote;
registerApp({
  apiUrl,
  ...standInServices({ apiUrl, controlsUrl }, () => phoneSettings().sim),
});
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
