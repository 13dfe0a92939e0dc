import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { config } from '../config';
import { recheckNetwork } from '../device/network';
import { useUpdate } from '../stores/update';
import { blobAsJson } from '../utils/blobs';

const TIMEOUT_MS = 15_000;
const CLOCK_SLACK_MS = 100;

export const http = axios.create({
  timeout: TIMEOUT_MS,
  headers: { 'Potli-App': `${Platform.OS}/${version}` },
  transitional: { clarifyTimeoutError: true },
});

/** The server's `{code, message, ...details}` with its `status`, which is 0 when no reply came. */
export class RequestError extends Error {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { name: 'RequestError', status });
  }

  /** The server turned the request down. After any other error, a write may have taken effect. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && !this.isPutOff;
  }

  /** The request was not looked at, which says nothing of an earlier copy of it. */
  get isPutOff() {
    return [408, 426, 429].includes(this.status);
  }
}

// A request for a file gets its refusal as a file too.
const refusalIn = ({ data }) =>
  data instanceof Blob ? blobAsJson(data).catch(() => null) : data;

async function asRequestError({ response, code }, waitedMs) {
  if (response?.status) {
    const refusal = await refusalIn(response);
    // A proxy's error page has no code.
    return new RequestError(
      response.status,
      refusal?.code ? refusal : { code: 'noAnswer' },
    );
  }
  // Android reports its time-out as it does a lost connection, so only the wait tells them apart.
  const isTimeout =
    code === 'ETIMEDOUT' || waitedMs > TIMEOUT_MS - CLOCK_SLACK_MS;
  return new RequestError(0, { code: isTimeout ? 'timeout' : 'noAnswer' });
}

/** One request, with no refresh. Gives the reply's body or throws a RequestError. */
export async function send(request, accessToken) {
  if (request.method !== 'get' && !onlineManager.isOnline()) {
    throw new RequestError(0, { code: 'offline' });
  }
  const sentAt = Date.now();
  try {
    const { data } = await http.request({
      ...request,
      baseURL: config.apiUrl,
      headers: {
        ...request.headers,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
    return data;
  } catch (error) {
    if (axios.isCancel(error)) {
      throw error;
    }
    if (!error.response && onlineManager.isOnline()) {
      recheckNetwork();
    }
    const failure = await asRequestError(error, Date.now() - sentAt);
    if (failure.code === 'updateNeeded') {
      useUpdate.setState({ isNeeded: true, storeUrl: failure.storeUrl });
    }
    throw failure;
  }
}
