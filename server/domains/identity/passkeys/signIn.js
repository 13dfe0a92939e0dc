import { badField } from '../../../platform/errors.js';
import { getUser, startSession } from '../accounts/index.js';
import { CHALLENGE_LIFE_MS, newChallenge, verifyOnce } from './challenges.js';
import { relyingPartyId } from './relyingParty.js';
import { loadWebAuthn } from './webAuthn.js';

/** Looks nothing up and lists no passkeys, so the answer cannot show whether the number has an account. */
export const signInOptions = async (ctx, phone) =>
  (await loadWebAuthn()).generateAuthenticationOptions({
    rpID: relyingPartyId(ctx.settings),
    challenge: newChallenge(ctx, phone),
    timeout: CHALLENGE_LIFE_MS,
    userVerification: 'required',
  });

async function findPasskey({ db }, credentialId) {
  const passkey = await db.one`
    select * from passkeys where credential_id = ${credentialId}`;
  if (!passkey) {
    throw badField(
      'credential',
      'passkeyUnknown',
      'That passkey no longer works. Sign in with a code.',
    );
  }
  return passkey;
}

export async function signInByPasskey(ctx, phone, credential) {
  const { userId, id, publicKey, counter } = await findPasskey(
    ctx,
    credential.id,
  );
  const { isoBase64URL, verifyAuthenticationResponse } = await loadWebAuthn();
  const { authenticationInfo } = await verifyOnce(
    ctx,
    phone,
    verifyAuthenticationResponse,
    {
      response: credential,
      credential: {
        id: credential.id,
        publicKey: isoBase64URL.toBuffer(publicKey),
        counter,
      },
    },
  );
  const user = await getUser(ctx, userId);
  if (user.phone !== phone) {
    throw badField(
      'credential',
      'passkeyOfOtherNumber',
      'That passkey is for another mobile number.',
    );
  }
  await ctx.db.run`
    update passkeys set last_used_at = ${ctx.clock.now()},
      counter = greatest(counter, ${authenticationInfo.newCounter})
    where user_id = ${userId} and id = ${id}`;
  return startSession(ctx, user);
}
