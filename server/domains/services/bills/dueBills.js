import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { keyOf } from './orderKind.js';

const nextCheckAt = ({ clock }) => addSeconds(clock.now(), DAY_S);

/** Keeps the biller's latest answer with the account, if the user has saved it. */
export function noteBill({ db }, { userId, billerId, consumerNo }, bill) {
  const { billNo, dueP, dueDate } = bill ?? {};
  const key = dueP > 0 ? keyOf({ billerId, consumerNo, billNo }) : null;
  const due = json(key && { dueP, dueDate });
  return db.run`
    update saved_billers set bill_key = ${key}, bill = ${due}
    where user_id = ${userId} and biller_id = ${billerId} and consumer_no = ${consumerNo}`;
}

export const watchBills = (ctx, { userId, id }) =>
  ctx.jobs.enqueue('bill.check', { userId, id }, { at: nextCheckAt(ctx) });

/** Asks about a saved account once a day, for as long as it stays saved. */
export async function checkForBill(ctx, { userId, id }) {
  const saved = await ctx.db.one`
    select * from saved_billers where user_id = ${userId} and id = ${id}`;
  if (!saved) {
    return null;
  }
  const { billerId, consumerNo } = saved;
  const bill = await ctx.providers.billers.fetchBill({ billerId, consumerNo });
  await noteBill(ctx, saved, bill);
  return { againAt: nextCheckAt(ctx) };
}
