import { isPeakHour, STATUS_CHECKS } from '../../../../rules/npci.js';
import { STAGES, TIME_OUT_S } from '../../../../rules/paymentStages.js';
import { awaitsBank } from '../../../../rules/paymentStanding.js';
import { addSeconds, DAY_S, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { askPartner } from './partners.js';
import { getPayment } from './queries.js';
import { applyReport } from './settle.js';
import { ageS } from './stages.js';

const CHECKS_AFTER_S = [STATUS_CHECKS.firstAfterS, TIME_OUT_S, 30 * MINUTE_S];
// A bank can still authorise a payment that had failed.
const FAILURES_WATCHED_FOR_S = 3 * DAY_S;

const seemsUnpaid = ({ stage }) => STAGES[stage].money === 'untouched';

function nextCheckAt(ctx, payment) {
  const { createdAt, sentAt } = payment;
  const now = ctx.clock.now();
  const isUrgent = !seemsUnpaid(payment) && ageS(ctx, createdAt) < 2 * DAY_S;
  const times = [
    ...CHECKS_AFTER_S.map(afterS => addSeconds(createdAt, afterS)),
    addSeconds(sentAt ?? createdAt, STATUS_CHECKS.firstAfterS),
    addSeconds(now, isUrgent ? 2 * HOUR_S : DAY_S),
  ];
  return new Date(Math.min(...times.filter(time => time > now)));
}

const hadTimeToArrive = (ctx, { sentAt }) =>
  Boolean(sentAt) && ageS(ctx, sentAt) >= STATUS_CHECKS.firstAfterS;

/** Takes one of the few checks that NPCI allows. It is counted first, since a lost reply counts too. */
async function claimNpciCheck(ctx, payment) {
  const isAllowed =
    payment.provider === 'upi' &&
    awaitsBank(payment) &&
    hadTimeToArrive(ctx, payment) &&
    !isPeakHour(ctx.clock.now());
  const claim = () => ctx.db.run`
    update payments set status_checks = status_checks + 1
    where user_id = ${payment.userId} and id = ${payment.id} and status_checks < ${STATUS_CHECKS.max}`;
  return isAllowed && (await claim()) > 0;
}

/** Whether a payment that its partner has never heard of can no longer reach it. */
function isLost(ctx, payment) {
  if (payment.provider === 'gateway') {
    return true;
  }
  return payment.sentAt
    ? hadTimeToArrive(ctx, payment)
    : payment.stage !== 'pending';
}

export async function enquire(ctx, payment) {
  const failsIfUnknown = isLost(ctx, payment);
  const askNpci = await claimNpciCheck(ctx, payment);
  const report = await askPartner(ctx, payment, { askNpci });
  const neverArrived = report.outcome === 'unknown' && failsIfUnknown;
  return applyReport(
    ctx,
    payment,
    neverArrived ? { outcome: 'declined' } : report,
  );
}

/** The same, but gives the payment as it was when its partner does not answer. */
export const tryToEnquire = (ctx, payment) =>
  enquire(ctx, payment).catch(err => {
    ctx.log.warn({ err, paymentId: payment.id }, 'a status check failed');
    return payment;
  });

export const scheduleFollowUp = (ctx, payment) =>
  ctx.jobs.enqueue(
    'payments.followUp',
    { userId: payment.userId, paymentId: payment.id },
    { at: nextCheckAt(ctx, payment) },
  );

export async function followUp(ctx, { userId, paymentId }) {
  let payment = await getPayment(ctx, userId, paymentId);
  // Taken before the enquiry, so that a slow one cannot carry us past the time-out unnoticed.
  const againAt = nextCheckAt(ctx, payment);
  if (awaitsBank(payment) || seemsUnpaid(payment)) {
    payment = await tryToEnquire(ctx, payment);
  }
  const age = ageS(ctx, payment.createdAt);
  if (payment.stage === 'pending' && age >= TIME_OUT_S) {
    payment = await applyReport(ctx, payment, { outcome: 'timeUp' });
  }
  const isWatched =
    awaitsBank(payment) ||
    (seemsUnpaid(payment) && age < FAILURES_WATCHED_FOR_S);
  return isWatched ? { againAt } : null;
}

/** Partners reverse a failed debit by themselves, so this only asks until it is done. */
export async function followReversal(ctx, { userId, paymentId }) {
  let payment = await getPayment(ctx, userId, paymentId);
  if (payment.stage === 'reversing') {
    payment = await enquire(ctx, payment);
  }
  return payment.stage === 'reversing'
    ? { againAt: nextCheckAt(ctx, payment) }
    : null;
}
