import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Not encrypted: secrets belong in the keychain. */
export const storage = createAsyncStorage('potli');

/** Uninstalling empties the storage. Storage that cannot be read is given the benefit of the doubt. */
export const isFreshInstall = () =>
  storage.getAllKeys().then(
    keys => keys.length === 0,
    () => false,
  );

export const markInstalled = () => storage.setItem('installed', 'true');
