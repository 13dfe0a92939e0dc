import {
  setImmediate as nextTurn,
  setTimeout as wait,
} from 'node:timers/promises';

const PACED_FOR_MS = 5000;
const WORK_PER_TURN_MS = 0.5;
// About as long as a payment needs this process. Meanwhile the queues get a quarter of the time.
const GIVE_WAY_FOR_MS = 20;
const REST_TO_WORK = 3;

/**
 * A payment waits out a turn of the event loop for each of its queries. So while payments are being
 * made, the requests that queued in other lanes are started, or refused, only a few in each turn.
 */
export function createPacing() {
  const steps = [];
  let lastPaymentAt = -Infinity;
  let isWorking = false;

  function workOneTurn() {
    const beganAt = performance.now();
    do {
      steps.shift()();
    } while (
      steps.length > 0 &&
      performance.now() < beganAt + WORK_PER_TURN_MS
    );
    return performance.now() - beganAt;
  }

  async function workInTurns() {
    isWorking = true;
    while (steps.length > 0) {
      await nextTurn();
      const restMs = Math.min(
        REST_TO_WORK * workOneTurn(),
        lastPaymentAt + GIVE_WAY_FOR_MS - performance.now(),
      );
      if (restMs >= 1) {
        await wait(restMs);
      }
    }
    isWorking = false;
  }

  return {
    notePayment() {
      lastPaymentAt = performance.now();
    },
    runSoon(step) {
      if (isWorking) {
        steps.push(step);
      } else if (performance.now() < lastPaymentAt + PACED_FOR_MS) {
        steps.push(step);
        workInTurns();
      } else {
        setImmediate(step);
      }
    },
  };
}
