import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';

export const screens = {
  Account: AccountScreen,
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,
};

export { LanguageSync as Host } from './LanguageSync';
