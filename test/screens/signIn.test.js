import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { loadTokens } from '../../app/src/device/keychain';
import { Stack } from '../../app/src/navigation/Stack';
import { signInRoutes } from '../../app/src/screens/SignIn';
import { renderInApp } from './support/render';
import { refuse, serve, USER } from './support/server';

const REQUEST = 'POST /auth/otp/request';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

async function enterNumber(typed) {
  await renderInApp(<Stack routes={signInRoutes} />);
  fireEvent.changeText(screen.getByLabelText('Mobile number'), typed);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('a bad number is explained in the language on show, and not sent', async () => {
  const requests = serve();
  await enterNumber('12345');
  expect(await screen.findByRole('alert')).toHaveTextContent(/10-digit/);

  await userEvent.press(screen.getByRole('button', { name: 'हिन्दी' }));
  expect(screen.getByRole('alert')).toHaveTextContent(/10 अंकों/);
  expect(requests).toEqual([]);
});

test('too many requests say how long to wait', async () => {
  serve({ [REQUEST]: refuse(429, 'tooManyRequests', { retryAfterS: 61 }) });
  await enterNumber('9876543210');
  expect(
    await screen.findByText('Too many tries. Try again in 2 min.'),
  ).toBeOnTheScreen();
});

test('the sixth digit signs in, once, and the tokens go to the keychain', async () => {
  let answer;
  const requests = serve({
    [REQUEST]: {},
    'POST /auth/otp/verify': () => new Promise(resolve => (answer = resolve)),
  });
  await enterNumber('९८७६५ ४३२१०');
  await userEvent.type(await screen.findByLabelText('6-digit code'), '482916', {
    submitEditing: true,
  });
  await act(async () => answer({ ...TOKENS, user: USER }));

  expect(requests.map(({ body }) => body)).toEqual([
    { phone: '9876543210', language: 'en' },
    { phone: '9876543210', code: '482916', deviceName: 'Pixel 9' },
  ]);
  expect(await loadTokens()).toEqual(TOKENS);
});

test.each(['48', '111111'])(
  'a code that is pasted after %s takes its place',
  async typed => {
    const requests = serve({
      [REQUEST]: {},
      'POST /auth/otp/verify': refuse(400, 'wrongCode', { field: 'code' }),
    });
    await enterNumber('9876543210');
    const boxes = await screen.findByLabelText('6-digit code');
    for (const text of [typed, `${typed}482916`]) {
      await act(async () => fireEvent.changeText(boxes, text));
    }
    expect(boxes).toHaveDisplayValue('482916');
    expect(requests.at(-1).body.code).toBe('482916');
  },
);

test('a new code can be asked for after 30 seconds', async () => {
  jest.useFakeTimers();
  const requests = serve({ [REQUEST]: {} });
  await enterNumber('9876543210');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '48');
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(screen.getByText('Resend code in 0:24')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(24_000));
  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));
  expect(await screen.findByText('Resend code in 0:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(requests).toHaveLength(2);
});

test('a closed passkey sheet passes quietly, and a missing or removed passkey is explained', async () => {
  serve({
    [REQUEST]: {},
    'POST /auth/passkey/request': { rpId: 'potli.test', challenge: 'abc' },
    'POST /auth/passkey/verify': refuse(400, 'passkeyUnknown'),
  });
  const { Passkey } = NativeModules;
  Passkey.get
    .mockRejectedValueOnce({ code: 'UserCancelled' })
    .mockRejectedValueOnce({ code: 'NoCredentials' })
    .mockResolvedValueOnce({ id: 'removed' });
  const name = 'Use a passkey instead';
  const tryPasskey = async () =>
    userEvent.press(
      await screen.findByRole('button', { name, disabled: false }),
    );

  await enterNumber('9876543210');
  await screen.findByLabelText('6-digit code');
  await tryPasskey();
  expect(screen.queryByText(/couldn’t use a passkey/)).toBeNull();
  await tryPasskey();
  await screen.findByText(/This phone has no Potli passkey/);
  await tryPasskey();
  await screen.findByText(/That passkey no longer works/);
  expect(Passkey.signalUnknownCredential.mock.calls).toEqual([
    ['potli.test', 'removed'],
  ]);
});
