import { BillersScreen } from './BillersScreen';
import { BillsScreen } from './BillsScreen';
import { BillStatusScreen } from './BillStatusScreen';
import { PayBillScreen } from './PayBillScreen';

export const screens = {
  Bills: BillsScreen,
  Billers: BillersScreen,
  PayBill: PayBillScreen,
  BillStatus: BillStatusScreen,
};
