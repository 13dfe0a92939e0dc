import { isFromLinkedAccount } from '../../../../rules/complaints.js';
import { validate as isId } from 'uuid';
import { runHooks } from '../../../platform/modules.js';
import { recordDispute } from './disputes.js';
import { fromUpiBank } from './partners.js';
import { applyPayoutOutcome, findPayout } from './payouts.js';
import { findPaymentById, findRefund } from './queries.js';
import { applyReport } from './settle.js';

/** A partner's events cover its whole account, so one about something else is passed over. */
const aboutPayment = (concernsPartner, handle) => async (ctx, event) => {
  const payment =
    isId(event.paymentId) && (await findPaymentById(ctx, event.paymentId));
  if (payment && concernsPartner(payment)) {
    await handle(ctx, payment, event);
  }
};

const isGateways = ({ provider }) => provider === 'gateway';
const isUpiBanks = ({ provider, sentAt }) => provider === 'upi' || sentAt;

const applyEvent = (ctx, payment, report) =>
  applyReport(ctx, payment, { ...report, mayBeStale: true });

// The job asks the gateway, and knows what to check before it believes a refusal.
async function askAboutRefund(ctx, { userId }, { refundId }) {
  if (isId(refundId) && (await findRefund(ctx, userId, refundId))) {
    await ctx.jobs.enqueue('payments.refund', { userId, refundId });
  }
}

async function applyPayoutEvent(ctx, event) {
  const payout =
    isId(event.payoutId) && (await findPayout(ctx, event.payoutId));
  if (payout) {
    await applyPayoutOutcome(ctx, payout, event);
  }
}

/** By provider and kind. Events repeat, so each handler, and each hook's listener, must be safe to repeat. */
export const EVENT_HANDLERS = {
  gateway: {
    payment: aboutPayment(isGateways, applyEvent),
    refund: aboutPayment(isGateways, askAboutRefund),
    dispute: aboutPayment(isGateways, recordDispute),
  },
  upi: {
    payment: aboutPayment(isUpiBanks, (ctx, payment, report) =>
      applyEvent(ctx, payment, fromUpiBank(payment, report)),
    ),
    credit: (ctx, event) => runHooks(ctx, 'upiCredited', event),
    complaint: aboutPayment(isFromLinkedAccount, (ctx, { userId }, event) =>
      runHooks(ctx, 'complaintChanged', { ...event, userId }),
    ),
  },
  payouts: { payout: applyPayoutEvent },
};
