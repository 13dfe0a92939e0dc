import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { runHooks } from '../../../platform/modules.js';
import { askToConfirmOnce } from './emails/confirmation.js';

const MAX_ACCOUNTS_OF_A_NUMBER = 20;

/** `email` is null until its owner has confirmed it. `givenEmail` is what was typed, and is never mailed. */
const usersWhere = ({ db, clock }, condition) => db.many`
  select id, u.phone, u.name, profile.email, u.email as given_email, u.language, u.member_until,
    created_at, last_active_at, detached_at, former_phone,
    is_member_at(u.member_until, ${clock.now()}) as is_member
  from users u join user_profiles profile using (id) where ${condition}`;

export async function getUser(ctx, userId) {
  const [user] = await usersWhere(ctx, sql`id = ${userId}`);
  return found(user, 'account');
}

export const findUserByPhone = async (ctx, phone) =>
  (await usersWhere(ctx, sql`u.phone = ${phone}`))[0];

/** The account that has the number, then those that were detached from it. */
export const listUsersOfPhone = (ctx, phone) =>
  usersWhere(
    ctx,
    sql`u.phone = ${phone} or former_phone = ${phone}
      order by detached_at desc nulls first limit ${MAX_ACCOUNTS_OF_A_NUMBER}`,
  );

/** The User as the API shows it, with what other domains add, such as the wallet's balance. */
export async function describeUser(ctx, user) {
  return Object.assign(
    { ...user, email: user.givenEmail, isEmailConfirmed: Boolean(user.email) },
    ...(await runHooks(ctx, 'userFields', user.id)),
  );
}

export async function isDeleted({ db }, userId) {
  return Boolean(
    await db.one`select id from users where id = ${userId} and deleted_at is not null`,
  );
}

export async function startActivityRecords({ db, clock }) {
  await db.run`
    insert into activity_records (kept_since) values (${clock.now()}) on conflict do nothing`;
}

/** Unused for so long that the carrier may have given its number to someone else. */
export async function isDormant({ db, clock, settings }, { lastActiveAt }) {
  const since =
    lastActiveAt ??
    (await db.one`select kept_since from activity_records`).keptSince;
  return addSeconds(since, settings.DORMANT_AFTER_DAYS * DAY_S) <= clock.now();
}

export async function findOrCreateUser(ctx, phone) {
  const now = ctx.clock.now();
  const { id } = await ctx.db.one`
    insert into users (id, phone, created_at, last_active_at) values (${newId()}, ${phone}, ${now}, ${now})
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
  const user = await getUser(ctx, userId);
  if (email) {
    await askToConfirmOnce(ctx, user, email);
  }
  return user;
}

export const recordActivity = ({ db, clock }, userId) =>
  db.run`update users set last_active_at = ${clock.now()} where id = ${userId}`;

export const setMemberUntil = ({ db }, userId, memberUntil) =>
  db.run`update users set member_until = ${memberUntil} where id = ${userId}`;
