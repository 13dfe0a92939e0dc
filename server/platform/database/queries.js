import { AsyncLocalStorage } from 'node:async_hooks';
import { sql } from './sql.js';
import { beginTransaction } from './transaction.js';

const lockUser = userId =>
  sql`select pg_advisory_xact_lock(uuid_hash_extended(${userId}::uuid, 0))`;

/**
 * Queries are tagged templates, and rows come back with camelCase keys.
 * A query made anywhere inside `transaction` joins it, as does a nested `transaction`.
 * A replica's queries run in the lane that their caller has on the `primary`.
 */
export function createQueries(pool, primary) {
  const storage = new AsyncLocalStorage();

  // Work that outlives a committed transaction is no longer part of it.
  function current() {
    const open = storage.getStore()?.open;
    return open?.transaction ? open : null;
  }

  const currentLane = () => storage.getStore()?.lane ?? primary?.currentLane();

  async function sendAlone(statement) {
    const [result] = await pool.send([statement], currentLane());
    return result;
  }

  const execute = (strings, values) =>
    (current()?.transaction.query ?? sendAlone)(sql(strings, ...values));

  async function begin(work) {
    const lane = currentLane();
    const connection = await pool.connect(lane);
    const begun = beginTransaction(connection);
    const open = { transaction: begun, afterwards: [], lockedUsers: new Set() };
    let result;
    try {
      result = await storage.run({ lane, open }, work);
      open.transaction = null;
      await begun.commit();
    } catch (error) {
      // A straggler must fail with it, and not commit by itself.
      open.transaction = begun;
      throw await begun.rollBack(error);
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
  const transactionFor = (userId, work) =>
    transaction(() => {
      const { lockedUsers, transaction: begun } = current();
      if (!lockedUsers.has(userId)) {
        lockedUsers.add(userId);
        begun.watch(begun.query(lockUser(userId)));
      }
      return work();
    });

  return {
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
      current() ? current().transaction.watch(statement) : statement,
    /** Gives `work` the connections and time limit of a lane. A transaction stays in the one where it began. */
    inLane: (lane, work) => storage.run({ lane, open: current() }, work),
    currentLane,
    inTransaction: () => Boolean(current()),
    afterCommit: step => (current() ? current().afterwards.push(step) : step()),
  };
}
