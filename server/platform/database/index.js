import { AsyncLocalStorage } from 'node:async_hooks';
import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect, sql } from 'kysely';

export { sql };

/** A jsonb parameter. Without it, the driver would send an array as a SQL array. */
export const json = value => sql`${JSON.stringify(value)}::text::jsonb`;

async function openEngine(settings, log, deliver) {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres.js');
    return openPostgres(settings, log, deliver);
  }
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded(settings);
}

/**
 * Queries are tagged templates, and rows come back with camelCase keys.
 * A query made anywhere inside `transaction` joins it, as does a nested `transaction`.
 */
export async function openDatabase(settings, log) {
  const topics = new EventEmitter();
  const deliver = (topic, message) => topics.emit(topic, message);
  const engine = await openEngine(settings, log, deliver);
  const kysely = new Kysely({
    dialect: new PostgresDialect({ pool: engine.pool }),
  });
  const open = new AsyncLocalStorage();

  const execute = (strings, values) =>
    sql(strings, ...values).execute(open.getStore()?.connection ?? kysely);

  async function transaction(work) {
    if (open.getStore()) {
      return work();
    }
    const afterwards = [];
    const result = await kysely
      .transaction()
      .execute(connection =>
        open.run({ connection, afterwards, lockedUsers: new Set() }, work),
      );
    afterwards.forEach(step => step());
    return result;
  }

  function afterCommit(step) {
    const current = open.getStore();
    if (current) {
      current.afterwards.push(step);
    } else {
      step();
    }
  }

  const db = {
    embedded: !settings.DATABASE_URL,
    kysely,
    many: async (strings, ...values) => (await execute(strings, values)).rows,
    one: async (strings, ...values) => (await execute(strings, values)).rows[0],
    /** Gives the number of rows changed. */
    run: async (strings, ...values) =>
      Number((await execute(strings, values)).numAffectedRows ?? 0),
    transaction,
    afterCommit,
    inTransaction: () => Boolean(open.getStore()),

    /** A transaction that waits for this user's others. All that moves their money starts with it. */
    transactionFor: (userId, work) =>
      transaction(async () => {
        const { lockedUsers } = open.getStore();
        if (!lockedUsers.has(userId)) {
          await db.run`select pg_advisory_xact_lock(uuid_hash_extended(${userId}::uuid, 0))`;
          lockedUsers.add(userId);
        }
        return work();
      }),

    /** Tells every process, at most once. It waits for the commit, since NOTIFY inside one serialises commits. */
    publish: (topic, message) =>
      afterCommit(() => {
        deliver(topic, JSON.parse(JSON.stringify(message)));
        engine.tellOtherProcesses?.(topic, message);
      }),
    subscribe: (topic, listener) => topics.on(topic, listener),
    close: () => engine.close(),
  };
  return db;
}
