import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** The first of `parts` names the use, so that one kind of signature never passes as another. */
export const sign = (secret, ...parts) =>
  createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');

const digest = text => hash('sha256', String(text), 'buffer');

export const sameSecret = (given, expected) =>
  timingSafeEqual(digest(given), digest(expected));

const sortKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/** Equal for two request bodies that say the same, in any key order. */
export const fingerprint = body =>
  digest(JSON.stringify(body, sortKeys)).toString('base64url');
