import { HOUR_S } from '../../../../rules/time.js';
import { ApiError } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { customerOf } from '../bankLinks/index.js';

const RECENT_PAYEES = 20;

const noSuchPayee = ({ phone }) =>
  phone
    ? new ApiError(
        404,
        'numberNotOnUpi',
        'This number is not on UPI. Ask them for their UPI ID.',
      )
    : new ApiError(
        404,
        'payeeNotFound',
        'No account has this UPI ID. Check it and try again.',
      );

/**
 * The bank's `{vpa, name}` for `{vpa}` or `{phone}`. It is asked every time, since numbers get
 * recycled, and only so often, so that nobody can collect the names behind a range of numbers.
 */
export async function resolvePayee(ctx, userId, address) {
  const max = ctx.settings.PAYEE_LOOKUPS_PER_HOUR;
  await consumeRateLimit(
    ctx,
    { name: 'payeeLookups', max, windowS: HOUR_S },
    userId,
  );
  const payee = await ctx.providers.upi.resolvePayee({
    customer: await customerOf(ctx, userId),
    vpa: address.vpa,
    number: address.phone,
  });
  if (!payee) {
    throw noSuchPayee(address);
  }
  return payee;
}

export const listRecentPayees = ({ db }, userId) => db.many`
  select * from payees where user_id = ${userId}
  order by last_paid_at desc limit ${RECENT_PAYEES}`;

export const rememberPayee = ({ db, clock }, { userId, refId }) => db.run`
  insert into payees (user_id, vpa, name, last_paid_at)
  select user_id, payee_vpa, payee_name, ${clock.now()} from transfers
  where user_id = ${userId} and id = ${refId}
  on conflict (user_id, vpa) do update set name = excluded.name, last_paid_at = excluded.last_paid_at`;
