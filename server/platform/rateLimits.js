import { addSeconds } from '../../rules/time.js';
import { ApiError } from './errors.js';

/**
 * Counts one use of `limit` by `subject` (a user or a phone number), across all processes.
 * Inside a transaction, a rollback gives the use back.
 */
export async function spendLimit({ db, clock }, limit, subject) {
  const now = clock.now();
  const { uses, resetsAt } = await db.one`
    insert into rate_limits as old (name, subject, uses, resets_at)
    values (${limit.name}, ${subject}, 1, ${addSeconds(now, limit.windowS)})
    on conflict (name, subject) do update set
      uses = case when old.resets_at > ${now} then old.uses + 1 else 1 end,
      resets_at = case when old.resets_at > ${now} then old.resets_at else excluded.resets_at end
    returning uses, resets_at`;
  if (uses > limit.max) {
    const retryAfterS = Math.ceil((resetsAt - now) / 1000);
    throw new ApiError(
      429,
      'tooManyRequests',
      `Too many tries. Try again in ${Math.ceil(retryAfterS / 60)} min.`,
      { retryAfterS },
    );
  }
}

export const forgetSpentLimits = ({ db, clock }) =>
  db.run`delete from rate_limits where resets_at <= ${clock.now()}`;
