import { isApproved } from '../../../../rules/paymentStanding.js';
import { ApiError } from '../../../platform/errors.js';

export const bankReturnUrl = ({ settings }) =>
  `${settings.PUBLIC_URL}/bank/return`;

/** A payment outlives the adapter that took it, so its absence is an outage like any other. */
export function partner({ providers }, name) {
  if (!providers[name]) {
    throw new ApiError(
      503,
      'providerUnavailable',
      `This shop has no ${name} adapter.`,
      { provider: name },
    );
  }
  return providers[name];
}

export const payerOf = ({ userId, bankRequest }) => ({
  id: userId,
  phone: bankRequest?.phone,
  email: bankRequest?.email ?? undefined,
});

/** How a partner is told which payment is meant. */
export const keyOf = ({ id, handle }) => ({
  paymentId: id,
  handle: handle ?? undefined,
});

export const hasPayerApproved = payment =>
  Boolean(payment.sentAt) || isApproved(payment);

export const NO_NEWS = { outcome: 'unknown' };

/**
 * What the UPI bank's Report means for a payment. For a purchase it speaks only for the payer's
 * side: it can say that nothing left the account, but only the gateway can say that money arrived.
 */
export function fromUpiBank({ provider }, report) {
  const { outcome, code } = report;
  if (provider === 'upi') {
    return outcome === 'pending' ? { ...report, code: code ?? '01' } : report;
  }
  return outcome === 'declined' ? { outcome, code } : NO_NEWS;
}

export async function askPartner(ctx, payment, { askNpci = false } = {}) {
  if (payment.provider === 'gateway') {
    return partner(ctx, 'gateway').getPayment(keyOf(payment));
  }
  const question = { ...keyOf(payment), customer: payerOf(payment), askNpci };
  return fromUpiBank(payment, await partner(ctx, 'upi').getPayment(question));
}
