import { badField, conflict } from '../../../platform/errors.js';
import { getUser, signIn } from '../accounts/index.js';
import { requestOptions, verifySignature } from './ceremonies.js';

/** Looks nothing up and lists no passkeys, so the answer cannot show whether the number has an account. */
export const signInOptions = (ctx, phone) => requestOptions(ctx, phone);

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

function requireNumber(user, phone) {
  if (user.detachedAt) {
    throw conflict(
      'accountDetached',
      'That account’s number has passed to someone else. Sign in with your present number, and ask support to restore it.',
    );
  }
  if (user.phone !== phone) {
    throw badField(
      'credential',
      'passkeyOfOtherNumber',
      'That passkey is for another mobile number.',
    );
  }
}

/** A passkey is its owner's, whoever has the number, so it opens a dormant account too. */
export async function signInByPasskey(ctx, phone, { credential, ...device }) {
  const passkey = await findPasskey(ctx, credential.id);
  const counter = await verifySignature(ctx, phone, passkey, credential);
  const user = await getUser(ctx, passkey.userId);
  requireNumber(user, phone);
  await ctx.db.run`
    update passkeys set last_used_at = ${ctx.clock.now()}, counter = greatest(counter, ${counter})
    where user_id = ${user.id} and id = ${passkey.id}`;
  return signIn(ctx, user, device);
}
