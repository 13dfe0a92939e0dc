// Time enough to sign in. Any later, and whoever signs in did not ask for it.
const KEPT_MS = 15 * 60_000;

/** Hands what is `put` to its listeners, once. While nobody listens, it keeps the latest. */
export function createMailbox() {
  const listeners = new Set();
  let waiting = null;

  function deliver() {
    if (waiting && listeners.size > 0) {
      const { item, putAt } = waiting;
      waiting = null;
      if (Date.now() - putAt < KEPT_MS) {
        listeners.forEach(listener => listener(item));
      }
    }
  }

  return {
    put(item) {
      waiting = { item, putAt: Date.now() };
      deliver();
    },
    listen(listener) {
      listeners.add(listener);
      // Not at once, so that listeners that mount together all hear it.
      Promise.resolve().then(deliver);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
