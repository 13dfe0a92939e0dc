import { addSeconds, DAY_S } from '../../rules/time.js';
import { newId } from '../platform/ids.js';
import { issueTokens, readRefreshToken, signedOut } from './tokens.js';

export const SIGN_IN_ENDED = 'signInEnded';
const RETRY_GRACE_S = 60;

const oldestLive = ({ clock, settings }) =>
  addSeconds(clock.now(), -settings.REFRESH_TOKEN_DAYS * DAY_S);

export async function startSignIn(ctx, user) {
  // The lock waits for a deletion that is under way, so that no sign-in outlives it.
  const signIn = await ctx.db.one`
    insert into sign_ins (id, user_id, refreshed_at)
    select ${newId()}, id, ${ctx.clock.now()} from users
    where id = ${user.id} and deleted_at is null for share
    returning *`;
  if (!signIn) {
    throw signedOut();
  }
  return { ...issueTokens(ctx, signIn), user };
}

export const isSignInLive = async ({ db }, id) =>
  Boolean(await db.one`select id from sign_ins where id = ${id}`);

export async function endSignIn({ db }, id) {
  await db.run`delete from sign_ins where id = ${id}`;
  db.publish(SIGN_IN_ENDED, id);
}

/** The last refresh sent again because its reply was lost: soon after, or under the same request id. */
function isRetry({ clock }, signIn, generation, requestId) {
  const isSoon = clock.now() <= addSeconds(signIn.refreshedAt, RETRY_GRACE_S);
  const isSameRequest =
    requestId !== null && requestId === signIn.refreshRequestId;
  return generation === signIn.generation - 1 && (isSoon || isSameRequest);
}

/** Replaces the refresh token. Any other second use may be a thief's, and ends the sign-in. */
export async function refreshSignIn(
  ctx,
  { refreshToken, clientRequestId = null },
) {
  const { db, clock } = ctx;
  const { id, generation } = readRefreshToken(ctx, refreshToken);
  const replaced = await db.one`
    update sign_ins set generation = generation + 1, refreshed_at = ${clock.now()},
      refresh_request_id = ${clientRequestId}
    where id = ${id} and generation = ${generation} and refreshed_at > ${oldestLive(ctx)}
    returning *`;
  if (replaced) {
    return issueTokens(ctx, replaced);
  }
  const signIn = await db.one`
    select * from sign_ins where id = ${id} and refreshed_at > ${oldestLive(ctx)}`;
  if (signIn && isRetry(ctx, signIn, generation, clientRequestId)) {
    return issueTokens(ctx, signIn);
  }
  await endSignIn(ctx, id);
  throw signedOut();
}

export const forgetExpiredSignIns = ctx =>
  ctx.db.run`delete from sign_ins where refreshed_at <= ${oldestLive(ctx)}`;
