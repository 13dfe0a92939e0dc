import { sql } from './sql.js';

// What each of a failed transaction's statements gives, but for the one that caused it.
const ROLLED_BACK = new Error('The transaction was rolled back');

const isCause = error => error && error !== ROLLED_BACK;

const failureOf = statement =>
  statement.then(
    () => null,
    error => error,
  );

/**
 * One transaction on a connection. Statements that are made before any must be waited for share a
 * round trip, `begin` and `commit` among them. None is run after one has failed.
 */
export function beginTransaction(connection) {
  const unwaited = [];
  let unsent = [];
  let isSending = false;
  let hasEnded = false;
  let failure = null;

  async function sendAll() {
    let sent;
    try {
      while (unsent.length > 0) {
        [sent, unsent] = [unsent, []];
        const results = await connection.send(sent.map(each => each.statement));
        sent.forEach(({ resolve }, place) => resolve(results[place]));
      }
    } catch (error) {
      failure = error;
      sent[error.index ?? 0].reject(error);
      [...sent, ...unsent].forEach(({ reject }) => reject(ROLLED_BACK));
    }
    isSending = false;
  }

  function query(statement) {
    if (failure || hasEnded) {
      return Promise.reject(ROLLED_BACK);
    }
    if (!isSending) {
      isSending = true;
      process.nextTick(sendAll);
    }
    return new Promise((resolve, reject) =>
      unsent.push({ statement, resolve, reject }),
    );
  }

  const watch = statement => unwaited.push(failureOf(statement));

  watch(query(sql`begin`));
  return {
    query,
    watch,
    commit: () => query(sql`commit`),

    /** Gives the error to throw: the first that nobody waited for comes before the `noticed` one. */
    async rollBack(noticed) {
      const rollback = query(sql`rollback`);
      hasEnded = true;
      await rollback
        .catch(() => connection.send([sql`rollback`]))
        .catch(() => {});
      return [...(await Promise.all(unwaited)), noticed, failure].find(isCause);
    },
  };
}

/** Waits for queries that travel together, and throws the first failure in the order given. */
export async function together(...queries) {
  const outcomes = await Promise.allSettled(queries);
  const cause = outcomes.map(({ reason }) => reason).find(isCause);
  return cause ? Promise.reject(cause) : Promise.all(queries);
}
