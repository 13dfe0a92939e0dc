import { awaitsBank } from '../../../../rules/paymentStanding.js';
import { CANCELLED_BY_PAYER } from '../../../../rules/responseCodes.js';
import { askPartner, hasPayerApproved, keyOf, NO_NEWS } from './partners.js';
import { getPayment } from './queries.js';
import { applyReport } from './settle.js';

/** Closes the payment where the gateway can, and gives any news that stands in the way of cancelling. */
async function askToClose(ctx, payment) {
  const close =
    payment.provider === 'gateway' && ctx.providers.gateway?.cancelPayment;
  const report = await (close
    ? close(keyOf(payment))
    : askPartner(ctx, payment));
  return report.outcome === 'declined' ? NO_NEWS : report;
}

/**
 * Ends a payment that the payer walked away from, whether or not its partner can cancel or even
 * answers. One that they approved stays as the partner says.
 */
export async function cancelPayment(ctx, userId, paymentId) {
  const payment = await getPayment(ctx, userId, paymentId);
  if (!awaitsBank(payment)) {
    return payment;
  }
  const ask = hasPayerApproved(payment) ? askPartner : askToClose;
  const report = await ask(ctx, payment).catch(() => NO_NEWS);
  // Without its credential a transfer cannot go. A gateway's page or link can still be paid.
  const outcome = payment.provider === 'upi' ? 'declined' : 'payerLeft';
  return ctx.db.transactionFor(userId, async () => {
    const latest = await applyReport(ctx, payment, report);
    return hasPayerApproved(latest)
      ? latest
      : applyReport(ctx, latest, { outcome, code: CANCELLED_BY_PAYER });
  });
}
