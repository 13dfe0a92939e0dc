import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE_S } from '../../../../rules/time.js';
import { ApiError } from '../../../platform/errors.js';
import { sameSecret, sign } from '../../../platform/signing.js';

const ACCESS_LIFE_S = 15 * MINUTE_S;

export const signedOut = details =>
  new ApiError(401, 'signedOut', 'Please sign in again.', details);

const accessKey = ({ SIGNING_SECRET }) => sign(SIGNING_SECRET, 'accessToken');

const refreshTokenFor = ({ SIGNING_SECRET }, id, generation) =>
  [id, generation, sign(SIGNING_SECRET, 'refreshToken', id, generation)].join(
    '.',
  );

export function issueTokens({ settings, clock }, { id, userId, generation }) {
  const signAccess = createSigner({
    key: accessKey(settings),
    clockTimestamp: clock.now().getTime(),
    expiresIn: ACCESS_LIFE_S * 1000,
  });
  return {
    accessToken: signAccess({ sub: userId, sid: id, generation }),
    refreshToken: refreshTokenFor(settings, id, generation),
  };
}

export function readRefreshToken({ settings }, token) {
  const [id, generationText] = token.split('.');
  const generation = Number(generationText);
  if (!sameSecret(token, refreshTokenFor(settings, id, generation))) {
    throw signedOut();
  }
  return { id, generation };
}

/** Checks the signature only. Expiry is the guard's to check, by the server's own clock. */
export function createAccessReader({ settings }) {
  const verify = createVerifier({
    key: accessKey(settings),
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  return token => {
    try {
      const { sub, sid, exp } = verify(token);
      return { id: sid, userId: sub, expiresAt: new Date(exp * 1000) };
    } catch {
      throw signedOut();
    }
  };
}
