import { json } from '../../../platform/database/index.js';
import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { lookUpAccount } from './bills.js';
import { noteBill, watchBills } from './dueBills.js';

const MAX_SAVED = 50;

const savedView = saved => ({ ...saved, category: saved.biller.category });

export async function listSavedBillers({ db }, userId) {
  const rows = await db.many`
    select s.*, case when paid.bill_key is null then s.bill end as due
    from saved_billers s left join paid_bills paid on paid.bill_key = s.bill_key
    where s.user_id = ${userId} order by s.id desc`;
  return rows.map(savedView);
}

/** The saved billers that have an unpaid bill, the soonest due first. */
export const listDueBills = async (ctx, userId) =>
  (await listSavedBillers(ctx, userId))
    .filter(({ due }) => due)
    .sort((a, b) => a.due.dueDate.localeCompare(b.due.dueDate));

/** Saving the same account again gives the same record. */
export async function saveBiller(ctx, userId, request) {
  const { db } = ctx;
  const { biller, consumerNo, bill } = await lookUpAccount(
    ctx,
    userId,
    request,
  );
  const id = newId();
  return db.transactionFor(userId, async () => {
    const saved = await db.one`
      insert into saved_billers (user_id, id, biller_id, biller, consumer_no)
      values (${userId}, ${id}, ${biller.id},
        ${json(biller)}, ${consumerNo})
      on conflict (user_id, biller_id, consumer_no) do update set biller = excluded.biller
      returning *`;
    await noteBill(ctx, saved, bill);
    if (saved.id === id) {
      await watchBills(ctx, saved);
    }
    const all = await listSavedBillers(ctx, userId);
    if (all.length > MAX_SAVED) {
      throw conflict(
        'tooManyBillers',
        `You can save up to ${MAX_SAVED} billers. Remove one first.`,
        { max: MAX_SAVED },
      );
    }
    return all.find(each => each.id === saved.id);
  });
}

export const removeSavedBiller = async ({ db }, userId, id) =>
  savedView(
    found(
      await db.one`delete from saved_billers where user_id = ${userId} and id = ${id} returning *`,
      'saved biller',
    ),
  );
