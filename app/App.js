import 'react-native-url-polyfill/auto';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import { AppRegistry, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name } from './app.json';
import { watchConnection } from './src/api/connection';
import { listenToPush } from './src/api/push';
import { persistOptions, queryClient } from './src/api/queryClient';
import { restoreSession } from './src/api/session';
import { keepSendingSignOuts } from './src/api/signOuts';
import { AlertHost } from './src/components/AlertHost';
import { config } from './src/config';
import { collectLinks } from './src/device/links';
import { collectOpeningTap, collectTaps } from './src/device/notifications';
import { CrashBoundary } from './src/navigation/CrashBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App() {
  useEffect(collectLinks, []);
  useEffect(collectOpeningTap, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
        >
          <StatusBar barStyle="light-content" />
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
          <AlertHost />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Every entry calls this with its own values for src/config.js. */
export function registerApp(given) {
  Object.assign(config, given);
  watchConnection();
  const sessionRestored = restoreSession();
  sessionRestored.then(keepSendingSignOuts);
  listenToPush(sessionRestored);
  collectTaps();
  AppRegistry.registerComponent(name, () => App);
}
