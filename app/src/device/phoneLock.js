import {
  authenticateWithOptions,
  isSensorAvailable,
} from '@sbaiahmed1/react-native-biometrics';

let asking = null;

async function ask(title, subtitle) {
  const { isDeviceSecure } = await isSensorAvailable();
  if (!isDeviceSecure) {
    return 'noLock';
  }
  const { success } = await authenticateWithOptions({
    title,
    subtitle,
    allowDeviceCredentials: true,
  });
  return success ? 'unlocked' : 'refused';
}

/**
 * Asks for the phone's fingerprint, face or passcode, and gives `unlocked`, `refused` or, on a phone
 * that has none, `noLock`. Callers share a prompt that is open, since a second would cancel it. The
 * app is not `active` while it shows. Without a `subtitle`, the library would add its own in English.
 */
export function unlockPhone({ title, subtitle = '' }) {
  asking ??= ask(title, subtitle)
    .catch(() => 'refused')
    .finally(() => {
      asking = null;
    });
  return asking;
}
