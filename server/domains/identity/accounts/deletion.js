import { keepNumberHash } from './numbers.js';
import { SESSION_ENDED } from './sessions.js';

async function scrub(ctx, userId) {
  const { db, clock } = ctx;
  await keepNumberHash(ctx, userId);
  await db.run`
    update users set phone = null, name = '', email = null, language = default,
      former_phone = null, detached_at = null,
      member_until = null, deleted_at = coalesce(deleted_at, ${clock.now()})
    where id = ${userId}`;
  const sessions = await db.many`
    select id from sessions where user_id = ${userId}`;
  sessions.forEach(({ id }) => db.publish(SESSION_ENDED, id));
}

export const deletion = { scrub, erases: ['sessions', 'email_addresses'] };
