import {
  bankLinkSchema,
  findPrimaryLink,
  listRecentPayees,
  listRecentPeople,
  listTransactions,
  payeeSchema,
  transactionSchema,
  walletBalance,
} from '../../domains/money/index.js';
import {
  listDueBills,
  savedBillerSchema,
} from '../../domains/services/index.js';
import { defineModule } from '../../platform/defineModule.js';
import { array, count, nullable, object } from '../../platform/schemas.js';

const RECENT_TRANSACTIONS = 5;

const hub = object({
  walletP: count,
  bankLink: nullable(bankLinkSchema),
  dueBills: array(savedBillerSchema),
  payees: array(payeeSchema),
  people: array(payeeSchema),
  transactions: array(transactionSchema),
});

async function readHub(ctx, userId) {
  const [walletP, bankLink = null, dueBills, payees, people, transactions] =
    await Promise.all([
      walletBalance(ctx, userId),
      findPrimaryLink(ctx, userId),
      listDueBills(ctx, userId),
      listRecentPayees(ctx, userId),
      listRecentPeople(ctx, userId),
      listTransactions(ctx, userId, {}, RECENT_TRANSACTIONS),
    ]);
  return { walletP, bankLink, dueBills, payees, people, transactions };
}

export default defineModule({
  routes(app, ctx) {
    app.get(
      '/pay-hub',
      {
        schema: {
          summary:
            'The wallet, the primary account, due bills, and recent payees, people (those who sent money too) and transactions',
          response: { 200: hub },
        },
      },
      ({ userId }) => readHub(ctx, userId),
    );
  },
});
