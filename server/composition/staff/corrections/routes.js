import { destinationFields } from '../../../domains/money/index.js';
import {
  boolean,
  clientRequestId,
  enumOf,
  id,
  idParams,
  integer,
  MAX_AMOUNT_P,
  object,
  paise,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import {
  answerChargeback,
  failPurchase,
  redirectRefund,
  writeOffDifference,
} from './payments.js';
import { forfeitLeftWallet, payOutLeftWallet } from './wallets.js';

const { bankLinkId, ...typedDestination } = destinationFields;
const name = text(100);
const netPaise = integer(-MAX_AMOUNT_P, MAX_AMOUNT_P);

const CORRECTIONS = {
  '/staff/payments/:id/redirect-refund': {
    summary:
      'Send a refund that the gateway has refused to the wallet, a UPI ID or an account',
    required: { refundId: id },
    optional: { wallet: boolean, name, ...typedDestination },
    make: redirectRefund,
  },
  '/staff/payments/:id/fail-purchase': {
    summary:
      'Fail and refund a recharge, bill or booking that its partner has not answered',
    make: failPurchase,
  },
  '/staff/payments/:id/answer-chargeback': {
    summary: 'Record the shop’s answer to a chargeback',
    required: {
      disputeId: text(200),
      answer: enumOf(['contested', 'accepted']),
    },
    make: answerChargeback,
  },
  '/staff/payments/:id/write-off': {
    summary: 'Write off a payment’s difference with the bank',
    required: { oursP: netPaise, banksP: netPaise },
    make: writeOffDifference,
  },
  '/staff/shoppers/:id/pay-out-wallet': {
    summary: 'Pay out what is left in a deleted account’s wallet',
    required: { amountP: paise, name },
    optional: typedDestination,
    make: payOutLeftWallet,
  },
  '/staff/shoppers/:id/forfeit-wallet': {
    summary: 'Write off what is left in a deleted account’s wallet',
    required: { amountP: paise },
    make: forfeitLeftWallet,
  },
};

export function correctionRoutes(app, ctx) {
  for (const [path, { summary, required, optional, make }] of Object.entries(
    CORRECTIONS,
  )) {
    app.post(
      path,
      forAdmins(summary, {
        params: idParams,
        body: object(
          { ...required, reason: text(500), clientRequestId },
          optional,
        ),
        reply: object({}),
      }),
      request => make(ctx, request),
    );
  }
}
