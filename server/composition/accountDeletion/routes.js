import { destinationFields } from '../../domains/money/index.js';
import {
  array,
  boolean,
  count,
  enumOf,
  nullable,
  object,
  paise,
  string,
} from '../../platform/schemas.js';
import { deleteAccount, planDeletion } from './deleting.js';

const plan = object({
  obstacles: array(string),
  walletP: count,
  refundP: count,
  restP: count,
  canPayOut: boolean,
  bankLink: nullable(object({ bankName: string, maskedAccount: string })),
  payingOutP: count,
});

export function routes(app, ctx) {
  app.get(
    '/me/deletion',
    {
      schema: {
        summary:
          'What stands in the way of deleting the account, and where the wallet’s balance would go',
        response: { 200: plan },
      },
    },
    ({ userId }) => planDeletion(ctx, userId),
  );

  app.delete(
    '/me',
    {
      schema: {
        summary:
          'Empty the wallet and delete the account. After `payingOut`, it finishes when the money has landed',
        body: object({}, { to: object({}, destinationFields), giveUpP: paise }),
        response: { 200: object({ status: enumOf(['deleted', 'payingOut']) }) },
      },
    },
    async ({ userId, body }) => ({
      status: await deleteAccount(ctx, userId, body),
    }),
  );
}
