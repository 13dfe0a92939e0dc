import * as Routes from '../../constants/routes.js';

export { UpiLinks as Host } from './UpiLinks';

export { purposes } from './purpose';

export const screens = {
  [Routes.SendMoney]: () => require('./SendMoneyScreen').SendMoneyScreen,
  [Routes.ToUpiId]: () => require('./ToUpiIdScreen').ToUpiIdScreen,
  [Routes.ToAccount]: () => require('./ToAccountScreen').ToAccountScreen,
  [Routes.ToSelf]: () => require('./ToSelfScreen').ToSelfScreen,
  [Routes.Person]: () => require('./thread/PersonScreen').PersonScreen,
  [Routes.Amount]: () => require('./AmountScreen').AmountScreen,
};
