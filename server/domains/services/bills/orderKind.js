import { conflict } from '../../../platform/errors.js';
import { fingerprint } from '../../../platform/signing.js';

export const keyOf = ({ billerId, consumerNo, billNo }) =>
  fingerprint([billerId, consumerNo, billNo]);

/** The order, of any user, that has paid this bill. The biller may not have heard of it yet. */
export async function paidThrough({ db }, bill) {
  const key = keyOf(bill);
  const paid =
    await db.one`select purchase_id from paid_bills where bill_key = ${key}`;
  return paid?.purchaseId;
}

export const orderKind = {
  purpose: 'bill',
  notices: { success: 'billPaid', failed: 'billFailed' },

  async checkPayable(ctx, { details }) {
    if (await paidThrough(ctx, details)) {
      throw conflict('alreadyPaid', 'This bill has already been paid.');
    }
  },

  onPaid: ({ db }, { id, details }) => db.run`
    insert into paid_bills (bill_key, purchase_id)
    values (${keyOf(details)}, ${id}) on conflict do nothing`,

  async send(ctx, { id, amountP, details }) {
    // Someone else paid while this payer was at the bank.
    if ((await paidThrough(ctx, details)) !== id) {
      return { outcome: 'failed' };
    }
    const { billerId, consumerNo, billNo } = details;
    return ctx.providers.billers.payBill({
      orderId: id,
      billerId,
      consumerNo,
      billNo,
      amountP,
    });
  },

  onFailed: ({ db }, { id, details }) => db.run`
    delete from paid_bills
    where bill_key = ${keyOf(details)} and purchase_id = ${id}`,
};
