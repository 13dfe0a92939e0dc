import { fetchMe } from './account';
import { api, serverUrl } from './client';
import { currentSignIn } from './session';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

// At random within the limit, so that a restarted server does not get all its phones back at once.
const retryDelayMs = failures =>
  Math.random() * Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);

/** Each try gets a token that the server has just accepted. A later one asks anew, since the sign-in may have ended. */
function liveAccessTokens() {
  let tries = 0;
  return async () => {
    await (tries++ === 0 ? fetchMe() : api.get('/me'));
    return currentSignIn().accessToken;
  };
}

function buildConnection() {
  const {
    HttpTransportType,
    HubConnectionBuilder,
    LogLevel,
  } = require('@microsoft/signalr');
  return new HubConnectionBuilder()
    .withUrl(serverUrl('/hubs/orderStatus'), {
      accessTokenFactory: liveAccessTokens(),
      // Negotiating costs a round trip, and sets a URL's pathname, which React Native's own cannot.
      transport: HttpTransportType.WebSockets,
      skipNegotiation: true,
    })
    .configureLogging(LogLevel.None)
    .build();
}

/**
 * Stays connected until the function that it gives is called. The client's own reconnecting is
 * not used, since it does not cover a first try that fails.
 */
export function stayOnHub({
  onOrderStatus,
  onOrderChanged,
  onNotice,
  onConnected,
  onDisconnected,
}) {
  const connection = buildConnection();
  let isWanted = true;
  let failures = 0;
  let retry;

  function tryAgain() {
    if (isWanted) {
      onDisconnected();
      clearTimeout(retry);
      retry = setTimeout(connect, retryDelayMs(failures++));
    }
  }

  function connect() {
    connection.start().then(() => {
      failures = 0;
      onConnected();
    }, tryAgain);
  }

  connection.on('orderStatus', onOrderStatus);
  connection.on('orderChanged', onOrderChanged);
  connection.on('notice', onNotice);
  connection.onclose(tryAgain);
  connect();

  return function leave() {
    isWanted = false;
    clearTimeout(retry);
    onDisconnected();
    connection.stop();
  };
}
