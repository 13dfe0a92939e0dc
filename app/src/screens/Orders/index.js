import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ReturnScreen } from './ReturnScreen';

export const screens = {
  Orders: OrdersScreen,
  Order: OrderScreen,
  Return: ReturnScreen,
};
