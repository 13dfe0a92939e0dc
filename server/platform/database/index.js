import { EventEmitter } from 'node:events';
import { createQueries } from './queries.js';

export { arrayOf, idList, json, sql } from './sql.js';
export { together } from './transaction.js';

/** Heard in a process that was cut off from the others for a while, and has missed their messages. */
export const LISTENING_AGAIN = 'listeningAgain';

async function openEngine(settings, log, listeners) {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres.js');
    return openPostgres(settings, log, listeners);
  }
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded(settings);
}

export async function openDatabase(settings, log, requireName) {
  const topics = new EventEmitter();
  const deliver = (topic, message) => topics.emit(topic, message);
  const engine = await openEngine(settings, log, {
    deliver,
    onListening: () => deliver(LISTENING_AGAIN),
  });
  const queries = createQueries(engine.pool);

  const db = {
    ...queries,
    embedded: !settings.DATABASE_URL,
    /** Tells every process, at most once. It waits for the commit, since NOTIFY inside one serialises commits. */
    publish(topic, message) {
      requireName('event', topic);
      queries.afterCommit(() => {
        deliver(topic, JSON.parse(JSON.stringify(message)));
        engine.tellOtherProcesses?.(topic, message);
      });
    },
    subscribe(topic, listener) {
      requireName('event', topic);
      topics.on(topic, message =>
        queries.inLane('jobs', () => listener(message)),
      );
    },
    close: () => engine.close(),
  };
  db.replica = engine.replicaPool
    ? { ...db, ...createQueries(engine.replicaPool, queries) }
    : db;
  return db;
}
