import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { newId } from '../../../platform/ids.js';
import { issueTokens, readRefreshToken, signedOut } from './tokens.js';
import { describeUser } from './users.js';

export const SESSION_ENDED = 'sessionEnded';
const RETRY_GRACE_S = 60;

const oldestLive = ({ clock, settings }) =>
  addSeconds(clock.now(), -settings.REFRESH_TOKEN_DAYS * DAY_S);

export async function startSession(ctx, user) {
  // The lock waits for a deletion that is under way, so that no sign-in outlives it.
  const session = await ctx.db.one`
    insert into sessions (id, user_id, refreshed_at)
    select ${newId()}, id, ${ctx.clock.now()} from users
    where id = ${user.id} and deleted_at is null for share
    returning *`;
  if (!session) {
    throw signedOut();
  }
  return { ...issueTokens(ctx, session), user: await describeUser(ctx, user) };
}

export const isSessionLive = async ({ db }, id) =>
  Boolean(await db.one`select id from sessions where id = ${id}`);

export async function endSession({ db }, id) {
  await db.run`delete from sessions where id = ${id}`;
  db.publish(SESSION_ENDED, id);
}

/** The last refresh sent again because its reply was lost: soon after, or under the same request id. */
function isRetry({ clock }, session, generation, requestId) {
  const isSoon = clock.now() <= addSeconds(session.refreshedAt, RETRY_GRACE_S);
  const isSameRequest =
    requestId !== null && requestId === session.refreshRequestId;
  return generation === session.generation - 1 && (isSoon || isSameRequest);
}

/** Replaces the refresh token. Any other second use may be a thief's, and ends the sign-in. */
export async function refreshSession(
  ctx,
  { refreshToken, clientRequestId = null },
) {
  const { db, clock } = ctx;
  const { id, generation } = readRefreshToken(ctx, refreshToken);
  const replaced = await db.one`
    update sessions set generation = generation + 1, refreshed_at = ${clock.now()},
      refresh_request_id = ${clientRequestId}
    where id = ${id} and generation = ${generation} and refreshed_at > ${oldestLive(ctx)}
    returning *`;
  if (replaced) {
    return issueTokens(ctx, replaced);
  }
  const session = await db.one`
    select * from sessions where id = ${id} and refreshed_at > ${oldestLive(ctx)}`;
  if (session && isRetry(ctx, session, generation, clientRequestId)) {
    return issueTokens(ctx, session);
  }
  await endSession(ctx, id);
  throw signedOut();
}

export const forgetExpiredSessions = ctx =>
  ctx.db.run`delete from sessions where refreshed_at <= ${oldestLive(ctx)}`;
