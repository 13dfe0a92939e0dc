import pg from 'pg';
import { openChannel } from './channel.js';
import { isOutage } from './outage.js';
import { openPools } from './pools.js';
import { columnParsers } from './rows.js';

const CANCELLED_BY_REPLAY = '40001';

const types = {
  getTypeParser: oid => columnParsers[oid] ?? pg.types.getTypeParser(oid),
};

const withQuery = pools => ({
  ...pools,
  async query(text, values, lane) {
    const { query, release } = await pools.connect(lane);
    try {
      return await query(text, values);
    } finally {
      release();
    }
  },
});

/** What the replica cannot answer just now, the primary does. */
function withFallback(replica, primary, warn) {
  const either =
    method =>
    (...args) =>
      replica[method](...args).catch(error => {
        if (!isOutage(error) && error.code !== CANCELLED_BY_REPLAY) {
          throw error;
        }
        warn(error);
        return primary[method](...args);
      });
  return { ...replica, query: either('query'), connect: either('connect') };
}

export async function openPostgres(settings, log, listeners) {
  const patienceMs = settings.QUERY_TIMEOUT_SECONDS * 1000;
  const config = {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    types,
  };
  const warn = err => log.warn({ err }, 'lost a database connection');
  const open = changes =>
    withQuery(openPools({ ...config, ...changes }, settings, warn));
  const pool = open();
  const replicaPool =
    settings.REPLICA_URL &&
    withFallback(
      open({
        connectionString: settings.REPLICA_URL,
        connectionTimeoutMillis: 2000,
      }),
      pool,
      warn,
    );
  const channel = await openChannel(config, {
    ...listeners,
    patienceMs,
    onSilent: pool.dropIdle,
    warn,
  });
  return {
    pool,
    replicaPool,
    tellOtherProcesses: channel.send,
    close: () => Promise.all([channel.close(), pool.end(), replicaPool?.end()]),
  };
}
