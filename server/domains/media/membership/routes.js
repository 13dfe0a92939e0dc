import { HOUR_S } from '../../../../rules/time.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import {
  boolean,
  count,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { getUser } from '../../identity/index.js';
import {
  askStoreAgain,
  latestSubscription,
  redeemReceipt,
} from './subscriptions.js';

const MAX_RECEIPT_LENGTH = 32_000;
const STORE_CHECKS = { name: 'storeChecks', max: 60, windowS: HOUR_S };

const response = {
  200: object({
    isMember: boolean,
    memberUntil: nullable(time),
    subscription: nullable(
      object({
        planId: string,
        priceP: count,
        willRenew: boolean,
        manageUrl: string,
      }),
    ),
  }),
};

async function membershipOf(ctx, userId) {
  const [user, subscription] = await Promise.all([
    getUser(ctx, userId),
    latestSubscription(ctx, userId),
  ]);
  return { ...user, subscription: subscription ?? null };
}

export function routes(app, ctx) {
  app.get(
    '/membership',
    { schema: { summary: 'The membership and when it renews', response } },
    ({ userId }) => membershipOf(ctx, userId),
  );

  app.post(
    '/membership/receipt',
    {
      schema: {
        summary: 'Join or restore with an app store’s receipt',
        body: object({ receipt: text(MAX_RECEIPT_LENGTH) }),
        response,
      },
    },
    async ({ userId, body }) => {
      await consumeRateLimit(ctx, STORE_CHECKS, userId);
      await redeemReceipt(ctx, userId, body.receipt);
      return membershipOf(ctx, userId);
    },
  );

  app.post(
    '/membership/refresh',
    {
      schema: {
        summary: 'Ask the app store now, as after a visit to its page',
        response,
      },
    },
    async ({ userId }) => {
      const subscription = await latestSubscription(ctx, userId);
      if (subscription) {
        await consumeRateLimit(ctx, STORE_CHECKS, userId);
        await askStoreAgain(ctx, subscription);
      }
      return membershipOf(ctx, userId);
    },
  );
}
