import { awaitsBank } from '../../../../rules/paymentStanding.js';
import { addSeconds, DAY_S, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { getPayment } from './queries.js';
import { applyReport } from './settle.js';

export const TIME_OUT_S = 5 * MINUTE_S;
// NPCI allows three status checks in two hours, the first after 90 seconds.
const CHECKS_AFTER_S = [90, TIME_OUT_S, 30 * MINUTE_S];

const ageS = ({ clock }, since) => (clock.now() - new Date(since)) / 1000;

function nextCheckAt(ctx, { createdAt }) {
  const age = ageS(ctx, createdAt);
  const later = age + (age < 2 * DAY_S ? 2 * HOUR_S : DAY_S);
  return addSeconds(
    createdAt,
    CHECKS_AFTER_S.find(after => after > age) ?? later,
  );
}

export const scheduleFollowUp = (ctx, payment) =>
  ctx.jobs.enqueue(
    'payments.followUp',
    { userId: payment.userId, paymentId: payment.id },
    { at: nextCheckAt(ctx, payment) },
  );

export async function enquire(ctx, payment) {
  const { bank } = ctx.providers;
  const report = await bank.getPayment({ paymentId: payment.id });
  // One that never reached the bank is cancelled there, so that it cannot arrive after all.
  const isLost = report.outcome === 'unknown';
  return applyReport(
    ctx,
    payment,
    isLost ? await bank.cancelPayment({ paymentId: payment.id }) : report,
  );
}

export async function followUp(ctx, { userId, paymentId }) {
  let payment = await getPayment(ctx, userId, paymentId);
  // Taken before the enquiry, so that a slow one cannot carry us past the time-out unnoticed.
  const againAt = nextCheckAt(ctx, payment);
  if (awaitsBank(payment)) {
    payment = await enquire(ctx, payment).catch(err => {
      ctx.log.warn({ err, paymentId }, 'a status check failed');
      return payment;
    });
  }
  if (
    payment.stage === 'pending' &&
    ageS(ctx, payment.createdAt) >= TIME_OUT_S
  ) {
    payment = await applyReport(ctx, payment, { outcome: 'timeUp' });
  }
  return awaitsBank(payment) ? { againAt } : null;
}

export async function followReversal(ctx, { userId, paymentId }) {
  let payment = await getPayment(ctx, userId, paymentId);
  if (payment.stage === 'reversing') {
    const report = await ctx.providers.bank.reversePayment({ paymentId });
    payment = await applyReport(ctx, payment, report);
  }
  return payment.stage === 'reversing'
    ? { againAt: nextCheckAt(ctx, payment) }
    : null;
}

/** Ends a payment that the payer walked away from. One that they approved stays as the bank says. */
export async function cancelPayment(ctx, userId, paymentId) {
  const payment = await getPayment(ctx, userId, paymentId);
  if (!awaitsBank(payment)) {
    return payment;
  }
  return applyReport(
    ctx,
    payment,
    await ctx.providers.bank.cancelPayment({ paymentId }),
  );
}
