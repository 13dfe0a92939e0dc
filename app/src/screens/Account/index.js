import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Account]: () => require('./AccountScreen').AccountScreen,
  [Routes.Profile]: () => require('./ProfileScreen').ProfileScreen,
  [Routes.Phones]: () => require('./PhonesScreen').PhonesScreen,
  [Routes.DeleteAccount]: () =>
    require('./DeleteAccountScreen').DeleteAccountScreen,
};

export { LanguageSync as Host } from './LanguageSync';
