import { parseCouponCode } from '../../../../rules/coupons.js';
import { HOUR_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { badField, parseField } from '../../../platform/errors.js';
import {
  consumeRateLimit,
  refundRateLimit,
} from '../../../platform/rateLimits.js';
import { accountsOfNumber, numberHashOf } from '../../identity/index.js';

const MAX_LISTED = 50;
const WRONG_CODES = { name: 'wrongCouponCodes', max: 10, windowS: HOUR_S };

// An unpaid order that the shopper's next one will replace counts for nothing here.
const asTheyStandFor = (ctx, shopper) => sql`
  with replaceable as (
    select id, coupon_code from unpaid_orders where user_id = ${shopper.userId} and is_replaceable
  ), earlier as not materialized (
    select coupon_code from orders
    where user_id = any(${accountsOfNumber(ctx, shopper)})
      and status <> 'cancelled' and id not in (select id from replaceable))
  select coupons.*, case
    when ends_at <= ${ctx.clock.now()} then 'couponEnded'
    when starts_at > ${ctx.clock.now()} then 'couponNotStarted'
    when uses_per_number is not null and uses_per_number <= (select count(*) from earlier where coupon_code = code)
      then 'couponAlreadyUsed'
    when first_order_only and exists (select from earlier) then 'couponFirstOrderOnly'
    when uses_left = 0 and not exists (select from replaceable where coupon_code = code) then 'couponUsedUp'
    end as barred_by
  from coupons`;

/** A coupon, with what it is `barredBy` for this `{userId, phone}`. */
export const couponFor = (ctx, shopper, code) =>
  ctx.db.one`${asTheyStandFor(ctx, shopper)} where code = ${code}`;

/** The running coupons that every shopper is shown. */
export const listedCoupons = (ctx, shopper) => ctx.db.many`
  select * from (${asTheyStandFor(ctx, shopper)} where is_listed) listed
  where barred_by is null or barred_by in ('couponAlreadyUsed', 'couponFirstOrderOnly')
  order by id desc limit ${MAX_LISTED}`;

/**
 * The code that was typed as `input.coupon`, if it is a coupon's. After too many wrong ones even a
 * right one is put off, so that guessing tells nothing. Call it outside any transaction, whose
 * rollback would forget the guess.
 */
export async function knownCouponCode(ctx, userId, input) {
  const code = parseField(input, 'coupon', parseCouponCode);
  const guesser = await numberHashOf(ctx, userId);
  await consumeRateLimit(ctx, WRONG_CODES, guesser);
  if (!(await ctx.db.one`select id from coupons where code = ${code}`)) {
    throw badField('coupon', 'unknownCoupon', 'We have no such coupon.');
  }
  await refundRateLimit(ctx, WRONG_CODES, guesser);
  return code;
}
