import * as Routes from '../../constants/routes.js';
import { ContactsScreen } from './ContactsScreen';
import { PayRechargeScreen } from './PayRechargeScreen';
import { PlansScreen } from './PlansScreen';
import { RechargeScreen } from './RechargeScreen';
import { RechargeStatusScreen } from './RechargeStatusScreen';

export { purposes } from './purpose';

export const screens = {
  [Routes.Recharge]: RechargeScreen,
  [Routes.RechargeContacts]: ContactsScreen,
  [Routes.RechargePlans]: PlansScreen,
  [Routes.PayRecharge]: PayRechargeScreen,
  [Routes.RechargeStatus]: RechargeStatusScreen,
};
