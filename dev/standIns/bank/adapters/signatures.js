import { createHmac } from 'node:crypto';
import { sameSecret } from '../../../../server/platform/signing.js';

export const signatureHeader = (secret, body) => ({
  'x-signature': createHmac('sha256', secret).update(body).digest('hex'),
});

/** A webhook's JSON, or null when its signature is wrong. */
export const readSigned = (secret, { headers, body }) =>
  sameSecret(
    headers['x-signature'],
    signatureHeader(secret, body)['x-signature'],
  )
    ? JSON.parse(body)
    : null;
