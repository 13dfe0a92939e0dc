import { json, sql } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { nullable, object, string, time } from '../../../platform/schemas.js';
import { fingerprint } from '../../../platform/signing.js';

export const actionSchema = object({
  id: string,
  staffName: nullable(string),
  action: string,
  subjectId: nullable(string),
  subject: string,
  details: { type: 'object', additionalProperties: true },
  at: time,
});

/**
 * Writes the log inside the action's own transaction, so that neither exists without the other.
 * `subject` names the thing acted on. Gives false for a retry: the same `onceKey` on the same thing.
 */
export async function recordAction(
  { db, clock },
  staff,
  { action, subjectId = null, subject, details = {}, onceKey = null },
) {
  if (!db.inTransaction()) {
    throw new Error(`${action} was recorded outside its transaction`);
  }
  const staffId = staff?.id ?? null;
  const isNew = await db.run`
    insert into staff_actions (id, staff_id, action, subject_id, subject, details, once_key, at)
    values (${newId()}, ${staffId}, ${action}, ${subjectId}, ${subject},
      ${json(details)}, ${onceKey}, ${clock.now()})
    on conflict (subject_id, once_key) do nothing`;
  if (isNew) {
    return true;
  }
  const earlier = await db.one`
    select details from staff_actions where subject_id = ${subjectId} and once_key = ${onceKey}`;
  if (fingerprint(earlier.details) !== fingerprint(details)) {
    throw conflict(
      'requestIdReused',
      'An earlier try went through with other values. Check the result before you go on.',
    );
  }
  return false;
}

const NAMED_ACTIONS = sql`
  select a.*, s.name as staff_name from staff_actions a left join staff s on s.id = a.staff_id`;

export async function listActions({ db }, query) {
  const byStaff = query.staffId
    ? sql`a.staff_id = ${query.staffId}`
    : sql`true`;
  return pageOf(
    await db.many`
      ${NAMED_ACTIONS} where ${byStaff} and a.id < ${startAfter(query)}
      order by a.id desc limit ${PAGE_ROWS}`,
  );
}

const SHOWN_WITH_A_RECORD = 100;

/** The latest actions on one record, oldest first. */
export async function actionsOn({ db }, subjectId) {
  const latest = await db.many`
    ${NAMED_ACTIONS} where a.subject_id = ${subjectId} order by a.id desc limit ${SHOWN_WITH_A_RECORD}`;
  return latest.reverse();
}
