import { signCallback } from '../adapter.js';

const GIVE_UP_MS = 10_000;

/** A callback that fails is not sent again: the server has to ask. */
export function createCallbacks({ behaviour, secret }) {
  const send = body =>
    fetch(behaviour.random.pick(behaviour.now.callbackUrls), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-bank-signature': signCallback(secret, body),
      },
      body,
      signal: AbortSignal.timeout(GIVE_UP_MS),
    })
      .then(response => response.text())
      .catch(() => {});

  return async report => {
    if (behaviour.happens('lostCallbacks')) {
      return;
    }
    const body = JSON.stringify(report);
    const copies = behaviour.happens('repeatedCallbacks')
      ? [body, body]
      : [body];
    await Promise.allSettled(
      copies.map(copy =>
        behaviour.happens('lateCallbacks')
          ? setTimeout(
              () => send(copy),
              behaviour.now.slowMs * (0.5 + behaviour.random.fraction()),
            )
          : send(copy),
      ),
    );
  };
}
