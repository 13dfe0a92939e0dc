import { sql } from './sql.js';

// What each of a failed transaction's statements gives, but for the one that caused it.
const ROLLED_BACK = new Error('The transaction was rolled back');

const MAY_WRITE = /^(?!\s*(begin|select|with)\b)|\b(insert|update|delete)\b/i;

/** A write must not travel with `begin`: had that failed, the write would commit by itself. */
function countBeforeFirstWrite(queued) {
  const place = queued.findIndex(({ statement }) =>
    MAY_WRITE.test(statement.text),
  );
  return place < 0 ? queued.length : place;
}

const isCause = error => error && error !== ROLLED_BACK;

const failureOf = statement =>
  statement.then(
    () => null,
    error => error,
  );

/**
 * One transaction on a connection. Statements that are made before any must be waited for share a
 * round trip, `begin` and `commit` among them. Once one has failed, PostgreSQL refuses the
 * rest and turns the commit into a rollback.
 */
export function beginTransaction(connection) {
  const unwaited = [];
  const unsent = [];
  let hasBegun = false;
  let isSending = false;
  let hasEnded = false;
  let failure = null;

  async function sendAll() {
    let sent;
    try {
      while (unsent.length > 0) {
        sent = unsent.splice(
          0,
          hasBegun ? Infinity : countBeforeFirstWrite(unsent),
        );
        const results = await connection.send(sent.map(each => each.statement));
        hasBegun = true;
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
