import 'react-native-url-polyfill/auto';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { AppRegistry, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name } from './app.json';
import { watchConnection } from './src/api/connection';
import { persistOptions, queryClient } from './src/api/queryClient';
import { restoreSession } from './src/api/session';
import { keepSendingSignOuts } from './src/api/signOuts';
import { AlertHost } from './src/components/AlertHost';
import { config } from './src/config';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
        >
          <StatusBar barStyle="light-content" />
          <RootNavigator />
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
  restoreSession().then(keepSendingSignOuts);
  AppRegistry.registerComponent(name, () => App);
}
