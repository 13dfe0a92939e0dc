import {
  array,
  boolean,
  count,
  day,
  nullable,
  object,
  enumOf,
  string,
  time,
} from '../../../platform/schemas.js';

/** The codes and values of what was paid for, such as an order's `number`. */
export const subject = { type: 'object', additionalProperties: true };

export const emiPlan = object(
  {
    months: count,
    yearlyRateBp: count,
    monthlyP: count,
    interestP: count,
    totalP: count,
  },
  { issuer: string },
);

export const refund = object({
  id: string,
  paymentId: string,
  amountP: count,
  walletP: count,
  reason: string,
  createdAt: time,
  landedAt: nullable(time),
  refusedAt: nullable(time),
  payoutId: nullable(string),
  bankRef: nullable(string),
});

export const payment = object(
  {
    id: string,
    userId: string,
    purpose: string,
    refId: nullable(string),
    title: string,
    subject,
    amountP: count,
    walletP: count,
    refundedP: count,
    method: string,
    provider: nullable(string),
    source: object(
      {},
      {
        label: string,
        vpa: string,
        bankLinkId: string,
        upiApp: string,
        cardId: string,
        bankId: string,
        emi: emiPlan,
      },
    ),
    status: enumOf(['pending', 'success', 'failed', 'refunded']),
    stage: string,
    history: array(object({ stage: string, at: string })),
    gatewayRef: string,
    responseCode: nullable(string),
    message: nullable(string),
    reversed: boolean,
    reversalDueOn: nullable(day),
    needsResend: boolean,
    createdAt: time,
  },
  {
    payee: object(
      { vpa: string },
      { note: nullable(string), qrText: nullable(string) },
    ),
    nextAction: object({}, { url: string, upiLink: string, challenge: string }),
    refunds: array(refund),
  },
);
