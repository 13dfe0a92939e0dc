import { LRUCache } from 'lru-cache';
import { isSessionLive, SESSION_ENDED } from './sessions.js';
import { createAccessReader, signedOut } from './tokens.js';

// A process that missed the news of a sign-out finds out within this time.
const RECHECK_MS = 30_000;
const REMEMBERED = 5000;

// A browser's WebSocket cannot send headers, so it alone may put the token in the address.
export const tokenOf = ({ headers, query }) =>
  headers.authorization?.replace(/^Bearer /i, '') ??
  (headers.upgrade && query.access_token);

/** Sets `request.userId`, and `request.session` to `{id, userId, expiresAt}`. */
export function createShopperGuard(app, ctx) {
  const readAccessToken = createAccessReader(ctx);
  const verified = new LRUCache({
    max: REMEMBERED,
    memoMethod: readAccessToken,
  });
  const liveSessions = new LRUCache({
    max: REMEMBERED,
    ttl: RECHECK_MS,
    ttlResolution: 1000,
  });
  ctx.db.subscribe(SESSION_ENDED, id => liveSessions.set(id, false));
  app.decorateRequest('userId', '');
  app.decorateRequest('session', null);

  async function lookUp(id) {
    const isLive = await isSessionLive(ctx, id);
    // A sign-out heard during the query is newer than its answer.
    liveSessions.set(id, liveSessions.get(id) ?? isLive);
    return liveSessions.get(id);
  }

  // With a callback, since nearly every request is answered from memory and needs no promise.
  return (request, _reply, done) => {
    const session = verified.memo(String(tokenOf(request)));
    function admitIf(isLive) {
      if (isLive) {
        request.userId = session.userId;
        request.session = session;
      }
      done(isLive ? null : signedOut());
    }
    const isLive =
      session.expiresAt > ctx.clock.now() && liveSessions.get(session.id);
    if (isLive === undefined) {
      lookUp(session.id).then(admitIf, done);
    } else {
      admitIf(isLive);
    }
  };
}
