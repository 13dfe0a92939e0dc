import * as Routes from '../../constants/routes.js';

export { purposes } from './purpose';

export const screens = {
  [Routes.Recharge]: () => require('./RechargeScreen').RechargeScreen,
  [Routes.RechargeContacts]: () => require('./ContactsScreen').ContactsScreen,
  [Routes.RechargePlans]: () => require('./PlansScreen').PlansScreen,
  [Routes.PayRecharge]: () => require('./PayRechargeScreen').PayRechargeScreen,
  [Routes.RechargeStatus]: () =>
    require('./RechargeStatusScreen').RechargeStatusScreen,
};
