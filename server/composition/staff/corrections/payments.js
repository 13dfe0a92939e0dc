import { formatRupees } from '../../../../rules/index.js';
import { isDeleted } from '../../../domains/identity/index.js';
import * as money from '../../../domains/money/index.js';
import {
  askPartner,
  deliver,
  giveUp,
  ORDER_KINDS,
} from '../../../domains/services/index.js';
import { conflict, found } from '../../../platform/errors.js';
import { collectNamed } from '../../../platform/modules.js';
import { correct, readRecipient } from './correcting.js';

const paymentIn = async (ctx, { params }) =>
  found(await money.findPaymentById(ctx, params.id), 'payment');

// The log outlives an account, so it leaves out the title, which may hold a number or a name.
const about = ({ userId, id, amountP }, action, details) => ({
  userId,
  subjectId: id,
  subject: `Payment of ${formatRupees(amountP)}`,
  action,
  details,
});

export async function redirectRefund(ctx, request) {
  const payment = await paymentIn(ctx, request);
  const { userId } = payment;
  const { refundId, wallet } = request.body;
  if (wallet && (await isDeleted(ctx, userId))) {
    throw conflict(
      'accountDeleted',
      'This account is deleted, so nobody could spend its wallet.',
    );
  }
  const { recipient, to } = wallet
    ? { to: 'the wallet' }
    : await readRecipient(ctx, userId, request.body);
  // The gateway may have paid or refused it since it was last asked.
  await askPartner(money.sendRefund(ctx, { userId, refundId }));
  await money.checkForReversal(ctx, payment);
  return correct(
    ctx,
    request,
    about(payment, 'payment.refundRedirected', { refundId, to }),
    () => money.takeOverRefund(ctx, payment, { refundId, recipient }),
  );
}

export async function failPurchase(ctx, request) {
  const payment = await paymentIn(ctx, request);
  const kind = found(ORDER_KINDS[payment.purpose], 'recharge, bill or booking');
  const key = { userId: payment.userId, id: payment.refId };
  if (collectNamed(ctx.modules, 'purposes')[kind.purpose]) {
    // The partner may have an answer by now.
    await deliver(ctx, kind, key);
  }
  const entry = about(payment, 'payment.purchaseFailed', {
    refundedP: payment.amountP,
  });
  return correct(ctx, request, entry, async () => {
    if (!(await giveUp(ctx, kind, { ...key, paymentId: payment.id }))) {
      throw conflict(
        'alreadyPutRight',
        'This is no longer waiting for its partner. Nothing was changed.',
      );
    }
  });
}

export async function answerChargeback(ctx, request) {
  const payment = await paymentIn(ctx, request);
  const { disputeId, answer } = request.body;
  return correct(
    ctx,
    request,
    about(payment, 'payment.chargebackAnswered', { disputeId, answer }),
    () => money.answerChargeback(ctx, payment, { disputeId, answer }),
  );
}

export async function writeOffDifference(ctx, request) {
  const { id } = request.params;
  const { oursP, banksP } = request.body;
  // A settlement can name a payment that the shop never took.
  const payment = (await money.findPaymentById(ctx, id)) ?? {
    id,
    amountP: banksP,
  };
  return correct(
    ctx,
    request,
    about(payment, 'payment.writtenOff', { oursP, banksP }),
    () =>
      money.writeOffDifference(ctx, {
        userId: payment.userId,
        paymentId: id,
        oursP,
        banksP,
      }),
  );
}
