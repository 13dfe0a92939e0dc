import { CheckoutScreen } from './CheckoutScreen';
import { OrderPlacedScreen } from './OrderPlacedScreen';
import { PayOrderScreen } from './PayOrderScreen';

export const screens = {
  Checkout: CheckoutScreen,
  PayOrder: PayOrderScreen,
  OrderPlaced: OrderPlacedScreen,
};
