import {
  couponWithUse,
  createCoupon,
  endCoupon,
  listCouponOrders,
  listCoupons,
} from '../../../domains/commerce/index.js';
import { conflict } from '../../../platform/errors.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import { idParams } from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { recordAction } from '../log/actions.js';
import { couponOrder, newCoupon, staffCoupon } from './schemas.js';
import { readTerms } from './terms.js';

const record = (ctx, staff, action, { id, code }, details) =>
  recordAction(ctx, staff, { action, subjectId: id, subject: code, details });

async function create(ctx, { staff, body }) {
  const terms = await readTerms(ctx, body);
  return ctx.db.transaction(async () => {
    const coupon = await createCoupon(ctx, terms);
    if (!coupon) {
      throw conflict('codeTaken', 'A coupon already has that code.', {
        field: 'code',
      });
    }
    await record(ctx, staff, 'coupon.created', coupon, terms);
    return couponWithUse(ctx, coupon.id);
  });
}

const end = (ctx, { staff, params }) =>
  ctx.db.transaction(async () => {
    const wasOpen = await endCoupon(ctx, params.id);
    const coupon = await couponWithUse(ctx, params.id);
    if (wasOpen) {
      await record(ctx, staff, 'coupon.ended', coupon);
    }
    return coupon;
  });

export function couponRoutes(app, ctx) {
  const oneCoupon = { params: idParams, reply: staffCoupon };

  app.get(
    '/staff/coupons',
    forAdmins('Coupons with their use, newest first', {
      querystring: pageQuery(),
      reply: pageSchema(staffCoupon),
    }),
    ({ query }) => listCoupons(ctx, query),
  );

  app.post(
    '/staff/coupons',
    forAdmins('Make a coupon', { body: newCoupon, reply: staffCoupon }),
    request => create(ctx, request),
  );

  app.get(
    '/staff/coupons/:id',
    forAdmins('A coupon with its use', oneCoupon),
    ({ params }) => couponWithUse(ctx, params.id),
  );

  app.get(
    '/staff/coupons/:id/orders',
    forAdmins('The orders made with a coupon, newest first', {
      params: idParams,
      querystring: pageQuery(),
      reply: pageSchema(couponOrder),
    }),
    ({ params, query }) => listCouponOrders(ctx, params.id, query),
  );

  app.post(
    '/staff/coupons/:id/end',
    forAdmins('End a coupon now', oneCoupon),
    request => end(ctx, request),
  );
}
