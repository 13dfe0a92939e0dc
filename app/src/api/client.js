import { config } from '../config';
import { send } from './http';
import { currentSignIn, refreshSignIn, requireCurrent } from './session';

async function sendSignedIn(signIn, request) {
  const { accessToken } = signIn;
  try {
    return await send(request, accessToken);
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
  }
  if (signIn.accessToken === accessToken) {
    await refreshSignIn(signIn);
  }
  return send(request, signIn.accessToken);
}

/** Takes axios's `{method, url, data, params, headers}`. */
export async function call(request) {
  const signIn = currentSignIn();
  if (!signIn) {
    return send(request);
  }
  const body = await sendSignedIn(signIn, request);
  requireCurrent(signIn);
  return body;
}

const write =
  method =>
  (url, data = {}) =>
    call({ method, url, data });

/** Each gives the reply's body, or throws a RequestError. */
export const api = {
  get: (url, params, { signal } = {}) =>
    call({ method: 'get', url, params, signal }),
  getBlob: (url, params) =>
    call({ method: 'get', url, params, responseType: 'blob' }),
  post: write('post'),
  put: write('put'),
  patch: write('patch'),
  delete: (url, data) => call({ method: 'delete', url, data }),
};

const isOurs = address => address.startsWith('/');

/** The full form of an address that the server gave relative to itself. */
export const serverUrl = address =>
  isOurs(address) ? config.apiUrl + address : address;

/** The server scales its own pictures to `pixelWidth`. */
export function pictureUrl(address, pixelWidth) {
  const joiner = address.includes('?') ? '&' : '?';
  return serverUrl(
    pixelWidth && isOurs(address)
      ? `${address}${joiner}w=${pixelWidth}`
      : address,
  );
}
