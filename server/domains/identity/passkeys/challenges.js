import { randomBytes } from 'node:crypto';
import { addSeconds, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { badField } from '../../../platform/errors.js';
import { issuePass, readPass } from '../accounts/index.js';
import { trustedCallers } from './relyingParty.js';

export const CHALLENGE_LIFE_MS = 5 * MINUTE_S * 1000;

export const passkeyRefused = () =>
  badField(
    'credential',
    'passkeyRefused',
    'We could not confirm that passkey. Try again.',
  );

const passFor = subject => ({
  use: `passkey ${subject}`,
  lifeS: CHALLENGE_LIFE_MS / 1000,
});

/** Signed, not stored: asking for one writes nothing, so it needs no limit that could lock its owner out. */
export const newChallenge = (ctx, subject) =>
  issuePass(ctx, passFor(subject), randomBytes(16).toString('base64url'));

function readChallenge(ctx, subject, encoded) {
  const kind = passFor(subject);
  const pass = Buffer.from(encoded, 'base64url').toString();
  const nonce = readPass(ctx, kind, pass);
  return nonce && { nonce, expiresAt: addSeconds(ctx.clock.now(), kind.lifeS) };
}

const spend = ({ db }, { nonce, expiresAt }) => db.run`
  insert into spent_challenges (nonce, expires_at) values (${nonce}, ${expiresAt}) on conflict do nothing`;

/** Runs one of the library's verifiers on the answer to a challenge for `subject`, and spends that challenge. */
export async function verifyOnce(ctx, subject, verify, options) {
  let challenge;
  const result = await verify({
    ...options,
    ...trustedCallers(ctx.settings),
    expectedChallenge(encoded) {
      challenge = readChallenge(ctx, subject, encoded);
      return challenge !== null;
    },
  }).catch(({ message }) =>
    ctx.log.info({ reason: message }, 'a passkey was refused'),
  );
  if (!result?.verified || !(await spend(ctx, challenge))) {
    throw passkeyRefused();
  }
  return result;
}

/** Waits an hour longer, in case another process's clock is behind. */
export function forgetExpiredChallenges({ db, clock }) {
  const before = addSeconds(clock.now(), -HOUR_S);
  return db.run`delete from spent_challenges where expires_at < ${before}`;
}
