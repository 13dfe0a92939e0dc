const STARTS_PER_TURN_MS = 0.5;
const PACED_FOR_MS = 5000;

/**
 * A payment waits out a turn of the event loop for each of its queries. So while payments are being
 * made, the requests that queued in other lanes are started only a few in each turn.
 */
export function createPacing() {
  let pacedUntil = 0;
  let turnEndsAt = null;

  function hasTimeInThisTurn() {
    const now = performance.now();
    if (now > pacedUntil) {
      return true;
    }
    if (turnEndsAt === null) {
      turnEndsAt = now + STARTS_PER_TURN_MS;
      setImmediate(() => (turnEndsAt = null));
    }
    return now < turnEndsAt;
  }

  const startSoon = start =>
    setImmediate(() => (hasTimeInThisTurn() ? start() : startSoon(start)));

  return {
    startSoon,
    notePayment() {
      pacedUntil = performance.now() + PACED_FOR_MS;
    },
  };
}
