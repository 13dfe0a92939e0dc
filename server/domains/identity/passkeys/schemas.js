import {
  nullable,
  object,
  enumOf,
  string,
  time,
} from '../../../platform/schemas.js';

const bytes = maxLength => ({
  type: 'string',
  maxLength,
  pattern: '^[A-Za-z0-9_-]+$',
});

// WebAuthn allows 1,023 bytes.
const credentialId = bytes(1364);

const credentialWith = response =>
  object({
    id: credentialId,
    rawId: credentialId,
    type: enumOf(['public-key']),
    response: object({ clientDataJSON: bytes(4000), ...response }),
  });

export const newCredential = credentialWith({ attestationObject: bytes(8000) });

export const signedCredential = credentialWith({
  authenticatorData: bytes(2000),
  signature: bytes(2000),
});

export const passkey = object({
  id: string,
  name: string,
  createdAt: time,
  lastUsedAt: nullable(time),
});

/** WebAuthn's own JSON, which the app hands to the phone unread. */
export const options = {
  ...object({ challenge: string }),
  additionalProperties: true,
};
