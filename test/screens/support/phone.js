import { dehydrate, hydrate, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { POLL_MS } from '../../../app/src/api/payments';
import { persistOptions, queryClient } from '../../../app/src/api/queryClient';
import { startSession } from '../../../app/src/api/session';
import { Stack } from '../../../app/src/navigation/Stack';
import { stackRoutes, tabRoutes } from '../../../app/src/navigation/routes';
import { Host as AttemptWatcher } from '../../../app/src/screens/Payment';
import {
  dropAttemptWork,
  useAttemptWork,
} from '../../../app/src/stores/attempt';
import { useAlerts } from '../../../app/src/utils/alerts';
import { navigationRef } from '../../../app/src/utils/navigation';
import { connect } from './network';
import { currentRoute, renderInApp } from './render';

const QUIET_TURNS = 3;
// Only intervals are faked, so that the app polls when the test says and at no other time.
const REAL_TIMERS =
  `Date hrtime nextTick performance queueMicrotask setImmediate clearImmediate
  setTimeout clearTimeout requestAnimationFrame cancelAnimationFrame`.split(
    /\s+/,
  );

const Blank = () => null;
const ROUTES = [
  { name: 'Tabs', component: Blank },
  ...stackRoutes,
  ...tabRoutes,
];
// Loaded now, so that Babel's first pass over them is not part of a test's time.
ROUTES.forEach(route => route.getComponent?.());

const launch = () =>
  renderInApp(
    <Stack routes={ROUTES}>
      <AttemptWatcher />
    </Stack>,
  );

/** Leaves only what the app has on disk. */
async function kill(network) {
  network.hangUp();
  await screen.unmountAsync();
  const kept = dehydrate(queryClient, persistOptions.dehydrateOptions);
  queryClient.clear();
  hydrate(queryClient, JSON.parse(JSON.stringify(kept)));
  dropAttemptWork();
  useAlerts.setState(useAlerts.getInitialState());
}

/** The app's own screens, signed in to a real server. Each action waits until the app is at rest. */
export async function openPhone(potli, shopper) {
  jest.useFakeTimers({ doNotFake: REAL_TIMERS });
  const network = connect(potli.urls.api);
  const shownIds = new Set();
  const dialog = () => useAlerts.getState().dialog;
  const isBusy = () =>
    !network.isHanging &&
    (network.waiting.size > 0 ||
      (useAttemptWork.getState().making && !dialog()));

  async function perform(action) {
    await act(async () => {
      action?.();
    });
    for (let quiet = 0; quiet < QUIET_TURNS; quiet = isBusy() ? 0 : quiet + 1) {
      await act(() => new Promise(resolve => setTimeout(resolve, 2)));
      const { id, orderId } = currentRoute().params ?? {};
      shownIds.add(currentRoute().name === 'OrderPlaced' ? orderId : id);
    }
  }

  const find = (name, role = 'button') =>
    screen.queryAllByRole(role, { name, disabled: false }).at(-1);

  async function tap(name, { role, times = 1 } = {}) {
    const control = find(name, role) ?? screen.getByText(name);
    network.tap = { label: control.props.accessibilityLabel };
    await perform(() =>
      Array.from({ length: times }, () => fireEvent.press(control)),
    );
    network.tap = null;
  }

  await startSession(shopper);
  await launch();
  return {
    network,
    /** The ids of the payments and orders whose own screen has been on show. */
    shownIds,
    dialog,
    find,
    tap,
    perform,
    open: (name, params) =>
      perform(() =>
        navigationRef.reset({ routes: [{ name: 'Tabs' }, { name, params }] }),
      ),
    fill: (label, text) =>
      perform(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    back: () => perform(() => navigationRef.goBack()),
    poll: () => perform(() => jest.advanceTimersByTime(POLL_MS)),
    setOnline: isOnline =>
      perform(() => {
        network.isDown = !isOnline;
        onlineManager.setOnline(isOnline);
      }),
    async restart() {
      await kill(network);
      await launch();
      await perform();
    },
  };
}

export const expectToSee = text =>
  expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
