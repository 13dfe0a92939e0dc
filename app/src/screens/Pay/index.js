import { AddMoneyScreen } from './AddMoneyScreen';
import { MyQrScreen } from './MyQrScreen';
import { PayScreen } from './PayScreen';
import { WalletStatementScreen } from './WalletStatementScreen';

export const screens = {
  Pay: PayScreen,
  AddMoney: AddMoneyScreen,
  WalletStatement: WalletStatementScreen,
  MyQr: MyQrScreen,
};
