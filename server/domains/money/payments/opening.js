import { parseUpiQr } from '../../../../rules/index.js';
import { TIME_OUT_S } from '../../../../rules/paymentStages.js';
import { addSeconds } from '../../../../rules/time.js';
import { requireBound } from '../bankLinks/index.js';
import { asAddress } from './formPage.js';
import {
  askPartner,
  bankReturnUrl,
  fromUpiBank,
  NO_NEWS,
  partner,
  payerOf,
} from './partners.js';
import { getPayment } from './queries.js';
import { applyReport } from './settle.js';
import { outsidePart } from './stages.js';

/**
 * Applies the Report that `ask()` gives. No answer means unknown, not failed, and is left to the
 * follow-up. A refusal to take the request at all means that nothing was sent.
 */
async function applyAnswer(ctx, payment, ask) {
  const report = await ask().catch(async error => {
    if (error.code === 'providerUnavailable') {
      return NO_NEWS;
    }
    if (error.status < 500) {
      await applyReport(ctx, payment, { outcome: 'declined' });
    }
    throw error;
  });
  return applyReport(ctx, payment, report);
}

function startAtGateway(ctx, payment) {
  const { upiApp, platform, bankId, emi, cardToken, saveCard } =
    payment.bankRequest;
  return partner(ctx, 'gateway').startPayment({
    paymentId: payment.id,
    amountP: outsidePart(payment),
    method: payment.method,
    customer: payerOf(payment),
    expiresAt: addSeconds(payment.createdAt, TIME_OUT_S),
    returnUrl: bankReturnUrl(ctx),
    upiApp,
    platform,
    bankId,
    emi,
    cardToken,
    saveCard,
  });
}

/** What the UPI bank is asked to do. To buy from a linked account, it pays the gateway's link. */
function payAction(payment, upiLink) {
  const { accountRef, payee, via } = payment.bankRequest;
  const target = upiLink
    ? {
        payee: { vpa: parseUpiQr(upiLink).payeeVpa, qrText: upiLink },
        via: 'link',
      }
    : { payee, via: via ?? (payee.qrText ? 'scan' : 'typed') };
  return {
    id: payment.id,
    kind: 'pay',
    accountRef,
    amountP: outsidePart(payment),
    ...target,
  };
}

/** Gets from the partners what the payer must do next: open a page or a UPI app, or type a PIN. */
export const openWithPartners = (ctx, payment, { caller, callBank }) =>
  applyAnswer(ctx, payment, async () => {
    const report =
      payment.provider === 'gateway'
        ? await startAtGateway(ctx, payment)
        : { outcome: 'pending', next: {} };
    if (!payment.bankRequest.accountRef || !report.next) {
      return { ...report, nextAction: asAddress(ctx, payment, report.next) };
    }
    const action = payAction(payment, report.next.upiLink);
    const call = callBank ?? (await requireBound(ctx, caller));
    const { challenge, url } = await call('prepare', { action });
    return { ...report, nextAction: { challenge, url, action } };
  });

const claimSending = ({ db, clock }, { userId, id }) =>
  db.transactionFor(
    userId,
    () => db.one`
      update payments set sent_at = ${clock.now()}
      where user_id = ${userId} and id = ${id} and stage = 'pending' and sent_at is null
      returning *`,
  );

/** Sends the pad's credential, at most once and only while the payment is pending. It is never stored. */
export async function submitCredential(ctx, caller, paymentId, credential) {
  const read = () => getPayment(ctx, caller.userId, paymentId);
  const unsent = await read();
  if (!unsent.nextAction?.challenge) {
    return unsent;
  }
  const callBank = await requireBound(ctx, caller);
  const payment = await claimSending(ctx, unsent);
  if (!payment) {
    return read();
  }
  return applyAnswer(ctx, payment, async () => {
    const { nextAction, sentAt } = payment;
    const report = fromUpiBank(
      payment,
      await callBank('submit', {
        action: nextAction.action,
        credential,
        sentAt,
      }),
    );
    return report === NO_NEWS ? askPartner(ctx, payment) : report;
  });
}
