import { openConnection } from './connection.js';
import { sql } from './sql.js';

const TICKS = 5;

// An empty statement takes no snapshot, and is answered even in a failed transaction.
const STILL_HERE = sql`;`;

/**
 * For a connection whose work may rightly take minutes, so that no time limit can tell a slow query
 * from a silent connection. Gives it with `rest()` added, for when it goes back to its pool.
 *
 * After `quietMs` without an answer it asks `isAtWork()`, and gives the connection up if not. With
 * `keepsAlive`, it also tells PostgreSQL between queries that this process is not frozen.
 */
export function watched(connection, { quietMs, isAtWork, keepsAlive }) {
  const sendUnwatched = connection.send;
  let asked = 0;
  let answered = 0;
  let quietTicks = 0;
  let timer = null;

  async function send(statements) {
    asked += 1;
    timer ??= setInterval(tick, quietMs / TICKS).unref();
    try {
      return await sendUnwatched(statements);
    } finally {
      answered += 1;
      quietTicks = 0;
    }
  }

  async function giveUpIfLost() {
    const answeredBefore = answered;
    // Without an answer nothing is known, so the question is put again later.
    const isLost = !(await isAtWork().catch(() => true));
    if (isLost && answered === answeredBefore) {
      connection.giveUp();
    }
  }

  function tick() {
    if (answered < asked) {
      quietTicks += 1;
      if (quietTicks % TICKS === 0) {
        giveUpIfLost();
      }
    } else if (keepsAlive) {
      send([STILL_HERE]).catch(() => {});
    }
  }

  function rest() {
    clearInterval(timer);
    timer = null;
  }

  return Object.assign(connection, { send, rest });
}

/** Asks, on a new connection, whether the backend `pid` is busy and not just waiting for its client. */
export async function isBackendAtWork(server, pid) {
  const probe = await openConnection(server);
  const question = sql`
    select from pg_stat_activity where pid = ${pid}
      and (wait_event_type is distinct from 'Client' or state_change > now() - interval '1 second')`;
  const [{ rowCount }] = await probe.send([question]).finally(probe.close);
  return rowCount > 0;
}
