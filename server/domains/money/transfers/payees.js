import { HOUR_S } from '../../../../rules/time.js';
import { ApiError } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { numberHash } from '../../identity/index.js';
import { customerOf } from '../bankLinks/index.js';

const RECENT_PAYEES = 20;
const PERSON_MCC = '0000';

const noSuchPayee = ({ number }) =>
  number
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
 * Who the bank says is behind `{vpa}` or `{number}`. It is asked every time, since numbers get
 * recycled, and only so often, so that nobody can collect the names behind a range of numbers.
 * The count is the mobile number's, so a new account does not start it afresh.
 */
export async function resolvePayee(ctx, userId, address) {
  const customer = await customerOf(ctx, userId);
  const max = ctx.settings.PAYEE_LOOKUPS_PER_HOUR;
  await consumeRateLimit(
    ctx,
    { name: 'payeeLookups', max, windowS: HOUR_S },
    numberHash(ctx, customer.phone),
  );
  const payee = await ctx.providers.upi.resolvePayee({ customer, ...address });
  if (!payee) {
    throw noSuchPayee(address);
  }
  const isShop = (payee.mcc ?? PERSON_MCC) !== PERSON_MCC;
  return {
    vpa: payee.vpa.toLowerCase(),
    name: payee.name,
    isShop,
    isVerifiedShop: isShop && Boolean(payee.verified),
  };
}

/** Money from someone does not make them known, since a fraud often opens by sending a rupee. */
export async function isStranger({ db }, userId, { vpa, isVerifiedShop }) {
  const isKnown =
    isVerifiedShop ||
    (await db.one`
      select vpa from payees where user_id = ${userId} and vpa = ${vpa} and last_paid_at is not null
      union all
      select vpa from bank_links where user_id = ${userId} and vpa = ${vpa}`);
  return !isKnown;
}

export const listRecentPayees = ({ db }, userId) => db.many`
  select * from payees where user_id = ${userId} and last_paid_at is not null
  order by last_paid_at desc limit ${RECENT_PAYEES}`;

/** Those who were paid, and those who sent money. */
export const listRecentPeople = ({ db }, userId) => db.many`
  select * from payees where user_id = ${userId}
  order by greatest(last_paid_at, last_received_at) desc limit ${RECENT_PAYEES}`;

/** Gives their `name`: the bank's, as given now or earlier, or else their UPI ID. A profile's could be anything. */
export const rememberPayer = ({ db, clock }, userId, { vpa, name }) => db.one`
  insert into payees as known (user_id, vpa, name, last_received_at)
  values (${userId}, ${vpa}, ${name ?? vpa}, ${clock.now()})
  on conflict (user_id, vpa) do update
    set name = coalesce(${name}, known.name), last_received_at = excluded.last_received_at
  returning name`;

export const rememberPayee = ({ db, clock }, { userId, refId }) => db.run`
  insert into payees (user_id, vpa, name, last_paid_at)
  select user_id, payee_vpa, payee_name, ${clock.now()} from transfers
  where user_id = ${userId} and id = ${refId}
  on conflict (user_id, vpa) do update set name = excluded.name, last_paid_at = excluded.last_paid_at`;
