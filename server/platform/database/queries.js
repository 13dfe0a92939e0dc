import { AsyncLocalStorage } from 'node:async_hooks';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { beginTransaction } from './transaction.js';

// Stands in for a rolled-back transaction's connection, so that no straggler commits by itself.
const ABANDONED = {
  query: () => Promise.reject(new Error('The transaction was rolled back')),
  watch: statement => statement,
};

const lockUser = userId =>
  sql`select pg_advisory_xact_lock(uuid_hash_extended(${userId}::uuid, 0))`;

/**
 * Queries are tagged templates, and rows come back with camelCase keys.
 * A query made anywhere inside `transaction` joins it, as does a nested `transaction`.
 */
export function createQueries(pool) {
  const kysely = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const storage = new AsyncLocalStorage();

  // Work that outlives a committed transaction is no longer part of it.
  function current() {
    const open = storage.getStore()?.open;
    return open?.connection ? open : null;
  }

  const currentLane = () => storage.getStore()?.lane;

  function execute(strings, values) {
    const query = sql(strings, ...values).compile(kysely);
    return (current()?.connection ?? pool).query(
      query.sql,
      query.parameters,
      currentLane(),
    );
  }

  // One round trip, by the protocol that takes two statements but no parameters.
  const beginFor = userId =>
    sql`begin; ${lockUser(sql.lit(userId))}`.compile(kysely).sql;

  async function begin(work, userId) {
    const lane = currentLane();
    const opening = userId ? beginFor(userId) : 'begin';
    const connection = await pool.connect(lane);
    const begun = beginTransaction(connection, opening);
    const open = {
      connection: begun,
      afterwards: [],
      lockedUsers: new Set([userId]),
    };
    let result;
    try {
      result = await storage.run({ lane, open }, work);
      open.connection = null;
      await begun.commit();
    } catch (error) {
      open.connection = ABANDONED;
      throw (await begun.rollBack()) ?? error;
    } finally {
      connection.release();
    }
    open.afterwards.forEach(step => step());
    return result;
  }

  const transaction = async work => (current() ? work() : begin(work));

  /** Gives the number of rows changed. */
  const run = (strings, ...values) =>
    execute(strings, values).then(({ rowCount }) => rowCount ?? 0);

  /** A transaction that waits for this user's others. All that moves their money starts with it. */
  async function transactionFor(userId, work) {
    if (!current()) {
      return begin(work, userId);
    }
    const { lockedUsers } = current();
    if (!lockedUsers.has(userId)) {
      await run`${lockUser(userId)}`;
      lockedUsers.add(userId);
    }
    return work();
  }

  return {
    kysely,
    many: (strings, ...values) =>
      execute(strings, values).then(({ rows }) => rows),
    one: (strings, ...values) =>
      execute(strings, values).then(({ rows }) => rows[0]),
    run,
    transaction,
    transactionFor,
    /**
     * For a statement whose only news could be its own failure. A transaction goes on at once, so that
     * the next statement travels with it, and is rolled back with its error if it fails.
     */
    withoutWaiting: async statement =>
      current() ? current().connection.watch(statement) : statement,
    /** Gives `work` the connections and time limit of a lane. A transaction stays in the one where it began. */
    inLane: (lane, work) => storage.run({ lane, open: current() }, work),
    inTransaction: () => Boolean(current()),
    afterCommit: step => (current() ? current().afterwards.push(step) : step()),
  };
}
