import { randomUUID } from 'node:crypto';
import { SeverableClient } from './pools.js';

const CHANNEL = 'potli';
const RECONNECT_MS = 1000;
const GATHER_MS = 5;

/**
 * Messages between processes, over one connection of their own. It is asked for a sign of life
 * every `patienceMs`, since a connection that only listens would never notice going silent.
 */
export async function openChannel(
  config,
  { patienceMs, deliver, onListening, onSilent, warn },
) {
  const self = randomUUID();
  let client;
  let retry;
  let stopped = false;
  let outgoing = [];

  function hear({ payload }) {
    const { from, topic, message } = JSON.parse(payload);
    if (from !== self) {
      deliver(topic, message);
    }
  }

  async function connect() {
    const attempt = new SeverableClient({
      ...config,
      application_name: 'potli messages',
      pipeline: true,
      query_timeout: patienceMs,
    });
    client = attempt;
    const pulse = setInterval(
      () => attempt.query('select').catch(onSilent),
      patienceMs,
    ).unref();
    attempt.on('notification', hear);
    attempt.on('error', () => {});
    attempt.once('end', () => {
      clearInterval(pulse);
      retry = stopped ? null : setTimeout(connect, RECONNECT_MS);
    });
    await attempt
      .connect()
      .then(() => attempt.query(`listen ${CHANNEL}`))
      .then(onListening, attempt.sever);
  }

  function flush() {
    const payloads = outgoing;
    outgoing = [];
    return (
      payloads.length > 0 &&
      client
        .query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads])
        .catch(warn)
    );
  }

  await connect();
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
      await client.end();
    },
  };
}
