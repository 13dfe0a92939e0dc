import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { runHooks } from '../../../platform/modules.js';
import { sendNotice } from '../../../platform/outbox.js';
import { issueTokens, readRefreshToken, signedOut } from './tokens.js';
import { describeUser, recordActivity } from './users.js';

export const SESSION_ENDED = 'sessionEnded';
const RETRY_GRACE_S = 60;
const MAX_SESSIONS = 100;

const oldestLive = ({ clock, settings }) =>
  addSeconds(clock.now(), -settings.REFRESH_TOKEN_DAYS * DAY_S);

/** The most recently used comes first. */
export const listSessions = (ctx, userId) => ctx.db.many`
  select id, device_name, created_at, refreshed_at as last_used_at from sessions
  where user_id = ${userId} and refreshed_at > ${oldestLive(ctx)}
  order by refreshed_at desc, id desc limit ${MAX_SESSIONS}`;

export const isSessionLive = async ({ db }, id) =>
  Boolean(await db.one`select id from sessions where id = ${id}`);

async function endSessionsWhere({ db }, condition) {
  const ended = await db.many`
    delete from sessions where ${condition} returning id, device_name`;
  ended.forEach(({ id }) => db.publish(SESSION_ENDED, id));
  return ended;
}

export const endSession = (ctx, id) => endSessionsWhere(ctx, sql`id = ${id}`);

export const endAllSessions = (ctx, userId) =>
  endSessionsWhere(ctx, sql`user_id = ${userId}`);

export async function endSessionOf(ctx, userId, id) {
  const [ended] = await endSessionsWhere(
    ctx,
    sql`user_id = ${userId} and id = ${id}`,
  );
  return found(ended, 'sign-in');
}

async function startSession(ctx, user, { deviceName = '' }, id) {
  const now = ctx.clock.now();
  // The update waits for a deletion or a detaching that is under way, so that no sign-in outlives it.
  const session = await ctx.db.one`
    with active as (
      update users set last_active_at = ${now} where id = ${user.id} and phone = ${user.phone} returning id)
    insert into sessions (id, user_id, device_name, created_at, refreshed_at)
    select ${id}, id, ${deviceName}, ${now}, ${now} from active
    returning *`;
  if (!session) {
    throw signedOut();
  }
  return {
    ...issueTokens(ctx, session),
    sessionId: session.id,
    user: await describeUser(ctx, user),
  };
}

/** The last step of every way of signing in. The user's other phones are told. */
export const signIn = (ctx, user, device = {}, sessionId = newId()) =>
  ctx.db.transactionFor(user.id, async () => {
    const others = await listSessions(ctx, user.id);
    if (others.length === MAX_SESSIONS) {
      await endSession(ctx, others.at(-1).id);
    }
    const started = await startSession(ctx, user, device, sessionId);
    if (others.length > 0) {
      await sendNotice(ctx, {
        userId: user.id,
        code: 'newSignIn',
        about: { sessionId },
      });
    }
    await runHooks(ctx, 'signedIn', user.id);
    return started;
  });

/** The last refresh sent again because its reply was lost: soon after, or under the same request id. */
function isRetry({ clock }, session, generation, requestId) {
  const isSoon = clock.now() <= addSeconds(session.refreshedAt, RETRY_GRACE_S);
  const isSameRequest =
    requestId !== null && requestId === session.refreshRequestId;
  return generation === session.generation - 1 && (isSoon || isSameRequest);
}

/** Replaces the refresh token. Any other second use may be a thief's: it ends the sign-in, and gives null. */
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
  const session =
    replaced ??
    (await db.one`select * from sessions where id = ${id} and refreshed_at > ${oldestLive(ctx)}`);
  if (
    !replaced &&
    !(session && isRetry(ctx, session, generation, clientRequestId))
  ) {
    await endSession(ctx, id);
    return null;
  }
  // Every signed-in request comes within an access token's life of this, so none of them need write.
  await recordActivity(ctx, session.userId);
  return issueTokens(ctx, session);
}

export const forgetExpiredSessions = ctx =>
  ctx.db.run`delete from sessions where refreshed_at <= ${oldestLive(ctx)}`;
