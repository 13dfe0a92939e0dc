import { json } from '../platform/database/index.js';
import { conflict, found } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { lookUpAccount } from './bills.js';

const MAX_SAVED = 50;

const savedView = saved => ({ ...saved, category: saved.biller.category });

export async function listSavedBillers({ db }, userId) {
  const rows =
    await db.many`select * from saved_billers where user_id = ${userId} order by id desc`;
  return rows.map(savedView);
}

/** Saving the same account again gives the same record. */
export async function saveBiller(ctx, userId, request) {
  const { db } = ctx;
  const { biller, consumerNo } = await lookUpAccount(ctx, userId, request);
  return db.transactionFor(userId, async () => {
    const saved = await db.one`
      insert into saved_billers (user_id, id, biller_id, biller, consumer_no)
      values (${userId}, ${newId()}, ${biller.id},
        ${json(biller)}, ${consumerNo})
      on conflict (user_id, biller_id, consumer_no) do update set biller = excluded.biller
      returning *`;
    if ((await listSavedBillers(ctx, userId)).length > MAX_SAVED) {
      throw conflict(
        'tooManyBillers',
        `You can save up to ${MAX_SAVED} billers. Remove one first.`,
        { max: MAX_SAVED },
      );
    }
    return savedView(saved);
  });
}

export const removeSavedBiller = async ({ db }, userId, id) =>
  savedView(
    found(
      await db.one`delete from saved_billers where user_id = ${userId} and id = ${id} returning *`,
      'saved biller',
    ),
  );
