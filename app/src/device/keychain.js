import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const entryOf = service => ({
  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },
  save: value =>
    setGenericPassword('tokens', JSON.stringify(value), {
      service,
      // Readable when a notification wakes a locked phone, and never part of a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  forget: () => resetGenericPassword({ service }),
});

export const {
  load: loadTokens,
  save: saveTokens,
  forget: forgetTokens,
} = entryOf('potli.signIn');

/** The refresh tokens of sign-ins that have ended here, until the server has been told. */
export const unsentSignOuts = entryOf('potli.unsentSignOuts');
