import { addDays, addSeconds, DAY_S, istDay } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { sendNotice } from '../../../platform/outbox.js';
import { keyOf } from './orderKind.js';

const REMIND_DAYS_BEFORE = 3;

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

/** One notice when an unpaid bill arrives, and one when it nears its date. `before` is the account as it last stood. */
async function tellOfBill(ctx, before) {
  const { db, clock } = ctx;
  const { userId, id } = before;
  const unpaid = await db.one`
    select * from saved_billers s where user_id = ${userId} and id = ${id} and bill_key is not null
      and not exists (select from paid_bills where bill_key = s.bill_key)`;
  if (!unpaid) {
    return;
  }
  const { biller, consumerNo, bill, billKey, remindedOf } = unpaid;
  const needsReminder =
    remindedOf !== billKey &&
    bill.dueDate <= addDays(istDay(clock.now()), REMIND_DAYS_BEFORE);
  if (needsReminder) {
    await db.run`update saved_billers set reminded_of = ${billKey} where user_id = ${userId} and id = ${id}`;
  }
  if (needsReminder || billKey !== before.billKey) {
    await sendNotice(ctx, {
      userId,
      code: needsReminder ? 'billDueSoon' : 'billArrived',
      params: { title: `${biller.name} ${consumerNo}`, ...bill },
      about: { savedBillerId: id },
    });
  }
}

/** Asks about a saved account once a day, for as long as it stays saved. */
export async function checkForBill(ctx, { userId, id }) {
  const saved = await ctx.db.one`
    select * from saved_billers where user_id = ${userId} and id = ${id}`;
  if (!saved) {
    return null;
  }
  const { billerId, consumerNo } = saved;
  const bill = await ctx.providers.billers.fetchBill({ billerId, consumerNo });
  await ctx.db.transactionFor(userId, async () => {
    await noteBill(ctx, saved, bill);
    await tellOfBill(ctx, saved);
  });
  return { againAt: nextCheckAt(ctx) };
}
