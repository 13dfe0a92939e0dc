import { connectionsOf, LANES } from '../lanes.js';
import { openConnection } from './connection.js';
import { createPool } from './pool.js';
import { json, sql } from './sql.js';
import { isBackendAtWork, watched } from './watchdog.js';

// A frozen process loses its locks before a shopper who waits for them runs out of time.
const IDLE_PART_OF_LIMIT = 0.8;
// No shopper waits for an import, and much is lost with one, so it may stall for longer.
const BULK_IDLE_LIMITS = 3;
// PostgreSQL ends a slow query itself, so one that stays silent for longer has lost its connection.
const SILENT_PART_OF_LIMIT = 1.3;

const sessionSettings = ({ limitMs, idleMs }) => ({
  // Compiling a query costs far more than running any of ours.
  jit: 'off',
  tcp_keepalives_idle: 15,
  tcp_keepalives_interval: 5,
  tcp_keepalives_count: 3,
  statement_timeout: limitMs,
  idle_in_transaction_session_timeout: Math.round(idleMs),
});

/** By a statement, since PgBouncer refuses these as start-up parameters. Gives the backend's process id. */
async function configure(connection, settings, withinMs) {
  const timeUp = setTimeout(connection.sever, withinMs);
  const setting = sql`
    select pg_backend_pid() as pid, set_config(key, value, false) from jsonb_each_text(${json(settings)})`;
  try {
    const [{ rows }] = await connection.send([setting]);
    return rows[0].pid;
  } catch (error) {
    connection.sever();
    throw error;
  } finally {
    clearTimeout(timeUp);
  }
}

/** A pool for each lane, on the `server` that `openConnection` takes. `connect(lane)` lends `{send, release}`. */
export function openPools(server, settings, warn) {
  const usualLimitMs = settings.QUERY_TIMEOUT_SECONDS * 1000;
  const usualSilenceMs = usualLimitMs * SILENT_PART_OF_LIMIT;

  // What befell one connection, such as a failover, has likely befallen the others.
  function onLost(error) {
    warn(error);
    pools.forEach(pool => pool.dropIdle());
  }

  async function open(lane) {
    const isBulk = lane === LANES.bulk;
    const limitMs = isBulk ? 0 : lane.patience * usualLimitMs;
    const idleMs =
      usualLimitMs * (isBulk ? BULK_IDLE_LIMITS : IDLE_PART_OF_LIMIT);
    const connection = await openConnection({
      ...server,
      silentAfterMs: limitMs * SILENT_PART_OF_LIMIT,
      onLost,
    });
    const pid = await configure(
      connection,
      sessionSettings({ limitMs, idleMs }),
      usualSilenceMs,
    );
    if (lane.patience === 1) {
      return connection;
    }
    return watched(connection, {
      quietMs: usualLimitMs,
      keepsAlive: isBulk,
      isAtWork: () =>
        isBackendAtWork({ ...server, silentAfterMs: usualSilenceMs }, pid),
    });
  }

  const pools = new Map(
    Object.entries(LANES).map(([name, lane]) => [
      name,
      createPool(connectionsOf(lane, settings.DATABASE_POOL_SIZE), () =>
        open(lane),
      ),
    ]),
  );
  return {
    async connect(lane = 'bulk') {
      const pool = pools.get(lane);
      const connection = await pool.borrow();
      return {
        send: connection.send,
        release() {
          connection.rest?.();
          pool.giveBack(connection);
        },
      };
    },
    onLost,
    end: () => Promise.all([...pools.values()].map(pool => pool.end())),
  };
}
