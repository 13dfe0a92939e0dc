import { parse as idBytes } from 'uuid';
import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { sendNotice } from '../../../platform/outbox.js';
import { getUser } from '../accounts/index.js';
import {
  CHALLENGE_LIFE_MS,
  newChallenge,
  passkeyRefused,
  verifyOnce,
} from './challenges.js';
import { relyingPartyId } from './relyingParty.js';
import { loadWebAuthn } from './webAuthn.js';

const MAX_PASSKEYS = 10;
const ES256 = -7;
const RS256 = -257;
const supportedAlgorithmIDs = [ES256, RS256];

export const listPasskeys = ({ db }, userId) =>
  db.many`select * from passkeys where user_id = ${userId} order by id desc`;

function requireRoom(passkeys) {
  if (passkeys.length >= MAX_PASSKEYS) {
    throw conflict(
      'tooManyPasskeys',
      `You can keep up to ${MAX_PASSKEYS} passkeys. Remove one first.`,
      { max: MAX_PASSKEYS },
    );
  }
}

export async function creationOptions(ctx, userId) {
  const [user, passkeys] = await Promise.all([
    getUser(ctx, userId),
    listPasskeys(ctx, userId),
  ]);
  requireRoom(passkeys);
  return (await loadWebAuthn()).generateRegistrationOptions({
    rpName: 'Potli',
    rpID: relyingPartyId(ctx.settings),
    userID: idBytes(userId),
    userName: user.phone,
    userDisplayName: user.name,
    challenge: newChallenge(ctx, userId),
    timeout: CHALLENGE_LIFE_MS,
    excludeCredentials: passkeys.map(key => ({ id: key.credentialId })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    supportedAlgorithmIDs,
  });
}

/** We ask for no attestation. Given certificates, the library would fetch the revocation lists that they name. */
async function verifyUnattested(options) {
  const { decodeAttestationObject, isoBase64URL, verifyRegistrationResponse } =
    await loadWebAuthn();
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(options.response.response.attestationObject),
  );
  const isPlain = ['none', 'packed'].includes(attestation.get('fmt'));
  if (!isPlain || attestation.get('attStmt').get('x5c')) {
    throw new Error('Attestation was not asked for');
  }
  return verifyRegistrationResponse(options);
}

export async function addPasskey(ctx, userId, { name, credential }) {
  const { db, clock } = ctx;
  const { registrationInfo } = await verifyOnce(ctx, userId, verifyUnattested, {
    response: credential,
    supportedAlgorithmIDs,
  });
  const { id, counter, publicKey } = registrationInfo.credential;
  if (id !== credential.id) {
    throw passkeyRefused();
  }
  const encodedKey = Buffer.from(publicKey).toString('base64url');
  return db.transactionFor(userId, async () => {
    requireRoom(await listPasskeys(ctx, userId));
    const passkey = await db.one`
      insert into passkeys (user_id, id, credential_id, public_key, counter, name, created_at)
      values (${userId}, ${newId()}, ${id}, ${encodedKey}, ${counter}, ${name}, ${clock.now()})
      on conflict do nothing returning *`;
    if (!passkey) {
      throw passkeyRefused();
    }
    await sendNotice(ctx, { userId, code: 'passkeyAdded' });
    return passkey;
  });
}

/** Gives what the phone needs to forget it too. */
export async function removePasskey({ db, settings }, userId, id) {
  const removed = await db.one`
    delete from passkeys where user_id = ${userId} and id = ${id} returning credential_id`;
  return { ...found(removed, 'passkey'), rpId: relyingPartyId(settings) };
}
