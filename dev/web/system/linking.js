import { Linking as WebLinking } from 'react-native-web';
import { showToast } from '../../../app/src/utils/alerts';

const listeners = new Set();

/** Hands the running app a link, as another app would. `/app/?link=…` starts it with one. */
export const openLink = url => listeners.forEach(listener => listener({ url }));

export const Linking = {
  getInitialURL: async () => new URLSearchParams(location.search).get('link'),
  addEventListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  openURL: url => WebLinking.openURL(url),
  openSettings: async () =>
    showToast(
      'A phone would open its settings. Here, use the browser’s site settings.',
    ),
};
