import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { isOutage } from './outage.js';
import { columnParsers, isScript, readResult } from './rows.js';

const CHANNEL = 'potli';
const MAX_PREPARED_STATEMENTS = 1000;
const RECONNECT_MS = 1000;
const CANCELLED_BY_REPLAY = '40001';

const SESSION_SETTINGS = [
  // Compiling a query costs far more than running any of ours.
  'jit=off',
  // A machine that vanishes in a transaction keeps its locks for half a minute, not two hours.
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

const types = {
  getTypeParser: oid => columnParsers[oid] ?? pg.types.getTypeParser(oid),
};

const statementNames = new Map();

// A named statement is parsed and planned once for each connection.
function statementName(text) {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const queryOn = client => (text, values) =>
  isScript(text, values)
    ? client.query(text).then(() => ({ rows: [] }))
    : client
        .query({ name: statementName(text), text, values, rowMode: 'array' })
        .then(readResult);

function openPool(config, warn) {
  const pool = new pg.Pool(config);
  pool.on('error', warn);
  // A connection that drops while lent out would otherwise end the process.
  pool.on('connect', client => client.on('error', warn));
  return {
    query: queryOn(pool),
    async connect() {
      const client = await pool.connect();
      return { query: queryOn(client), release: () => client.release() };
    },
    end: () => pool.end(),
  };
}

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

async function keepListening(config, { onMessage, onListening }) {
  let client;
  let retry;
  let stopped = false;
  async function connect() {
    client = new pg.Client(config);
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', () => {});
    client.once('end', () => {
      retry = stopped ? null : setTimeout(connect, RECONNECT_MS);
    });
    const attempt = client;
    await attempt
      .connect()
      .then(() => attempt.query(`listen ${CHANNEL}`))
      .then(onListening, () => attempt.end());
  }
  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(settings, log, { deliver, onListening }) {
  const config = {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    max: settings.DATABASE_POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    types,
  };
  const warn = err => log.warn({ err }, 'lost a database connection');
  const pool = openPool(config, warn);
  const replicaPool =
    settings.REPLICA_URL &&
    withFallback(
      openPool(
        {
          ...config,
          connectionString: settings.REPLICA_URL,
          connectionTimeoutMillis: 2000,
        },
        warn,
      ),
      pool,
      warn,
    );

  const self = randomUUID();
  const stopListening = await keepListening(config, {
    onListening,
    onMessage: ({ from, topic, message }) =>
      from !== self && deliver(topic, message),
  });
  return {
    pool,
    replicaPool,
    tellOtherProcesses(topic, message) {
      const payload = JSON.stringify({ from: self, topic, message });
      pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(warn);
    },
    close: () => Promise.all([stopListening(), pool.end(), replicaPool?.end()]),
  };
}
