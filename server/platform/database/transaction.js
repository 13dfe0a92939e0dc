const MAY_WRITE = /^(?!\s*(select|with)\b)|\b(insert|update|delete)\b/i;

// What PostgreSQL answers to every statement after the one that failed.
const ALREADY_FAILED = '25P02';

const isCause = error => error && error.code !== ALREADY_FAILED;

/**
 * One transaction on a connection that takes statements without waiting for earlier answers.
 * `opening` is its `begin`. Reads travel with that, but a write waits for its answer: had it
 * failed, the write would commit by itself.
 */
export function beginTransaction(connection, opening) {
  const failures = [];
  let hasWritten = false;

  function watch(statement) {
    failures.push(
      statement.then(
        () => null,
        error => error,
      ),
    );
  }

  const begun = connection.query(opening, []);
  watch(begun);

  function query(text, values) {
    hasWritten ||= MAY_WRITE.test(text);
    return hasWritten
      ? begun.then(() => connection.query(text, values))
      : connection.query(text, values);
  }

  return {
    query,
    watch,

    /** PostgreSQL turns the commit into a rollback if any statement failed, so it waits for none. */
    async commit() {
      const { command } = await query('commit', []);
      if (command === 'ROLLBACK') {
        throw new Error(
          'A query failed unnoticed, so the transaction was rolled back',
        );
      }
    },

    /** Gives the first failure that nobody waited for, which is the cause of any that followed. */
    async rollBack() {
      // Writes that wait for `begun` must go first, or they would follow the rollback and commit.
      const failure = (await Promise.all(failures)).find(isCause);
      await connection.query('rollback', []).catch(() => {});
      return failure;
    },
  };
}

/** Waits for queries that travel together, and throws the first failure in the order given. */
export async function together(...queries) {
  await Promise.allSettled(queries);
  return Promise.all(queries);
}
