import {
  countPaymentProblems,
  lastReconciledAt,
  listPaymentProblems,
} from '../../../domains/money/index.js';
import { listStuckPartnerOrders } from '../../../domains/services/index.js';
import {
  countFailingJobs,
  failingJobs,
} from '../../../platform/jobs/problems.js';
import { listLeftWallets } from '../corrections/wallets.js';

const SHOWN = 50;

const totalOf = items => items[0]?.total ?? 0;

/** The oldest of each kind, and how many there are. */
export async function listProblems(ctx) {
  const [ofMoney, purchases, wallets, jobs, reconciledAt] = await Promise.all([
    listPaymentProblems(ctx, SHOWN),
    listStuckPartnerOrders(ctx, SHOWN),
    listLeftWallets(ctx, SHOWN),
    failingJobs(ctx, SHOWN),
    lastReconciledAt(ctx),
  ]);
  const counted = Object.entries({ ...ofMoney, purchases, wallets, jobs }).map(
    ([kind, items]) => [kind, { items, total: totalOf(items) }],
  );
  return { ...Object.fromEntries(counted), reconciledAt };
}

export async function countProblems(ctx) {
  const [ofMoney, purchases, wallets, jobs] = await Promise.all([
    countPaymentProblems(ctx),
    listStuckPartnerOrders(ctx, 1),
    listLeftWallets(ctx, 1),
    countFailingJobs(ctx),
  ]);
  return ofMoney + totalOf(purchases) + totalOf(wallets) + jobs;
}
