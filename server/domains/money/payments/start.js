import { together } from '../../../platform/database/index.js';
import { badField, conflict } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { fingerprint } from '../../../platform/signing.js';
import { customerOf } from '../bankLinks/index.js';
import { scheduleFollowUp } from './followUp.js';
import { gatewayOptions, gatewayOptionsIfAny } from './gatewayOptions.js';
import { divide } from './methods.js';
import { openWithPartners } from './opening.js';
import { openPurposeNames, purposeOf } from './purposes.js';
import { insertPayment } from './queries.js';
import { enterStage } from './settle.js';
import { findSource } from './sources.js';
import { needsResend } from './view.js';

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

export const paymentInProgress = paymentId =>
  conflict('paymentInProgress', 'A payment for this is still with the bank.', {
    paymentId,
  });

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
      : paymentInProgress(earlier[0].id);
  }
  return repeat;
}

async function prepareForPartner(ctx, request, { payee, via }, options) {
  const { userId } = request;
  const limit = {
    name: 'bankPayments',
    max: ctx.settings.BANK_PAYMENTS_PER_MINUTE,
    windowS: 60,
  };
  const [, { shown, forBank, callBank }, { phone, email }] = await together(
    consumeRateLimit(ctx, limit, userId),
    findSource(ctx, request, options),
    customerOf(ctx, userId),
  );
  return {
    stage: 'pending',
    source: shown,
    bankRequest: { ...forBank, phone, email, payee, via },
    callBank,
  };
}

async function recordAttempt(ctx, request, owed, options) {
  if (owed.amountP !== request.amountP) {
    throw conflict('amountChanged', 'The amount to pay has changed.', {
      amountP: owed.amountP,
    });
  }
  const { callBank, ...opening } = request.provider
    ? await prepareForPartner(ctx, request, owed, options)
    : { stage: 'paid' };
  const payment = await insertPayment(ctx, {
    ...request,
    ...opening,
    title: owed.title,
    subject: owed.subject,
  });
  await enterStage(ctx, payment, null);
  if (payment.provider) {
    await scheduleFollowUp(ctx, payment);
  }
  return { payment, callBank };
}

/** A bank or plan that the payer chose must be checked. Otherwise the options only warn of a downtime. */
const optionsFor = (ctx, { emiMonths, bankId }) =>
  (emiMonths || bankId ? gatewayOptions : gatewayOptionsIfAny)(ctx);

export async function startPayment(ctx, caller, body) {
  const { userId } = caller;
  const purpose = acceptedPurpose(ctx, body);
  if (!body.refId && !purpose.needsNoRef) {
    throw badField('refId', 'badRequest', 'refId is required.');
  }
  const parts = divide(ctx, body);
  const partner = purpose.goesToPayee ? 'upi' : 'gateway';
  const request = {
    ...body,
    ...parts,
    caller,
    userId,
    provider: parts.method === 'wallet' ? null : partner,
    refId: purpose.needsNoRef ? null : body.refId,
    requestFingerprint: fingerprint(body),
  };
  const options =
    request.provider === 'gateway' ? await optionsFor(ctx, body) : null;
  const { payment, callBank } = await ctx.db.transactionFor(
    userId,
    async () => {
      // Asked together. A repeat finds nothing owed any more, and that refusal is passed over.
      const [finding, owing] = [
        findRepeat(ctx, request),
        purpose.owed(ctx, request),
      ];
      await Promise.allSettled([finding, owing]);
      const repeat = await finding;
      return repeat
        ? { payment: repeat }
        : recordAttempt(ctx, request, await owing, options);
    },
  );
  return needsResend(payment)
    ? openWithPartners(ctx, payment, { caller, callBank })
    : payment;
}
