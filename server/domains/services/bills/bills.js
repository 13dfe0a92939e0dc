import { parseConsumerNo } from '../../../../rules/bills.js';
import { HOUR_S } from '../../../../rules/time.js';
import {
  ApiError,
  badField,
  conflict,
  parseField,
} from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { fingerprint } from '../../../platform/signing.js';
import { numberHashOf } from '../../identity/index.js';
import { createPartnerOrder } from '../partnerOrders/index.js';
import { noteBill } from './dueBills.js';
import { orderKind, paidThrough } from './orderKind.js';

function blameBiller(error) {
  throw error.code === 'providerUnavailable'
    ? new ApiError(
        503,
        'billerUnavailable',
        'The biller is not answering. Try again in a few minutes.',
      )
    : error;
}

/** Asks the biller about a consumer. Limited for each mobile number, since the answer has a person's name in it. */
export async function lookUpAccount(ctx, userId, request) {
  const { billers } = ctx.providers;
  const { billerId } = request;
  const biller = await billers.getBiller({ billerId }).catch(blameBiller);
  if (!biller) {
    throw badField('billerId', 'badBiller', 'Choose a biller from the list.');
  }
  const consumerNo = parseField(request, 'consumerNo', typed =>
    parseConsumerNo(typed, biller.consumerNoFormat),
  );
  const limit = {
    name: 'billLookUps',
    max: ctx.settings.BILL_LOOKUPS_PER_HOUR,
    windowS: HOUR_S,
  };
  await consumeRateLimit(ctx, limit, await numberHashOf(ctx, userId));
  const bill = await billers
    .fetchBill({ billerId, consumerNo })
    .catch(blameBiller);
  await noteBill(ctx, { userId, billerId, consumerNo }, bill);
  if (!bill) {
    throw badField(
      'consumerNo',
      'unknownConsumer',
      `${biller.name} does not know this number.`,
    );
  }
  return { biller, consumerNo, bill };
}

async function checkDue(ctx, userId, bill) {
  const beingPaid = await ctx.db.one`
    select id from partner_orders
    where user_id = ${userId} and purpose = 'bill' and status = 'processing'
      and details ->> 'billerId' = ${bill.billerId} and details ->> 'consumerNo' = ${bill.consumerNo}
      and (${bill.dueP <= 0} or details ->> 'billNo' = ${bill.billNo ?? null})`;
  if (beingPaid) {
    throw conflict(
      'nothingDue',
      'You have paid this bill, and the biller has yet to confirm it.',
      { reason: 'beingPaid', billId: beingPaid.id },
    );
  }
  if (bill.dueP <= 0) {
    throw conflict('nothingDue', 'Nothing is due on this account.');
  }
  if (await paidThrough(ctx, bill)) {
    throw conflict('nothingDue', 'This bill has just been paid.', {
      reason: 'justPaid',
    });
  }
}

export async function fetchBill(ctx, userId, request) {
  const { biller, consumerNo, bill } = await lookUpAccount(
    ctx,
    userId,
    request,
  );
  const details = {
    ...bill,
    billerId: biller.id,
    billerName: biller.name,
    category: biller.category,
    consumerNo,
  };
  await checkDue(ctx, userId, details);
  return createPartnerOrder(ctx, orderKind, {
    userId,
    title: `${biller.name} ${consumerNo}`,
    amountP: bill.dueP,
    details,
    quoteKey: fingerprint(details),
  });
}
