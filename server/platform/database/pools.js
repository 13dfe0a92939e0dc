import { Socket } from 'node:net';
import pg from 'pg';
import { connectionsOf, LANES } from '../lanes.js';
import { isConnectionLost } from './outage.js';
import { isScript, readResult } from './rows.js';
import { isBackendAtWork, watchConnection } from './watchdog.js';

const MAX_PREPARED_STATEMENTS = 2000;

// A frozen process loses its locks before a shopper who waits for them runs out of time.
const IDLE_PART_OF_LIMIT = 0.8;
// No shopper waits for an import, and much is lost with one, so it may stall for longer.
const BULK_IDLE_LIMITS = 3;
// PostgreSQL ends a slow query itself, so one that stays silent for longer has lost its connection.
const SILENT_PART_OF_LIMIT = 1.3;

// Sent as statements, since PgBouncer refuses them as start-up parameters.
const sessionSettings = ({ limitMs, idleMs }) =>
  Object.entries({
    // Compiling a query costs far more than running any of ours.
    jit: 'off',
    tcp_keepalives_idle: 15,
    tcp_keepalives_interval: 5,
    tcp_keepalives_count: 3,
    statement_timeout: limitMs,
    idle_in_transaction_session_timeout: Math.round(idleMs),
  })
    .map(([name, value]) => `set ${name} = ${value}`)
    .join('; ');

const prepared = new Map();

// A named statement is parsed and planned once for each connection.
function statementFor(text) {
  let statement = prepared.get(text);
  if (!statement) {
    statement = { text, rowMode: 'array' };
    if (prepared.size < MAX_PREPARED_STATEMENTS) {
      statement.name = `s${prepared.size}`;
      prepared.set(text, statement);
    }
  }
  return statement;
}

// A write costs more than all else about a short query, so those of one turn share it.
function gatherWrites({ connection: { stream } }) {
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
}

/** pg's own `end` waits for a goodbye, which a silent server never sends. */
export class SeverableClient extends pg.Client {
  constructor(config) {
    const socket = new Socket();
    super({ ...config, stream: () => socket });
    this.sever = () => socket.destroy();
    this.bytesRead = () => socket.bytesRead;
  }
}

function lend(client, onLost) {
  let isLost = false;
  function fail(error) {
    if (!isLost && isConnectionLost(error)) {
      isLost = true;
      client.sever();
      onLost();
    }
    throw error;
  }
  return {
    query(text, values) {
      gatherWrites(client);
      const answer = isScript(text, values)
        ? client.query(text).then(() => ({ rows: [] }), fail)
        : client.query(statementFor(text), values).then(readResult, fail);
      client.watchdog?.track(answer);
      return answer;
    },
    release() {
      client.watchdog?.rest();
      client.release(isLost);
    },
  };
}

/** A pool for each lane. `connect(lane)` lends `{query, release}`. */
export function openPools(config, settings, warn) {
  const usualLimitMs = settings.QUERY_TIMEOUT_SECONDS * 1000;
  const promptly = { query_timeout: usualLimitMs * SILENT_PART_OF_LIMIT };
  const idle = new Set();

  // What befell one connection, such as a failover, has likely befallen the others.
  function dropIdle() {
    idle.forEach(client => client.sever());
  }

  function open(lane) {
    const isBulk = lane === LANES.bulk;
    const limitMs = isBulk ? 0 : lane.patience * usualLimitMs;
    const idleMs =
      usualLimitMs * (isBulk ? BULK_IDLE_LIMITS : IDLE_PART_OF_LIMIT);
    const pool = new pg.Pool({
      ...config,
      Client: SeverableClient,
      pipeline: true,
      max: connectionsOf(lane, settings.DATABASE_POOL_SIZE),
      query_timeout: limitMs * SILENT_PART_OF_LIMIT,
      async onConnect(client) {
        // A connection that drops while lent out would otherwise end the process.
        client.on('error', warn);
        const answers = await client.query({
          text: `${sessionSettings({ limitMs, idleMs })}; select pg_backend_pid() as pid`,
          ...promptly,
        });
        if (lane.patience > 1) {
          const [{ pid }] = answers.at(-1).rows;
          client.watchdog = watchConnection(client, {
            quietMs: usualLimitMs,
            keepsAlive: isBulk,
            isAtWork: () =>
              isBackendAtWork(
                new SeverableClient({ ...config, ...promptly }),
                pid,
              ),
          });
        }
      },
    });
    pool.on('error', () => {});
    pool.on('release', (_error, client) => idle.add(client));
    pool.on('acquire', client => idle.delete(client));
    pool.on('remove', client => idle.delete(client));
    return pool;
  }

  const pools = new Map(
    Object.entries(LANES).map(([name, lane]) => [name, open(lane)]),
  );
  return {
    connect: (lane = 'bulk') =>
      pools
        .get(lane)
        .connect()
        .then(client => lend(client, dropIdle)),
    dropIdle,
    end: () => Promise.all([...pools.values()].map(pool => pool.end())),
  };
}
