import { PasskeysScreen } from './PasskeysScreen';

export const screens = { Passkeys: PasskeysScreen };
