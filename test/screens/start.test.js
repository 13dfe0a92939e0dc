import { AppRegistry } from 'react-native';
import { registerApp } from '../../app/App';
import { startSession } from '../../app/src/api/session';
import { serve } from './support/server';

test('Home is fetched ahead when a window opens, and not when a push starts the process', async () => {
  jest.useFakeTimers();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 200 });
  const requests = serve({
    'GET /home': { now: new Date().toISOString(), rows: [] },
  });
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });

  registerApp({ apiUrl: 'https://potli.example' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(requests).toEqual([]);

  const [, openWindow] = register.mock.lastCall;
  openWindow();
  await jest.advanceTimersByTimeAsync(1000);
  expect(requests.map(({ route }) => route)).toEqual(['GET /home']);
});
