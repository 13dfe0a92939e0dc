import * as Routes from '../../constants/routes.js';
import { CancelItemsScreen } from './CancelItemsScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ReturnScreen } from './ReturnScreen';

export const screens = {
  [Routes.Orders]: OrdersScreen,
  [Routes.Order]: OrderScreen,
  [Routes.CancelItems]: CancelItemsScreen,
  [Routes.Return]: ReturnScreen,
};
