import * as Routes from '../../constants/routes.js';

export { LockKeeper as Host } from './PhoneLock';
export { purposes } from './purpose';

export const screens = {
  [Routes.Pay]: () => require('./PayScreen').PayScreen,
  [Routes.AddMoney]: () => require('./AddMoneyScreen').AddMoneyScreen,
  [Routes.WalletStatement]: () =>
    require('./WalletStatementScreen').WalletStatementScreen,
  [Routes.MyQr]: () => require('./MyQrScreen').MyQrScreen,
};
