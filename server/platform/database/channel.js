import { randomUUID } from 'node:crypto';
import { openConnection } from './connection.js';
import { sql } from './sql.js';

const CHANNEL = 'potli';
const RECONNECT_MS = 1000;
const GATHER_MS = 25;

/**
 * Messages between processes, over one connection of their own. It is asked for a sign of life
 * every `patienceMs`, since a connection that only listens would never notice going silent.
 */
export async function openChannel(
  url,
  { patienceMs, deliver, onListening, onLost, warn },
) {
  const self = randomUUID();
  let connection;
  let connecting;
  let retry;
  let stopped = false;
  let outgoing = [];

  function hear(_channel, payload) {
    const { from, topic, message } = JSON.parse(payload);
    if (from !== self) {
      deliver(topic, message);
    }
  }

  const sendIfOpen = statement =>
    connection?.isOpen && connection.send([statement]).catch(warn);

  function connectSoon() {
    clearTimeout(retry);
    if (!stopped) {
      retry = setTimeout(() => (connecting = connect()), RECONNECT_MS);
    }
  }

  async function connect() {
    try {
      connection = await openConnection({
        url,
        name: 'potli messages',
        silentAfterMs: patienceMs,
        onNotify: hear,
        onLost(error) {
          onLost(error);
          connectSoon();
        },
      });
      await connection.send([sql`listen ${sql.id(CHANNEL)}`]);
    } catch {
      connection?.sever();
      connectSoon();
      return;
    }
    onListening();
  }

  function flush() {
    const payloads = outgoing;
    outgoing = [];
    return (
      payloads.length > 0 &&
      sendIfOpen(
        sql`select pg_notify(${CHANNEL}, unnest((select ${payloads}::text[])))`,
      )
    );
  }

  await connect();
  const pulse = setInterval(() => sendIfOpen(sql`select`), patienceMs).unref();
  return {
    send(topic, message) {
      if (outgoing.push(JSON.stringify({ from: self, topic, message })) === 1) {
        setTimeout(flush, GATHER_MS);
      }
    },
    async close() {
      await flush();
      stopped = true;
      clearTimeout(retry);
      clearInterval(pulse);
      await connecting;
      await connection?.close();
    },
  };
}
