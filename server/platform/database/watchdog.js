const TICKS = 5;

/**
 * Looks after a connection whose work may rightly take minutes, so that no time limit can tell a
 * slow query from a silent connection. Gives `{track(answer), rest()}`, for each query and for when
 * the connection goes back to its pool.
 *
 * After `quietMs` without a byte of an answer it asks `isAtWork()`, and severs the connection if
 * not. With `keepsAlive`, it also tells PostgreSQL between queries that this process is not frozen.
 */
export function watchConnection(client, { quietMs, isAtWork, keepsAlive }) {
  let unanswered = 0;
  let heardBytes;
  let quietTicks;
  let timer = null;

  function track(answer) {
    const settle = () => (unanswered -= 1);
    unanswered += 1;
    answer.then(settle, settle);
    if (!timer) {
      quietTicks = 0;
      timer = setInterval(tick, quietMs / TICKS).unref();
    }
  }

  async function severIfLost() {
    const askedAtBytes = client.bytesRead();
    // Without an answer nothing is known, so the question is put again later.
    const isLost = !(await isAtWork().catch(() => true));
    if (isLost && client.bytesRead() === askedAtBytes) {
      client.sever();
    }
  }

  function tick() {
    const isQuiet = unanswered > 0 && client.bytesRead() === heardBytes;
    heardBytes = client.bytesRead();
    quietTicks = isQuiet ? quietTicks + 1 : 0;
    if (isQuiet && quietTicks % TICKS === 0) {
      severIfLost();
    } else if (unanswered === 0 && keepsAlive) {
      // An empty query takes no snapshot, and is answered even in a failed transaction.
      track(client.query('-- still here'));
    }
  }

  return {
    track,
    rest() {
      clearInterval(timer);
      timer = null;
    },
  };
}

/** Asks, on the new connection `probe`, whether the backend `pid` is busy and not just waiting for its client. */
export async function isBackendAtWork(probe, pid) {
  probe.on('error', () => {});
  try {
    await probe.connect();
    const { rowCount } = await probe.query(
      `select from pg_stat_activity where pid = $1
        and (wait_event_type is distinct from 'Client' or state_change > now() - interval '1 second')`,
      [pid],
    );
    await probe.end();
    return rowCount > 0;
  } finally {
    probe.sever();
  }
}
