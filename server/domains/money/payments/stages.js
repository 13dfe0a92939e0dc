import { STAGES, stagesWhere } from '../../../../rules/paymentStages.js';
import { METHODS } from '../../../../rules/payMethods.js';
import { sql } from '../../../platform/database/index.js';

/**
 * A transfer that succeeds late cannot be recalled. A top-up stands too, unless its payer gave it
 * up or was told that the money is coming back.
 */
const lateSuccessStands = (stage, { irrevocable, goesToPayee }) =>
  goesToPayee || (irrevocable && ['timedOut', 'declined'].includes(stage));

export function nextStage(stage, { outcome, mayBeStale }, purpose) {
  // Events come in any order, so only the answer to an enquiry may call off a reversal.
  if (stage === 'reversing' && outcome === 'success' && mayBeStale) {
    return undefined;
  }
  const next = STAGES[stage].next[outcome];
  return next === 'paidLate' && lateSuccessStands(stage, purpose)
    ? 'paid'
    : next;
}

/** A condition on `stage`, from a test of its row in STAGES. Literals let it match a partial index. */
export const stageIs = test =>
  sql`stage in (${sql.join(stagesWhere(test).map(name => sql.lit(name)))})`;

export const AWAITS_BANK = stageIs(({ money }) => money === 'unknown');

/** The bank still owes its answer, or its reversal. */
export const WITH_THE_BANK = stageIs(
  ({ money, status }) =>
    money === 'unknown' || (money === 'returning' && status === 'failed'),
);

export const ageS = ({ clock }, since) =>
  (clock.now() - new Date(since)) / 1000;

export const outsidePart = ({ amountP, walletP }) => amountP - walletP;

/** Where a payment's money sits in a stage, as `[account, paise]` pairs that sum to zero. */
function position(payment, stage, { account }) {
  const { amountP, walletP, method } = payment;
  const outsideP = outsidePart(payment);
  if (stage === 'pending') {
    return [
      ['wallet', -walletP],
      ['held', walletP],
    ];
  }
  const fromOutside = [METHODS[method].account, -outsideP];
  const positions = {
    kept: [['wallet', -walletP], fromOutside, [account, amountP]],
    returning: [fromOutside, ['refundsPayable', outsideP]],
  };
  return positions[STAGES[stage]?.money] ?? [];
}

/** The journal entry that takes the money from where it sat to where it now belongs. */
export function legsBetween(payment, from, to, purpose) {
  const legs = {};
  for (const [stage, sign] of [
    [from, -1],
    [to, 1],
  ]) {
    for (const [account, paise] of position(payment, stage, purpose)) {
      legs[account] = (legs[account] ?? 0) + sign * paise;
    }
  }
  return legs;
}
