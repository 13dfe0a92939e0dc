import { randomBytes } from 'node:crypto';
import { createCoupon } from '../server/domains/commerce/index.js';

/** Adds a coupon for `amountP` or `percent`, under a new code. */
export const addCoupon = ({ ctx }, terms) =>
  createCoupon(ctx, {
    code: randomBytes(6).toString('hex').toUpperCase(),
    kind: terms.percent ? 'percent' : 'amount',
    ...terms,
  });
