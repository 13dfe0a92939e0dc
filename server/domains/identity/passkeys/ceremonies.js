import { parse as idBytes } from 'uuid';
import { conflict } from '../../../platform/errors.js';
import {
  CHALLENGE_LIFE_MS,
  newChallenge,
  passkeyRefused,
  verifyOnce,
} from './challenges.js';
import { relyingPartyId } from './relyingParty.js';
import { loadWebAuthn } from './webAuthn.js';

// WebAuthn's two ceremonies, for shoppers and staff alike. The caller stores the keys.

const MAX_PASSKEYS = 10;
const ES256 = -7;
const RS256 = -257;
const supportedAlgorithmIDs = [ES256, RS256];

const descriptorOf = ({ credentialId }) => ({ id: credentialId });

export function requireRoom(passkeys) {
  if (passkeys.length >= MAX_PASSKEYS) {
    throw conflict(
      'tooManyPasskeys',
      `You can keep up to ${MAX_PASSKEYS} passkeys. Remove one first.`,
      { max: MAX_PASSKEYS },
    );
  }
}

/** `owner` is `{id, login, name}`, and `passkeys` are those that they have already. */
export async function creationOptions(ctx, owner, passkeys) {
  requireRoom(passkeys);
  return (await loadWebAuthn()).generateRegistrationOptions({
    rpName: 'Potli',
    rpID: relyingPartyId(ctx.settings),
    userID: idBytes(owner.id),
    userName: owner.login,
    userDisplayName: owner.name,
    challenge: newChallenge(ctx, owner.id),
    timeout: CHALLENGE_LIFE_MS,
    excludeCredentials: passkeys.map(descriptorOf),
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

/** Gives the `{credentialId, publicKey, counter}` to store. */
export async function verifyCreation(ctx, ownerId, credential) {
  const { registrationInfo } = await verifyOnce(
    ctx,
    ownerId,
    verifyUnattested,
    { response: credential, supportedAlgorithmIDs },
  );
  const { id, counter, publicKey } = registrationInfo.credential;
  if (id !== credential.id) {
    throw passkeyRefused();
  }
  return {
    credentialId: id,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    counter,
  };
}

/** Without `passkeys`, the device offers whichever it holds. */
export const requestOptions = async (ctx, login, passkeys) =>
  (await loadWebAuthn()).generateAuthenticationOptions({
    rpID: relyingPartyId(ctx.settings),
    challenge: newChallenge(ctx, login),
    timeout: CHALLENGE_LIFE_MS,
    allowCredentials: passkeys?.map(descriptorOf),
    userVerification: 'required',
  });

/** Gives the stored passkey's new counter. */
export async function verifySignature(ctx, login, passkey, credential) {
  const { isoBase64URL, verifyAuthenticationResponse } = await loadWebAuthn();
  const { authenticationInfo } = await verifyOnce(
    ctx,
    login,
    verifyAuthenticationResponse,
    {
      response: credential,
      credential: {
        id: passkey.credentialId,
        publicKey: isoBase64URL.toBuffer(passkey.publicKey),
        counter: passkey.counter,
      },
    },
  );
  return authenticationInfo.newCounter;
}
