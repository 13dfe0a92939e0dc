import { getModel, isPinOrFingerprintSet } from 'react-native-device-info';

export const phoneModel = () => getModel();

export const hasScreenLock = () => isPinOrFingerprintSet().catch(() => false);
