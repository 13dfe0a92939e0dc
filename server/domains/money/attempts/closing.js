/**
 * Ends the life of a clientRequestId, and gives the payment that was made under it, if any. The
 * user's lock makes the answer final: a request that is under way has either committed before
 * this, or is refused by the database after it.
 */
export const closeAttempt = ({ db }, { userId, clientRequestId }) =>
  db.transactionFor(userId, async () => {
    await db.run`
      insert into closed_attempts (user_id, client_request_id)
      select id, ${clientRequestId} from user_profiles where id = ${userId} and deleted_at is null
      on conflict do nothing`;
    return db.one`
      select * from payments where user_id = ${userId} and client_request_id = ${clientRequestId}`;
  });

/** For a request that inserts neither a payment nor an order. Call it under the user's lock. */
export const requireOpenAttempt = (
  { db },
  { userId, clientRequestId = null },
) => db.run`select require_open_attempt(${userId}, ${clientRequestId})`;
