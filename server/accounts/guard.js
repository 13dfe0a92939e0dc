import { LRUCache } from 'lru-cache';
import { isSignInLive, SIGN_IN_ENDED } from './signIns.js';
import { createAccessReader, signedOut } from './tokens.js';

// A process that missed the news of a sign-out finds out within this time.
const RECHECK_MS = 30_000;

// A browser's WebSocket cannot send headers, so it alone may put the token in the address.
const tokenOf = ({ headers, query }) =>
  headers.authorization?.replace(/^Bearer /i, '') ??
  (headers.upgrade && query.access_token);

/** Sets `request.userId`, and `request.signIn` to `{id, userId, expiresAt}`. */
export function createShopperGuard(app, ctx) {
  const readAccessToken = createAccessReader(ctx);
  const liveSignIns = new LRUCache({ max: 50_000, ttl: RECHECK_MS });
  ctx.db.subscribe(SIGN_IN_ENDED, id => liveSignIns.delete(id));
  app.decorateRequest('userId', '');
  app.decorateRequest('signIn', null);

  return async request => {
    const signIn = readAccessToken(tokenOf(request));
    if (!liveSignIns.has(signIn.id)) {
      if (!(await isSignInLive(ctx, signIn.id))) {
        throw signedOut();
      }
      liveSignIns.set(signIn.id, true);
    }
    request.userId = signIn.userId;
    request.signIn = signIn;
  };
}
