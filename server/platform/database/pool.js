import { NO_FREE_CONNECTION } from './outage.js';

const WAIT_MS = 10_000;
const KEPT_IDLE_MS = 300_000;

const noFreeConnection = () =>
  Object.assign(new Error('No connection to the database came free'), {
    code: NO_FREE_CONNECTION,
  });

/** Lends up to `size` of the connections that `open()` makes, each to one borrower at a time. */
export function createPool(size, open) {
  const waiting = new Set();
  const idle = [];
  let lent = 0;
  let fewestIdle = 0;
  let onAllReturned = null;

  // The last one returned is lent first, so those at the bottom have not been needed.
  const trimming = setInterval(() => {
    idle.splice(0, fewestIdle).forEach(connection => connection.close());
    fewestIdle = idle.length;
  }, KEPT_IDLE_MS).unref();

  const waitForTurn = () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiting.delete(takeTurn);
        reject(noFreeConnection());
      }, WAIT_MS);
      function takeTurn() {
        clearTimeout(timer);
        waiting.delete(takeTurn);
        resolve();
      }
      waiting.add(takeTurn);
    });

  function passTurnOn() {
    if (waiting.size > 0) {
      const [takeTurn] = waiting;
      takeTurn();
    } else if (--lent === 0) {
      onAllReturned?.();
    }
  }

  function takeIdle() {
    const connection = idle.pop();
    fewestIdle = Math.min(fewestIdle, idle.length);
    return !connection || connection.isOpen ? connection : takeIdle();
  }

  return {
    async borrow() {
      if (onAllReturned) {
        throw new Error('The database has been closed');
      }
      if (lent < size) {
        lent += 1;
      } else {
        await waitForTurn();
      }
      try {
        return takeIdle() ?? (await open());
      } catch (error) {
        passTurnOn();
        throw error;
      }
    },
    giveBack(connection) {
      idle.push(connection);
      passTurnOn();
    },
    dropIdle: () => idle.splice(0).forEach(connection => connection.sever()),
    async end() {
      clearInterval(trimming);
      const allReturned = new Promise(resolve => (onAllReturned = resolve));
      if (lent > 0) {
        await allReturned;
      }
      await Promise.all(idle.splice(0).map(connection => connection.close()));
    },
  };
}

/** Adds `send(statements, lane)`, which borrows a connection for one round trip. */
export const withSend = lender => ({
  ...lender,
  async send(statements, lane) {
    const { send, release } = await lender.connect(lane);
    try {
      return await send(statements);
    } finally {
      release();
    }
  },
});
