import { act, screen, userEvent } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking, Platform } from 'react-native';
import { version } from '../../app/package.json';
import { api } from '../../app/src/api/client';
import { queryClient } from '../../app/src/api/queryClient';
import { Text } from '../../app/src/components/Text';
import { CrashBoundary } from '../../app/src/navigation/CrashBoundary';
import { UpdateNeeded } from '../../app/src/navigation/UpdateNeeded';
import { stackRoutes, tabRoutes } from '../../app/src/navigation/routes';
import { Stack } from '../../app/src/navigation/Stack';
import { useUpdate } from '../../app/src/stores/update';
import { navigationRef } from '../../app/src/utils/navigation';
import { currentRoute, renderInApp } from './support/render';
import { refuse, serve } from './support/server';

const press = name => userEvent.press(screen.getByRole('button', { name }));

describe('a render error', () => {
  function Fragile() {
    const { lines } = queryClient.getQueryData(['order']) ?? { lines: ['Tea'] };
    return <Text>{lines.join()}</Text>;
  }

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    queryClient.setQueryData(['order'], { lines: null });
  });
  afterEach(() => console.error.mockRestore());

  test('in a screen leaves the way back', async () => {
    const routes = [
      {
        name: 'Home',
        component: function Home() {
          return null;
        },
      },
      { name: 'Fragile', component: Fragile },
    ];
    await renderInApp(<Stack routes={routes} />);
    await act(async () => navigationRef.navigate('Fragile'));
    expect(screen.getByText('This page couldn’t be shown')).toBeOnTheScreen();
    await press('Back');
    expect(currentRoute().name).toBe('Home');
  });

  test('outside any screen can be retried, without the reply that caused it', async () => {
    await renderInApp(
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>,
    );
    await press('Retry');
    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });
});

test('a call that hangs for 15 s is a time-out and is not sent again, however the phone reports it', async () => {
  jest.useFakeTimers();
  const requests = serve({
    'GET /me'() {
      jest.setSystemTime(Date.now() + 15_000);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    },
  });
  await expect(
    queryClient.fetchQuery({ queryKey: ['me'], queryFn: () => api.get('/me') }),
  ).rejects.toMatchObject({ code: 'timeout' });
  expect(requests).toHaveLength(1);
});

test('requests carry the version, and one that is too old leads to the store', async () => {
  const storeUrl = 'https://store.example/potli';
  const requests = serve({
    'POST /payments': refuse(426, 'updateNeeded', { storeUrl }),
  });
  const error = await api.post('/payments').catch(thrown => thrown);
  expect(requests[0].headers['Potli-App']).toBe(`${Platform.OS}/${version}`);
  // An earlier copy of this payment may have gone through.
  expect(error.isRefusal).toBe(false);

  await renderInApp(<UpdateNeeded {...useUpdate.getState()} />);
  Linking.openURL.mockResolvedValue(true);
  await press('Update now');
  expect(Linking.openURL).toHaveBeenCalledWith(storeUrl);
});

test('every route requires a screen that exists', () => {
  const broken = [...tabRoutes, ...stackRoutes].filter(
    route => !route.getComponent(),
  );
  expect(broken.map(route => route.name)).toEqual([]);
});
