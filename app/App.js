import 'react-native-url-polyfill/auto';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppRegistry, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name } from './app.json';
import { watchConnection } from './src/api/connection';
import { listenToPush } from './src/api/push';
import { queryClient, restoreQueries } from './src/api/queryClient';
import { currentSignIn, restoreSession } from './src/api/session';
import { keepSendingSignOuts } from './src/api/signOuts';
import { prefetchHome } from './src/api/storefront';
import { AlertHost } from './src/components/AlertHost';
import { Splash } from './src/components/Splash';
import { config } from './src/config';
import { collectLinks } from './src/device/links';
import { collectOpeningTap, collectTaps } from './src/device/notifications';
import { CrashBoundary } from './src/navigation/CrashBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';

function OnceRestored({ restored }) {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    restored.then(() => setRestored(true));
  }, [restored]);
  return isRestored ? <RootNavigator /> : <Splash />;
}

function App({ restored }) {
  useEffect(collectLinks, []);
  useEffect(collectOpeningTap, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar barStyle="light-content" />
          <CrashBoundary>
            <OnceRestored restored={restored} />
          </CrashBoundary>
          <AlertHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Every entry calls this with its own values for src/config.js. */
export function registerApp(given) {
  Object.assign(config, given);
  watchConnection();
  const sessionRestored = restoreSession();
  const restored = Promise.all([sessionRestored, restoreQueries()]);
  sessionRestored.then(keepSendingSignOuts);
  listenToPush(sessionRestored);
  collectTaps();
  AppRegistry.registerComponent(name, () => {
    // Before the navigators are drawn, but not when a push starts the process with no window.
    sessionRestored.then(() => currentSignIn() && prefetchHome());
    return () => <App restored={restored} />;
  });
}
