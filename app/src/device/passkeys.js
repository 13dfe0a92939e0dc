import { Passkey } from 'react-native-passkey';

const ERROR_CODES = {
  CredentialAlreadyExists: 'passkeyExists',
  NoCredentials: 'noPasskeyHere',
  NoCreateOption: 'passkeysNotSetUp',
  NotSupported: 'passkeysNotSetUp',
};

function nullIfCancelled({ error, message }) {
  if (error === 'UserCancelled') {
    return null;
  }
  const code = ERROR_CODES[error] ?? 'passkeyFailed';
  throw Object.assign(new Error(message), { code });
}

export const supportsPasskeys = () => Passkey.isSupported();

/** Both take WebAuthn's options as JSON and give its credential, or null if the user closed the phone's sheet. */
export const makePasskey = options =>
  Passkey.createPlatformKey(options).catch(nullIfCancelled);

export const signWithPasskey = options =>
  Passkey.getPlatformKey(options).catch(nullIfCancelled);

/** Takes `{rpId, credentialId}`. An older phone ignores it, and goes on offering the passkey. */
export const forgetPasskey = passkey =>
  Passkey.signalUnknownCredential(passkey).catch(() => {});
