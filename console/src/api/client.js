import { useSession } from './session.js';

const TIME_OUT_MS = 15_000;
const UNREACHABLE =
  'The server did not answer. Check the connection and try again.';

export { v4 as newRequestId } from 'uuid';

export function withQuery(path, params = {}) {
  const given = Object.entries(params).filter(
    ([, value]) => (value ?? '') !== '',
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

async function send(path, { headers, ...options }) {
  const { token } = useSession.getState();
  const response = await fetch(`/staff${path}`, {
    ...options,
    headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
  }).catch(() => {
    throw new Error(UNREACHABLE);
  });
  if (response.ok) {
    return response;
  }
  if (response.status === 401 && token === useSession.getState().token) {
    useSession.setState({ token: null });
  }
  const refusal = await response.json().catch(() => ({}));
  throw Object.assign(new Error(UNREACHABLE), refusal, {
    status: response.status,
  });
}

const asJson = (method, body) => ({
  method,
  headers: body && { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

async function sendJson(method, path, body) {
  const response = await send(path, {
    ...asJson(method, body),
    signal: AbortSignal.timeout(TIME_OUT_MS),
  });
  return response.json();
}

export const api = {
  get: (path, params) => sendJson('GET', withQuery(path, params)),
  post: (path, body) => sendJson('POST', path, body),

  async upload(path, file, params) {
    const response = await send(withQuery(path, params), {
      method: 'POST',
      headers: { 'content-type': 'application/octet-stream' },
      body: file,
    });
    return response.json();
  },

  /** With a `body`, the file is asked for by POST. */
  async download(path, fileName, body) {
    const response = await send(path, asJson(body ? 'POST' : 'GET', body));
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
  },
};
