import { conflict } from '../../../platform/errors.js';

// A transaction locks its products before its coupons, and both before a delivery slot.

export async function takeCouponUse({ db }, { couponCode }) {
  const { isTaken } = await db.one`
    with taken as (
      update coupons set uses_left = uses_left - 1 where code = ${couponCode} and uses_left > 0 returning id)
    select max_uses is null or exists (select from taken) as is_taken from coupons where code = ${couponCode}`;
  if (!isTaken) {
    throw conflict(
      'totalChanged',
      'Your coupon has just been used up, so your total has changed.',
    );
  }
}

export const releaseCouponUse = ({ db }, { couponCode }) => db.run`
  update coupons set uses_left = uses_left + 1 where code = ${couponCode} and max_uses is not null`;

/** For a transaction that will give one coupon's use back and take another's. */
export const lockCoupons = ({ db }, codes) => db.run`
  select from coupons where code = any(${codes}) and max_uses is not null order by code for no key update`;
