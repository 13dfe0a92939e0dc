import * as Routes from '../../constants/routes.js';
import { AmountScreen } from './AmountScreen';
import { SendMoneyScreen } from './SendMoneyScreen';

export { UpiLinks as Host } from './UpiLinks';

export { purposes } from './purpose';

export const screens = {
  [Routes.SendMoney]: SendMoneyScreen,
  [Routes.Amount]: AmountScreen,
};
