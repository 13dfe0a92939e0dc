import { parseGstin } from '../../../../rules/gstin.js';
import { parseName } from '../../../../rules/index.js';
import { parseField } from '../../../platform/errors.js';
import { fingerprint } from '../../../platform/signing.js';
import { knownCouponCode } from '../coupons/index.js';

/** Takes `{productId, qty, coupon?}`, and gives it with the `couponCode` that was meant. */
export const readBuyNow = async (ctx, userId, typed) => ({
  productId: typed.productId,
  qty: typed.qty ?? 1,
  couponCode: typed.coupon ? await knownCouponCode(ctx, userId, typed) : null,
});

/** The body of POST /orders, with what was typed in it parsed. */
export async function readOrderRequest(ctx, userId, body) {
  const forBusiness = (field, parse) =>
    body.buyerGstin && body[field] ? parseField(body, field, parse) : null;
  return {
    ...body,
    userId,
    fingerprint: fingerprint(body),
    buyerGstin: forBusiness('buyerGstin', parseGstin),
    buyerName: forBusiness('buyerName', parseName),
    buyNow: body.buyNow && (await readBuyNow(ctx, userId, body.buyNow)),
  };
}
