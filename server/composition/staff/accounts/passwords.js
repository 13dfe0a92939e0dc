import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { Refusal } from '../../../../rules/index.js';
import { sameSecret } from '../../../platform/signing.js';

const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 200;

// Stored with each hash, so that it can be raised without locking anyone out.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

async function derive(password, salt, { N, r, p }) {
  const key = await promisify(scrypt)(
    password.normalize('NFKC'),
    salt,
    KEY_BYTES,
    { N, r, p, maxmem: 256 * N * r },
  );
  return ['scrypt', N, r, p, salt, key.toString('base64url')].join('$');
}

export function hashPassword(password) {
  const { length } = [...password];
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new Refusal(
      'badPassword',
      `Choose a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    );
  }
  return derive(password, randomBytes(16).toString('base64url'), COST);
}

const NO_ACCOUNT = ['scrypt', COST.N, COST.r, COST.p, '', ''].join('$');

/** Takes as long with no hash, so that the time does not tell who has an account. */
export async function isPassword(password, hash = NO_ACCOUNT) {
  const [, N, r, p, salt] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return sameSecret(await derive(password, salt, cost), hash);
}
