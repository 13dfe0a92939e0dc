import * as Routes from '../../constants/routes.js';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PhonesScreen } from './PhonesScreen';
import { ProfileScreen } from './ProfileScreen';

export const screens = {
  [Routes.Account]: AccountScreen,
  [Routes.Profile]: ProfileScreen,
  [Routes.Phones]: PhonesScreen,
  [Routes.DeleteAccount]: DeleteAccountScreen,
};

export { LanguageSync as Host } from './LanguageSync';
