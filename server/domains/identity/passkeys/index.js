export {
  creationOptions as passkeyCreationOptions,
  requestOptions as passkeyRequestOptions,
  requireRoom as requireRoomForPasskey,
  verifyCreation as verifyNewPasskey,
  verifySignature as verifyPasskeySignature,
} from './ceremonies.js';
export { passkeyRefused } from './challenges.js';
export {
  newCredential as newCredentialSchema,
  options as passkeyOptionsSchema,
  passkey as passkeySchema,
  signedCredential as signedCredentialSchema,
} from './schemas.js';
