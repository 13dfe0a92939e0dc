import { openChannel } from './channel.js';
import { isOutage } from './outage.js';
import { withSend } from './pool.js';
import { openPools } from './pools.js';

const CANCELLED_BY_REPLAY = '40001';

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
  return { ...replica, send: either('send'), connect: either('connect') };
}

export async function openPostgres(settings, log, listeners) {
  const warn = err => log.warn({ err }, 'lost a database connection');
  const open = server => withSend(openPools(server, settings, warn));
  const pool = open({ url: settings.DATABASE_URL });
  const replicaPool =
    settings.REPLICA_URL &&
    withFallback(
      open({ url: settings.REPLICA_URL, connectWithinS: 2 }),
      pool,
      warn,
    );
  const channel = await openChannel(settings.DATABASE_URL, {
    ...listeners,
    patienceMs: settings.QUERY_TIMEOUT_SECONDS * 1000,
    onLost: pool.onLost,
    warn,
  });
  return {
    pool,
    replicaPool,
    tellOtherProcesses: channel.send,
    close: () => Promise.all([channel.close(), pool.end(), replicaPool?.end()]),
  };
}
