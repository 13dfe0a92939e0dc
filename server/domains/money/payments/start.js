import { methodRefusal } from '../../../../rules/payMethods.js';
import { badField, conflict, found } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { fingerprint } from '../../../platform/signing.js';
import { bankReturnUrl, getBankOffers } from '../bankLinks/index.js';
import { scheduleFollowUp } from './followUp.js';
import { openPurposeNames, purposeOf } from './purposes.js';
import { insertPayment } from './queries.js';
import { applyReport, enterStage } from './settle.js';
import { findSource } from './sources.js';
import { outsidePart } from './stages.js';

function acceptedPurpose(ctx, request) {
  const names = openPurposeNames(ctx);
  if (!names.includes(request.purpose)) {
    throw badField(
      'purpose',
      'badPurpose',
      `purpose must be one of ${names.join(', ')}.`,
    );
  }
  return purposeOf(ctx, request);
}

/** Settles how the amount divides between the wallet and one other method. */
function divide(request, purpose) {
  const { amountP, method } = request;
  const walletP = request.walletP || (method === 'wallet' ? amountP : 0);
  if (!purpose.methods.includes(method)) {
    throw badField(
      'method',
      'methodNotAllowed',
      'That method cannot pay for this.',
    );
  }
  if (walletP > 0 && !purpose.methods.includes('wallet')) {
    throw badField(
      'walletP',
      'methodNotAllowed',
      'The wallet cannot pay for this.',
    );
  }
  if (walletP > amountP || (method === 'wallet' && walletP < amountP)) {
    throw badField(
      'walletP',
      'badWalletPart',
      'The wallet’s part does not fit the amount.',
    );
  }
  if (walletP === amountP) {
    return { method: 'wallet', walletP };
  }
  const refusal = methodRefusal(method, amountP - walletP);
  if (refusal) {
    throw badField('method', refusal.code, refusal.message);
  }
  return { method, walletP };
}

/** The payment that this very request made before, if any. Refuses a request that clashes with one. */
async function findRepeat(
  { db },
  { userId, clientRequestId, requestFingerprint, purpose, refId = null },
) {
  const earlier = await db.many`
    select * from payments where user_id = ${userId} and client_request_id = ${clientRequestId}
    union all
    select * from payments where user_id = ${userId} and ref_id = ${refId}
      and purpose = ${purpose} and (claims_ref or stage = 'paid')`;
  const repeat = earlier.find(
    payment => payment.clientRequestId === clientRequestId,
  );
  if (repeat && repeat.requestFingerprint !== requestFingerprint) {
    throw conflict(
      'requestIdReused',
      'That clientRequestId was used for a different payment.',
    );
  }
  if (!repeat && earlier.length > 0) {
    throw earlier[0].stage === 'paid'
      ? conflict('alreadyPaid', 'This has already been paid.', {
          paymentId: earlier[0].id,
        })
      : conflict(
          'paymentInProgress',
          'A payment for this is still with the bank.',
          { paymentId: earlier[0].id },
        );
  }
  return repeat;
}

async function prepareForBank(ctx, request, { payee }, bankOffers) {
  const { userId } = request;
  const limit = {
    name: 'bankPayments',
    max: ctx.settings.BANK_PAYMENTS_PER_MINUTE,
    windowS: 60,
  };
  await consumeRateLimit(ctx, limit, userId);
  const { shown, forBank } = await findSource(ctx, userId, request, bankOffers);
  const { phone } = found(
    await ctx.db.one`
      select phone from user_profiles where id = ${userId} and deleted_at is null`,
    'account',
  );
  return {
    stage: 'pending',
    source: shown,
    bankRequest: { ...forBank, phone, payee },
  };
}

async function recordAttempt(ctx, request, purpose, bankOffers) {
  const owed = await purpose.owed(ctx, request);
  if (owed.amountP !== request.amountP) {
    throw conflict('amountChanged', 'The amount to pay has changed.', {
      amountP: owed.amountP,
    });
  }
  const opening =
    request.method === 'wallet'
      ? { stage: 'paid' }
      : await prepareForBank(ctx, request, owed, bankOffers);
  const payment = await insertPayment(ctx, {
    ...request,
    ...opening,
    title: owed.title,
    subject: owed.subject,
  });
  await enterStage(ctx, payment, null);
  if (payment.stage === 'pending') {
    await scheduleFollowUp(ctx, payment);
  }
  return payment;
}

async function sendToBank(ctx, payment) {
  const { id: paymentId, method, bankRequest } = payment;
  const report = await ctx.providers.bank
    .startPayment({
      ...bankRequest,
      paymentId,
      method,
      amountP: outsidePart(payment),
      returnUrl: bankReturnUrl(ctx),
    })
    .catch(() => null);
  // No answer means unknown, not failed: a repeat of the request or the follow-up settles it.
  return report ? applyReport(ctx, payment, report) : payment;
}

export async function startPayment(ctx, userId, body) {
  const purpose = acceptedPurpose(ctx, body);
  if (!body.refId && !purpose.needsNoRef) {
    throw badField('refId', 'badRequest', 'refId is required.');
  }
  const request = {
    ...body,
    ...divide(body, purpose),
    userId,
    refId: purpose.needsNoRef ? null : body.refId,
    requestFingerprint: fingerprint(body),
  };
  const bankOffers =
    body.emiMonths || body.bankId ? await getBankOffers(ctx) : {};
  const payment = await ctx.db.transactionFor(
    userId,
    async () =>
      (await findRepeat(ctx, request)) ??
      recordAttempt(ctx, request, purpose, bankOffers),
  );
  const isUnsent = payment.stage === 'pending' && !payment.bankPageUrl;
  return isUnsent ? sendToBank(ctx, payment) : payment;
}
