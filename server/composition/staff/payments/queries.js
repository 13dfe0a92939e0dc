import { paymentView } from '../../../domains/money/index.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { pageOf } from '../../../platform/paging.js';
import { lookUp } from '../lookUp.js';
import { getShopper, SHOPPER } from '../shoppers.js';

const LATEST_SHOWN = 5;

export async function findPayments({ db }, query) {
  const byReference = reference => sql`gateway_ref = ${reference}`;
  const matches = lookUp('payments', byReference, query);
  const rows = await db.many`
    select p.*, ${SHOPPER} from (${matches}) p join user_profiles u on u.id = p.user_id order by p.id desc`;
  return pageOf(rows.map(paymentView));
}

/** The payments that a ticket is about, and the shopper's latest. */
export async function paymentsBeside({ db }, { userId, orderId, paymentId }) {
  const theirs = sql`select * from payments where user_id = ${userId}`;
  const rows = await db.many`
    ${theirs} and (id = ${paymentId} or ref_id = ${orderId})
    union (${theirs} order by id desc limit ${LATEST_SHOWN}) order by id desc`;
  return rows.map(paymentView);
}

export async function paymentDetail(ctx, id) {
  const { db } = ctx;
  const payment = found(
    await db.one`select * from payments where id = ${id}`,
    'payment',
  );
  const [shopper, refunds, difference, purchase] = await Promise.all([
    getShopper(ctx, payment.userId),
    db.many`select * from refunds where user_id = ${payment.userId} and payment_id = ${id} order by id`,
    db.one`select * from bank_differences where payment_id = ${id}`,
    db.one`select status, partner_ref from purchases
      where user_id = ${payment.userId} and id = ${payment.refId} and payment_id = ${id}`,
  ]);
  return { ...paymentView(payment), shopper, refunds, difference, purchase };
}
