import * as Routes from '../../constants/routes.js';
import { AddMoneyScreen } from './AddMoneyScreen';
import { MyQrScreen } from './MyQrScreen';
import { PayScreen } from './PayScreen';
import { WalletStatementScreen } from './WalletStatementScreen';

export { LockKeeper as Host } from './PhoneLock';
export { purposes } from './purpose';

export const screens = {
  [Routes.Pay]: PayScreen,
  [Routes.AddMoney]: AddMoneyScreen,
  [Routes.WalletStatement]: WalletStatementScreen,
  [Routes.MyQr]: MyQrScreen,
};
