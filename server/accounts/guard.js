import { LRUCache } from 'lru-cache';
import { isSignInLive, SIGN_IN_ENDED } from './signIns.js';
import { createAccessReader, signedOut } from './tokens.js';

// A process that missed the news of a sign-out finds out within this time.
const RECHECK_MS = 30_000;
const REMEMBERED = 5000;

// A browser's WebSocket cannot send headers, so it alone may put the token in the address.
const tokenOf = ({ headers, query }) =>
  headers.authorization?.replace(/^Bearer /i, '') ??
  (headers.upgrade && query.access_token);

/** Sets `request.userId`, and `request.signIn` to `{id, userId, expiresAt}`. */
export function createShopperGuard(app, ctx) {
  const readAccessToken = createAccessReader(ctx);
  const verified = new LRUCache({
    max: REMEMBERED,
    memoMethod: readAccessToken,
  });
  const liveSignIns = new LRUCache({
    max: REMEMBERED,
    ttl: RECHECK_MS,
    ttlResolution: 1000,
  });
  ctx.db.subscribe(SIGN_IN_ENDED, id => liveSignIns.set(id, false));
  app.decorateRequest('userId', '');
  app.decorateRequest('signIn', null);

  async function lookUp(id) {
    const isLive = await isSignInLive(ctx, id);
    // A sign-out heard during the query is newer than its answer.
    liveSignIns.set(id, liveSignIns.get(id) ?? isLive);
    return liveSignIns.get(id);
  }

  return async request => {
    const signIn = verified.memo(String(tokenOf(request)));
    if (
      signIn.expiresAt <= ctx.clock.now() ||
      !(liveSignIns.get(signIn.id) ?? (await lookUp(signIn.id)))
    ) {
      throw signedOut();
    }
    request.userId = signIn.userId;
    request.signIn = signIn;
  };
}
