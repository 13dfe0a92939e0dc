import * as Routes from '../../constants/routes.js';

export { purposes } from './purpose';

export const screens = {
  [Routes.Bills]: () => require('./BillsScreen').BillsScreen,
  [Routes.Billers]: () => require('./BillersScreen').BillersScreen,
  [Routes.PayBill]: () => require('./PayBillScreen').PayBillScreen,
  [Routes.BillStatus]: () => require('./BillStatusScreen').BillStatusScreen,
};
