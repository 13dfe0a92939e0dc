import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { api, pictureUrl } from '../../app/src/api/client';
import { queryClient } from '../../app/src/api/queryClient';
import {
  currentSignIn,
  endSession,
  restoreSession,
  signOut,
  startSession,
} from '../../app/src/api/session';
import { sendSignOuts } from '../../app/src/api/signOuts';
import { config } from '../../app/src/config';
import { loadTokens } from '../../app/src/device/keychain';
import { storage } from '../../app/src/device/storage';
import { onSignOut } from '../../app/src/stores/signOut';
import { useAlerts } from '../../app/src/utils/alerts';
import { refuse, serve } from './support/server';
import { retrying } from '../../app/src/api/retrying';

const OLD = { accessToken: 'old', refreshToken: 'spent' };
const FRESH = { accessToken: 'fresh', refreshToken: 'next' };
const REFRESH = 'POST /auth/refresh';

const needsFreshToken = ({ headers }) =>
  headers.Authorization === 'Bearer fresh'
    ? { ok: true }
    : refuse(401, 'signedOut');

const failWith = code => () => Promise.reject(new AxiosError(code, code));

function gate() {
  let open;
  const opened = new Promise(resolve => {
    open = resolve;
  });
  return { open, opened };
}

const serveRefresh = (answer, more) => {
  const requests = serve({
    'GET /thing': needsFreshToken,
    [REFRESH]: answer,
    ...more,
  });
  return () =>
    requests.filter(({ route }) => route === REFRESH).map(({ body }) => body);
};

beforeEach(() => startSession(OLD));

test('requests that meet a 401, together or late, share one refresh', async () => {
  const slow = gate();
  const refreshes = serveRefresh(FRESH, {
    'GET /slow': request => slow.opened.then(() => needsFreshToken(request)),
  });
  const late = api.get('/slow');
  const replies = await Promise.all([api.get('/thing'), api.get('/thing')]);
  slow.open();

  expect([...replies, await late]).toEqual(Array(3).fill({ ok: true }));
  expect(refreshes()).toHaveLength(1);
  expect(await loadTokens()).toEqual(FRESH);
});

test.each([
  ['no reply', failWith('ERR_NETWORK')],
  ['a time-out', failWith('ETIMEDOUT')],
  ['a 503', refuse(503, 'unavailable')],
  ['a 429', refuse(429, 'tooManyRequests')],
])(
  'a refresh that meets %s signs nobody out, and is sent again under the same id',
  async (_, failure) => {
    const failed = serveRefresh(failure);
    // The request itself was never judged, so a payment must not take this as a refusal.
    expect((await api.get('/thing').catch(error => error)).isRefusal).toBe(
      false,
    );

    await restoreSession();
    const retried = serveRefresh(FRESH);
    expect(await api.get('/thing')).toEqual({ ok: true });
    expect(failed()).toEqual([
      { refreshToken: 'spent', clientRequestId: expect.any(String) },
    ]);
    expect(retried()).toEqual(failed());
  },
);

test('a refused refresh signs out, and forgets the tokens, the queries and the stores', async () => {
  const forget = jest.fn();
  onSignOut(forget);
  queryClient.setQueryData(['orders'], ['mine']);
  serveRefresh(refuse(401, 'signedOut'));

  await expect(api.get('/thing')).rejects.toMatchObject({ code: 'signedOut' });
  expect(currentSignIn()).toBeNull();
  expect(await loadTokens()).toBeNull();
  expect(queryClient.getQueryData(['orders'])).toBeUndefined();
  expect(forget).toHaveBeenCalledTimes(1);
  expect(useAlerts.getState().toast.message).toBe('Please sign in again.');
});

test('a sign-out that the server missed is kept until it has gone through', async () => {
  const REVOKE = 'POST /auth/revoke';
  serve({ [REVOKE]: refuse(503, 'unavailable') });
  await signOut();
  expect(await loadTokens()).toBeNull();

  await startSession(FRESH);
  const requests = serve({ [REVOKE]: {} });
  await sendSignOuts();
  await sendSignOuts();
  expect(requests.map(({ body }) => body)).toEqual([{ refreshToken: 'spent' }]);
});

test('an update from 0.1.0 stays signed in, and a reinstall does not', async () => {
  await storage.clear();
  await storage.setItem('language', '{"state":{"language":"en"},"version":0}');
  await restoreSession();
  expect(currentSignIn().accessToken).toBe('old');

  await storage.clear();
  await restoreSession();
  expect([currentSignIn(), await loadTokens()]).toEqual([null, null]);
});

test('replies that outlive their sign-in reach neither the next user nor the keychain', async () => {
  const [asked, answered] = [gate(), gate()];
  const lateRefresh = () => {
    asked.open();
    return answered.opened.then(() => FRESH);
  };
  serveRefresh(lateRefresh, {
    'GET /private': () => answered.opened.then(() => ({ secret: 1 })),
  });
  const outcomes = Promise.allSettled([api.get('/thing'), api.get('/private')]);
  await asked.opened;

  const nextUser = { accessToken: 'theirs', refreshToken: 'theirs too' };
  await endSession();
  await startSession(nextUser);
  answered.open();

  expect((await outcomes).map(({ reason }) => reason?.code)).toEqual([
    'signedOut',
    'signedOut',
  ]);
  expect(await loadTokens()).toEqual(nextUser);
  expect(currentSignIn().accessToken).toBe('theirs');
});

test.each([
  ['timeout', failWith('ETIMEDOUT'), 1],
  ['notFound', refuse(404, 'notFound'), 1],
  ['noAnswer', failWith('ERR_NETWORK'), 2],
  ['noAnswer', refuse(502, undefined), 2],
  ['serverError', refuse(500, 'serverError'), 2],
])(
  'a query that fails with %s is tried as often as is useful',
  async (code, answer, tries) => {
    const requests = serve({ 'GET /thing': answer });
    await expect(
      queryClient.fetchQuery({
        queryKey: ['thing'],
        queryFn: () => api.get('/thing'),
      }),
    ).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(tries);
  },
);

test('offline, a write fails at once and is not sent later', async () => {
  const requests = serve({ 'POST /payments': {} });
  onlineManager.setOnline(false);
  const payment = new MutationObserver(queryClient, {
    mutationFn: () => api.post('/payments'),
  });

  await expect(payment.mutate()).rejects.toMatchObject({ code: 'offline' });
  onlineManager.setOnline(true);
  await queryClient.resumePausedMutations();
  expect(requests).toEqual([]);
  expect(useAlerts.getState().toast.message).toMatch(/offline/);
});

test('only the server’s own pictures get its address and a width', () => {
  config.apiUrl = 'https://api.potli.example';
  expect(pictureUrl('/pictures/7', 320)).toBe(
    'https://api.potli.example/pictures/7?w=320',
  );
  expect(pictureUrl('/pictures/7?v=2', 320)).toBe(
    'https://api.potli.example/pictures/7?v=2&w=320',
  );
  expect(pictureUrl('https://cdn.example/7.jpg', 320)).toBe(
    'https://cdn.example/7.jpg',
  );
});

test('a query waits as long as a busy server asks before it tries again', () => {
  const delayMs = retrying(1).retryDelay(0, { status: 503, retryAfterS: 4 });
  expect(delayMs).toBeGreaterThanOrEqual(4000);
  expect(delayMs).toBeLessThanOrEqual(6000);
});
