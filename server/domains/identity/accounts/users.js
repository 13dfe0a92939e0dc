import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { runHooks } from '../../../platform/modules.js';

export async function getUser({ db, clock }, userId) {
  const user = await db.one`
    select id, phone, name, email, language, member_until, created_at,
      is_member_at(member_until, ${clock.now()}) as is_member
    from users where id = ${userId}`;
  return found(user, 'account');
}

/** The User as the API shows it, with what other domains add, such as the wallet's balance. */
export async function describeUser(ctx, user) {
  return Object.assign(
    {},
    user,
    ...(await runHooks(ctx, 'userFields', user.id)),
  );
}

export async function isDeleted({ db }, userId) {
  const { deletedAt } = await db.one`
    select deleted_at from users where id = ${userId}`;
  return deletedAt !== null;
}

export async function findOrCreateUser(ctx, phone) {
  const { id } = await ctx.db.one`
    insert into users (id, phone, created_at) values (${newId()}, ${phone}, ${ctx.clock.now()})
    on conflict (phone) do update set phone = excluded.phone
    returning id`;
  return getUser(ctx, id);
}

/** Changes the fields that are given. An `email` of null removes it. */
export async function updateProfile(ctx, userId, { name, email, language }) {
  await ctx.db.run`
    update users set
      name = coalesce(${name ?? null}, name),
      language = coalesce(${language ?? null}, language),
      email = case when ${email === undefined} then email else ${email ?? null} end
    where id = ${userId}`;
  return getUser(ctx, userId);
}

export const setMemberUntil = ({ db }, userId, memberUntil) =>
  db.run`update users set member_until = ${memberUntil} where id = ${userId}`;
