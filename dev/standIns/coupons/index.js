import { parseCouponCode } from '../../../rules/coupons.js';
import { rupees } from '../../../rules/money.js';
import {
  createCoupon,
  listCoupons,
  typedCouponCode,
} from '../../../server/domains/commerce/index.js';
import {
  badField,
  conflict,
  parseField,
} from '../../../server/platform/errors.js';
import { integer, object, paise } from '../../../server/platform/schemas.js';

const DEMO_COUPONS = [
  { code: 'FREESHIP', kind: 'freeDelivery', minimumP: rupees(199) },
  {
    code: 'STYLE150',
    kind: 'amount',
    amountP: rupees(150),
    minimumP: rupees(799),
    categories: ['Fashion'],
    usesPerNumber: 2,
  },
  {
    code: 'WELCOME10',
    kind: 'percent',
    percent: 10,
    maxOffP: rupees(100),
    minimumP: rupees(299),
    firstOrderOnly: true,
  },
];

function controls(app, ctx) {
  const terms = {
    percent: integer(1, 100),
    amountP: paise,
    uses: integer(0, 2 ** 31 - 1),
  };
  app.post(
    '/coupons',
    { schema: { body: object({ code: typedCouponCode }, terms) } },
    async ({ body }) => {
      if (body.percent && body.amountP) {
        throw badField(
          'amountP',
          'badRequest',
          'Give percent or amountP, not both.',
        );
      }
      const coupon = await createCoupon(ctx, {
        ...body,
        code: parseField(body, 'code', parseCouponCode),
        kind:
          (body.percent && 'percent') ??
          (body.amountP && 'amount') ??
          'freeDelivery',
        maxUses: body.uses,
        isListed: true,
      });
      if (!coupon) {
        throw conflict('codeTaken', 'A coupon already has that code.');
      }
      return coupon;
    },
  );
}

async function seed(ctx, { sampleData }) {
  if (sampleData && (await listCoupons(ctx, {})).items.length === 0) {
    for (const coupon of DEMO_COUPONS) {
      await createCoupon(ctx, { ...coupon, isListed: true });
    }
  }
}

export default { open: () => ({ controls, seed }) };
