import { fork } from 'node:child_process';
import { once } from 'node:events';
import { loadTokens, saveTokens } from '../../../app/src/device/keychain';

export async function sendJson(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    body,
    headers: { ...headers, 'content-type': 'application/json' },
  });
  return { status: response.status, data: JSON.parse(await response.text()) };
}

function clientOver(send) {
  const call = method => async (path, body) => {
    const { status, data } = await send(method, path, JSON.stringify(body));
    if (status >= 400) {
      throw new Error(`${method} ${path}: ${JSON.stringify(data)}`);
    }
    return data;
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT') };
}

const clientFor = base =>
  clientOver((method, path, body) => sendJson(method, base + path, body));

/** It shares its session with the app, so it refreshes through the app's keychain. */
const shopperClient = (base, { accessToken }) =>
  clientOver(async (method, path, body) => {
    const send = () =>
      sendJson(method, base + path, body, {
        authorization: `Bearer ${accessToken}`,
      });
    const response = await send();
    if (response.status !== 401) {
      return response;
    }
    const fresh = await clientFor(base).post(
      '/auth/refresh',
      await loadTokens(),
    );
    await saveTokens(fresh);
    ({ accessToken } = fresh);
    return send();
  });

/** The real server on its stand-ins, for one test file. It is ready once the tests start. `shop` may give `settings`, and name its only `adapters`. */
export function realServer(shop = {}) {
  const potli = {};
  let child;
  beforeAll(async () => {
    child = fork(
      require.resolve('./potliProcess.mjs'),
      [JSON.stringify(shop)],
      { execArgv: [] },
    );
    const [{ urls, productId }] = await once(child, 'message');
    const controls = clientFor(urls.controls);
    Object.assign(potli, {
      urls,
      productId,
      controls,
      bank: clientFor(urls.bank),
      advance: advanceS => controls.post('/clock', { advanceS }),
      async shopper(wishes = {}) {
        const shopper = await controls.post('/shoppers', wishes);
        return { ...shopper, ...shopperClient(urls.api, shopper) };
      },
    });
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return potli;
}
