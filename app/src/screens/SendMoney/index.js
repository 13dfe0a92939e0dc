import * as Routes from '../../constants/routes.js';
import { AmountScreen } from './AmountScreen';
import { SendMoneyScreen } from './SendMoneyScreen';
import { PersonScreen } from './thread/PersonScreen';
import { ToAccountScreen } from './ToAccountScreen';
import { ToSelfScreen } from './ToSelfScreen';
import { ToUpiIdScreen } from './ToUpiIdScreen';

export { UpiLinks as Host } from './UpiLinks';

export { purposes } from './purpose';

export const screens = {
  [Routes.SendMoney]: SendMoneyScreen,
  [Routes.ToUpiId]: ToUpiIdScreen,
  [Routes.ToAccount]: ToAccountScreen,
  [Routes.ToSelf]: ToSelfScreen,
  [Routes.Person]: PersonScreen,
  [Routes.Amount]: AmountScreen,
};
