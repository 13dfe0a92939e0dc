import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Not encrypted: secrets belong in the keychain. */
export const storage = createAsyncStorage('potli');
