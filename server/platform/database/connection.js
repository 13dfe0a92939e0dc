import postgres from 'postgres';
import { isConnectionLost } from './outage.js';
import { camelCase, columnParsers } from './rows.js';
import { isScript } from './sql.js';

const GOODBYE_WITHIN_S = 1;

const DRIVER_OPTIONS = {
  max: 1,
  max_lifetime: null,
  keep_alive: 15,
  fetch_types: false,
  onnotice: false,
  transform: { undefined: null, column: { from: camelCase } },
  types: Object.fromEntries(
    Object.entries(columnParsers).map(([oid, parse]) => [
      oid,
      { from: [Number(oid)], parse },
    ]),
  ),
};

// Left to itself, the driver takes `sslmode=require` as leave to trust any certificate.
function tlsFor(url) {
  const [, mode = process.env.PGSSLMODE] =
    url.match(/[?&]ssl(?:mode)?=([^&]*)/) ?? [];
  const isWanted = mode && !['disable', 'false'].includes(mode);
  return isWanted ? 'verify-full' : undefined;
}

// Any other kind may give different columns next time, as `fetch` does.
const CAN_BE_PREPARED =
  /^[\s(]*(select|with|insert|update|delete|begin|commit|rollback)\b/;

const BYTEA = 17;
const UNKNOWN = 705;

/**
 * Given no type, the driver asks PostgreSQL for one halfway through a new statement. A backend
 * that loses its client there keeps its locks, since no time limit applies. `unknown` spares the question.
 */
function parameterOf(session, value) {
  if (value instanceof Uint8Array) {
    return session.typed(value, BYTEA);
  }
  return session.typed(
    Array.isArray(value) ? value.map(each => each ?? null) : value,
    UNKNOWN,
  );
}

function queryOn(session, { text, values }) {
  const simple = isScript(text, values);
  const prepare = !simple && CAN_BE_PREPARED.test(text);
  const parameters = values.map(value => parameterOf(session, value));
  return session.unsafe(text, parameters, { simple, prepare });
}

const readResult = rows => ({ rows: [...rows], rowCount: rows.count });

function failAt(index, error) {
  throw Object.assign(error, { index, constraint: error.constraint_name });
}

// Not the driver's `batch`, whose results outlive minor collections and so double the heap.
const runOn = (session, statements) =>
  Promise.all(
    statements.map((statement, index) =>
      queryOn(session, statement).then(readResult, error =>
        failAt(index, error),
      ),
    ),
  );

/**
 * One session with PostgreSQL, which never reconnects: what followed in a transaction would commit
 * by itself. `send(statements)` runs them in order, in one round trip. It gives `{rows, rowCount}`
 * for each, or throws the first failure, whose `index` says which.
 */
export async function openConnection({
  url,
  name = 'potli',
  connectWithinS = 10,
  silentAfterMs,
  onNotify,
  onLost,
}) {
  const connection = { isOpen: false, send, giveUp, sever, close };
  let unanswered = 0;
  let silence;
  const client = postgres(url, {
    ...DRIVER_OPTIONS,
    ssl: tlsFor(url),
    connect_timeout: connectWithinS,
    connection: { application_name: name },
    onnotify: onNotify,
    onclose: (_id, error) => lose(error),
  });

  function end(timeout) {
    connection.isOpen = false;
    clearTimeout(silence);
    return client.end({ timeout });
  }

  /** Hangs up without the goodbye that a silent server would never answer. */
  function sever() {
    return end(0);
  }

  function close() {
    session.release();
    return end(GOODBYE_WITHIN_S);
  }

  function lose(error) {
    if (connection.isOpen) {
      sever();
      onLost?.(error);
    }
  }

  function giveUp() {
    lose(new Error('The connection went silent'));
  }

  async function send(statements) {
    if (unanswered++ === 0) {
      silence?.refresh();
    }
    try {
      return await runOn(session, statements);
    } catch (error) {
      if (isConnectionLost(error)) {
        lose(error);
      }
      throw error;
    } finally {
      unanswered -= 1;
      silence?.refresh();
    }
  }

  const session = await client.reserve().catch(error => {
    sever();
    throw error;
  });
  connection.isOpen = true;
  if (silentAfterMs) {
    silence = setTimeout(
      () => unanswered > 0 && giveUp(),
      silentAfterMs,
    ).unref();
  }
  return connection;
}
