import * as Routes from '../../constants/routes.js';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';

export const screens = {
  [Routes.Account]: AccountScreen,
  [Routes.Profile]: ProfileScreen,
  [Routes.DeleteAccount]: DeleteAccountScreen,
};

export { LanguageSync as Host } from './LanguageSync';
