import * as Routes from '../../constants/routes.js';
import { BillersScreen } from './BillersScreen';
import { BillsScreen } from './BillsScreen';
import { BillStatusScreen } from './BillStatusScreen';
import { PayBillScreen } from './PayBillScreen';

export { purposes } from './purpose';

export const screens = {
  [Routes.Bills]: BillsScreen,
  [Routes.Billers]: BillersScreen,
  [Routes.PayBill]: PayBillScreen,
  [Routes.BillStatus]: BillStatusScreen,
};
