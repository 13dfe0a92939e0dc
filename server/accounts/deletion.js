import { SIGN_IN_ENDED } from './signIns.js';

async function scrub({ db, clock }, userId) {
  await db.run`
    update users set phone = null, name = '', email = null, language = default,
      member_until = null, deleted_at = coalesce(deleted_at, ${clock.now()})
    where id = ${userId}`;
  const signIns = await db.many`
    select id from sign_ins where user_id = ${userId}`;
  signIns.forEach(({ id }) => db.publish(SIGN_IN_ENDED, id));
}

export const deletion = { scrub, erases: ['sign_ins'] };
