import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { queryClient } from '../../../app/src/api/queryClient';
import { startSession } from '../../../app/src/api/session';
import { AlertHost } from '../../../app/src/components/AlertHost';
import { Stack } from '../../../app/src/navigation/Stack';
import { navigationRef } from '../../../app/src/utils/navigation';
// The app requires these late. Babel's first pass over them must not eat into a test's wait.
import '../../../app/src/components/Pulse';
import '../../../app/src/components/SheetLayer';

const Elsewhere = () => null;

export const currentRoute = () => navigationRef.getCurrentRoute();

export const renderInApp = children =>
  renderAsync(
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        {children}
        <AlertHost />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );

/** Shows one screen to a signed-in user. `leadsTo` names the routes that it may open. */
export async function renderScreen(component, { params, leadsTo = [] } = {}) {
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  const routes = [
    { name: 'UnderTest', component, initialParams: params },
    ...leadsTo.map(name => ({ name, component: Elsewhere })),
  ];
  return renderInApp(<Stack routes={routes} />);
}
