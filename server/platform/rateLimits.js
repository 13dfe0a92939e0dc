import { addSeconds } from '../../rules/time.js';
import { tooManyRequests } from './errors.js';

/**
 * Counts one use of `limit` by `subject` (a user or a phone number), across all processes.
 * Inside a transaction, a rollback gives the use back.
 */
export async function consumeRateLimit({ db, clock }, limit, subject) {
  const now = clock.now();
  const { uses, resetsAt } = await db.one`
    insert into rate_limits as old (name, subject, uses, resets_at)
    values (${limit.name}, ${subject}, 1, ${addSeconds(now, limit.windowS)})
    on conflict (name, subject) do update set
      uses = case when old.resets_at > ${now} then old.uses + 1 else 1 end,
      resets_at = case when old.resets_at > ${now} then old.resets_at else excluded.resets_at end
    returning uses, resets_at`;
  if (uses > limit.max) {
    throw tooManyRequests(resetsAt - now);
  }
}

/** Gives a use back, for a limit that counts only the tries that fail. */
export const refundRateLimit = ({ db }, limit, subject) => db.run`
  update rate_limits set uses = uses - 1 where name = ${limit.name} and subject = ${subject}`;

export const forgetSpentLimits = ({ db, clock }) =>
  db.run`delete from rate_limits where resets_at <= ${clock.now()}`;
