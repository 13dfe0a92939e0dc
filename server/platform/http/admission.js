import { ApiError } from '../errors.js';

export const busy = () =>
  new ApiError(503, 'unavailable', 'Potli is busy. Try again in a moment.', {
    retryAfterS: 1,
  });

/**
 * Gives `admit(caller, onTurn)`, which calls `onTurn(refusal, leave)`. Callers who wait are served
 * in turns, one request each, so that one who asks for much slows only themself.
 */
export function createAdmission(
  { atOnce, queued, waitMs },
  runSoon = setImmediate,
) {
  const waitingBy = new Map();
  // One error serves for all, since making its stack costs more than the rest of a refusal.
  const refusal = busy();
  let serving = 0;
  let waiting = 0;

  function stopWaiting(caller, waiter) {
    const theirs = waitingBy.get(caller);
    theirs.delete(waiter);
    clearTimeout(waiter.timer);
    waiting -= 1;
    if (theirs.size === 0) {
      waitingBy.delete(caller);
    }
  }

  function passTurnOn() {
    if (waiting === 0) {
      serving -= 1;
      return;
    }
    const [[caller, theirs]] = waitingBy;
    const [waiter] = theirs;
    waitingBy.delete(caller);
    waitingBy.set(caller, theirs);
    stopWaiting(caller, waiter);
    // Not at once, or a queue of requests that need no I/O would keep the sockets from being read.
    runSoon(() => waiter.onTurn(null, passTurnOn));
  }

  return (caller, onTurn) => {
    if (serving < atOnce) {
      serving += 1;
      onTurn(null, passTurnOn);
      return;
    }
    const refuse = () => runSoon(() => onTurn(refusal));
    const theirs = waitingBy.get(caller) ?? new Set();
    if (waiting >= queued || theirs.size >= queued / 2) {
      refuse();
      return;
    }
    const waiter = { onTurn };
    waiter.timer = setTimeout(() => {
      stopWaiting(caller, waiter);
      refuse();
    }, waitMs);
    waitingBy.set(caller, theirs.add(waiter));
    waiting += 1;
  };
}
