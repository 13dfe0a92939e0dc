import * as Routes from '../../constants/routes.js';
import { CheckoutScreen } from './CheckoutScreen';
import { OrderPlacedScreen } from './OrderPlacedScreen';
import { PayOrderScreen } from './PayOrderScreen';

export { purposes } from './purpose';

export const screens = {
  [Routes.Checkout]: CheckoutScreen,
  [Routes.PayOrder]: PayOrderScreen,
  [Routes.OrderPlaced]: OrderPlacedScreen,
};
