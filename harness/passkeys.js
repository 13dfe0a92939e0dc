import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = data => createHash('sha256').update(data).digest();
const encoded = bytes => Buffer.from(bytes).toString('base64url');

function coseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** One passkey as a phone keeps it: a P-256 key whose counter stays at 0. */
export function softwarePasskey(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const id = randomBytes(16);
  const credential = response => ({
    id: encoded(id),
    rawId: encoded(id),
    type: 'public-key',
    response,
  });
  const clientData = (type, { challenge }, origin = usualOrigin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create(options, { fmt = 'none' } = {}) {
      const authData = Buffer.concat([
        header(options.rp.id, PRESENT + VERIFIED + HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey(publicKey),
      ]);
      const attestation = { fmt, attStmt: new Map(), authData };
      return credential({
        clientDataJSON: encoded(clientData('webauthn.create', options)),
        attestationObject: encoded(
          isoCBOR.encode(new Map(Object.entries(attestation))),
        ),
      });
    },

    get(options, { origin, isVerified = true } = {}) {
      const data = clientData('webauthn.get', options, origin);
      const flags = PRESENT + (isVerified ? VERIFIED : 0);
      const authData = header(options.rpId, flags);
      const message = Buffer.concat([authData, sha256(data)]);
      return credential({
        clientDataJSON: encoded(data),
        authenticatorData: encoded(authData),
        signature: encoded(sign('sha256', message, privateKey)),
      });
    },
  };
}

export async function addPasskey(shopper, origin, how) {
  const key = softwarePasskey(origin);
  const options = await shopper.post('/auth/passkeys/options');
  const saved = await shopper.post('/auth/passkeys', {
    name: 'Pixel 9',
    credential: key.create(options, how),
  });
  return { ...key, ...saved };
}

export async function addStaffPasskey(staff, origin) {
  const key = softwarePasskey(origin);
  const { password } = staff;
  const credential = key.create(
    await staff.post('/passkeys/options', { password }),
  );
  return {
    ...key,
    ...(await staff.post('/passkeys', { name: 'Laptop', credential })),
  };
}

/** The body of POST /auth/passkey/verify. */
export async function signChallenge(api, key, phone, how) {
  const options = await api.post('/auth/passkey/request', { phone });
  return { phone, credential: key.get(options, how) };
}

/** Gives a page a fingerprint reader that always says yes. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
