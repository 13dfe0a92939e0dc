import * as Routes from '../../constants/routes.js';

export const signInRoutes = [
  {
    name: Routes.SignIn,
    getComponent: () => require('./PhoneScreen').PhoneScreen,
  },
  {
    name: Routes.SignInCode,
    getComponent: () => require('./CodeScreen').CodeScreen,
  },
  {
    name: Routes.Recovery,
    getComponent: () => require('./recovery/RecoveryScreen').RecoveryScreen,
  },
  {
    name: Routes.RecoveryByMail,
    getComponent: () => require('./recovery/ByMailScreen').ByMailScreen,
  },
  {
    name: Routes.RecoveryByPin,
    getComponent: () => require('./recovery/ByPinScreen').ByPinScreen,
  },
  {
    name: Routes.RecoveryBySupport,
    getComponent: () => require('./recovery/BySupportScreen').BySupportScreen,
  },
];

export const nameRoutes = [
  {
    name: Routes.SignInName,
    getComponent: () => require('./NameScreen').NameScreen,
  },
];

export const offerRoutes = [
  {
    name: Routes.SignInPasskey,
    getComponent: () => require('./PasskeyOfferScreen').PasskeyOfferScreen,
  },
];

export { usePasskeyOffer } from './passkeyOffer';
