import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- it has no other export
import { URL as PhoneUrl } from 'react-native/Libraries/Blob/URL';
import { useMe } from '../../app/src/api/account';
import { useOrders } from '../../app/src/api/orders';
import { listenToPush } from '../../app/src/api/push';
import { endSession, startSession } from '../../app/src/api/session';
import { config } from '../../app/src/config';
import { Stack } from '../../app/src/navigation/Stack';
import { LiveUpdates } from '../../app/src/screens/Notices/LiveUpdates';
import { renderInApp } from './support/render';
import { serve } from './support/server';

const notifee = NativeModules.NotifeeApiModule;

const hub = { isUp: true, socket: null };

/** A phone's WebSocket, with the hub's side of the handshake. */
class PhoneSocket {
  static OPEN = 1;
  readyState = PhoneSocket.OPEN;

  constructor(url, _protocols, { headers }) {
    hub.socket = Object.assign(this, { url, headers });
    setTimeout(() => (hub.isUp ? this.onopen() : this.onclose({})));
  }

  receive = message =>
    this.onmessage({ data: `${JSON.stringify(message)}\u001e` });
  send = text =>
    setTimeout(() =>
      this.receive(text.includes('protocol') ? {} : { type: 6 }),
    );
  call = (target, argument) =>
    this.receive({ type: 1, target, arguments: [argument] });
  close() {}
}

// Microsoft's client tells React Native from Node by this.
Object.defineProperty(process, 'release', { value: undefined });
Object.assign(global, { URL: PhoneUrl, WebSocket: PhoneSocket });

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

function ShowsOrders() {
  useMe();
  useOrders();
  return null;
}

async function openApp({ isHubUp = true } = {}) {
  jest.useFakeTimers();
  hub.isUp = isHubUp;
  const push = { register: async () => 'device-1', onMessage: jest.fn() };
  Object.assign(config, { apiUrl: 'https://potli.example', push });
  const requests = serve({ 'GET /orders': { items: [] }, 'PUT /device': {} });
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  listenToPush();
  const routes = ['Orders', 'Payment', 'Ticket'].map(name => ({
    name,
    component: ShowsOrders,
  }));
  await renderInApp(
    <Stack routes={routes}>
      <LiveUpdates />
    </Stack>,
  );
  await pass(100);
  return {
    requests,
    pushed: push.onMessage.mock.calls[0][0],
    async orderFetchesIn(ms, after) {
      requests.length = 0;
      after?.();
      await pass(ms);
      return requests.filter(({ route }) => route === 'GET /orders').length;
    },
  };
}

test('connects with React Native’s own URL, and then fetches orders only when told of a change', async () => {
  const { orderFetchesIn } = await openApp();
  expect(hub.socket.url).toBe('wss://potli.example/hubs/orderStatus');
  expect(hub.socket.headers.Authorization).toBe('Bearer access');
  expect(await orderFetchesIn(90_000)).toBe(0);
  const ship = () =>
    hub.socket.call('orderStatus', { orderId: '7', status: 'shipped' });
  expect(await orderFetchesIn(100, ship)).toBe(1);
});

test('shares the screens’ request for the user, and checks the token anew only to reconnect', async () => {
  const { requests } = await openApp();
  const asked = () => requests.filter(({ route }) => route === 'GET /me');
  expect(asked()).toHaveLength(1);
  const first = hub.socket;
  await act(async () => first.onclose({}));
  await pass(1100);
  expect(hub.socket).not.toBe(first);
  expect(asked()).toHaveLength(2);
});

test('polls every 30 s while the hub is down, and stops once it is back', async () => {
  const { orderFetchesIn } = await openApp({ isHubUp: false });
  expect(await orderFetchesIn(29_000)).toBe(0);
  expect(await orderFetchesIn(62_000)).toBe(3);
  hub.isUp = true;
  expect(await orderFetchesIn(31_000)).toBeGreaterThan(0);
  expect(await orderFetchesIn(90_000)).toBe(0);
});

test('fetches orders again on returning to the app', async () => {
  const { orderFetchesIn } = await openApp();
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  expect(await orderFetchesIn(100)).toBe(1);
});

test('registers the device, and shows as plain text, once, a notice that comes both ways', async () => {
  const { requests, pushed } = await openApp();
  expect(requests.find(({ route }) => route === 'PUT /device').body).toEqual({
    token: 'device-1',
    platform: Platform.OS,
  });
  const notice = {
    id: 'n1',
    title: 'Reply',
    text: '<b>Hi',
    about: { ticketId: 't1' },
  };
  pushed(notice);
  hub.socket.call('notice', notice);
  await pass(100);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  const [[shown]] = notifee.displayNotification.mock.calls;
  expect(shown).toMatchObject({
    body: Platform.select({ android: '&lt;b>Hi', ios: '<b>Hi' }),
    data: { ticketId: 't1' },
  });
});

test('signing out clears the notifications', async () => {
  notifee.cancelAllNotifications.mockClear();
  await endSession();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
