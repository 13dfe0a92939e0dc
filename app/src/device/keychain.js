import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'potli.signIn';

export async function loadTokens() {
  const entry = await getGenericPassword({ service });
  return entry ? JSON.parse(entry.password) : null;
}

export const saveTokens = tokens =>
  setGenericPassword('tokens', JSON.stringify(tokens), {
    service,
    // Readable when a notification wakes a locked phone, and never part of a backup.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const forgetTokens = () => resetGenericPassword({ service });
