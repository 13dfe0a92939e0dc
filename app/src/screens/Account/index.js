import { AccountScreen } from './AccountScreen';
import { ProfileScreen } from './ProfileScreen';

export const screens = { Account: AccountScreen, Profile: ProfileScreen };

export { LanguageSync as Host } from './LanguageSync';
