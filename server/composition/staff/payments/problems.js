import {
  countPaymentProblems,
  lastReconciledAt,
  listPaymentProblems,
} from '../../../domains/money/index.js';
import {
  countFailingJobs,
  failingJobs,
} from '../../../platform/jobs/problems.js';

const SHOWN = 50;

/** The oldest of each kind, and how many there are. */
export async function listProblems(ctx) {
  const [ofMoney, jobs, reconciledAt] = await Promise.all([
    listPaymentProblems(ctx, SHOWN),
    failingJobs(ctx, SHOWN),
    lastReconciledAt(ctx),
  ]);
  const counted = Object.entries({ ...ofMoney, jobs }).map(([kind, items]) => [
    kind,
    { items, total: items[0]?.total ?? 0 },
  ]);
  return { ...Object.fromEntries(counted), reconciledAt };
}

export async function countProblems(ctx) {
  const [ofMoney, jobs] = await Promise.all([
    countPaymentProblems(ctx),
    countFailingJobs(ctx),
  ]);
  return ofMoney + jobs;
}
