import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Passkeys]: () => require('./PasskeysScreen').PasskeysScreen,
};
