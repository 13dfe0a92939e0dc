import { ContactsScreen } from './ContactsScreen';
import { PayRechargeScreen } from './PayRechargeScreen';
import { PlansScreen } from './PlansScreen';
import { RechargeScreen } from './RechargeScreen';
import { RechargeStatusScreen } from './RechargeStatusScreen';

export const screens = {
  Recharge: RechargeScreen,
  RechargeContacts: ContactsScreen,
  RechargePlans: PlansScreen,
  PayRecharge: PayRechargeScreen,
  RechargeStatus: RechargeStatusScreen,
};
