import { conflict } from '../../../platform/errors.js';
import { fingerprint } from '../../../platform/signing.js';

export const keyOf = ({ billerId, consumerNo, billNo }) =>
  fingerprint([billerId, consumerNo, billNo]);

/** The order, of any user, that has paid this bill. The biller may not have heard of it yet. */
export async function paidThrough({ db }, bill) {
  const key = keyOf(bill);
  const paid =
    await db.one`select order_id from paid_bills where bill_key = ${key}`;
  return paid?.orderId;
}

const claimBill = ({ db }, { userId, id, details }) => db.run`
  insert into paid_bills (bill_key, order_id)
  select ${keyOf(details)}, id from partner_orders
  where user_id = ${userId} and id = ${id} and status = 'processing' for share
  on conflict do nothing`;

const ALREADY_PAID = { outcome: 'failed', reason: 'alreadyPaid' };

/** A biller does not say why it refused. With nothing due any more, the bill was paid elsewhere. */
const isPaidElsewhere = ({ providers }, account) =>
  providers.billers.fetchBill(account).then(
    bill => bill?.dueP <= 0,
    () => false,
  );

export const orderKind = {
  purpose: 'bill',
  notices: {
    success: 'billPaid',
    failed: 'billFailed',
    alreadyPaid: 'billAlreadyPaid',
  },

  async checkPayable(ctx, { details }) {
    if (await paidThrough(ctx, details)) {
      throw conflict('alreadyPaid', 'This bill has already been paid.');
    }
  },

  onPaid: claimBill,

  async send(ctx, order) {
    const { id, status, amountP, details } = order;
    // Someone else may have paid while this payer was at the bank, and may have failed since.
    await claimBill(ctx, order);
    if (status === 'processing' && (await paidThrough(ctx, details)) !== id) {
      return ALREADY_PAID;
    }
    const { billerId, consumerNo, billNo } = details;
    const answer = await ctx.providers.billers.payBill({
      orderId: id,
      billerId,
      consumerNo,
      billNo,
      amountP,
    });
    return answer.outcome === 'failed' &&
      (await isPaidElsewhere(ctx, { billerId, consumerNo }))
      ? ALREADY_PAID
      : answer;
  },

  onFailed: ({ db }, { id, details }) => db.run`
    delete from paid_bills
    where bill_key = ${keyOf(details)} and order_id = ${id}`,
};
