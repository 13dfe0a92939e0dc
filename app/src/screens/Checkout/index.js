import * as Routes from '../../constants/routes.js';

export { purposes } from './purpose';

export const screens = {
  [Routes.Checkout]: () => require('./CheckoutScreen').CheckoutScreen,
  [Routes.PayOrder]: () => require('./PayOrderScreen').PayOrderScreen,
  [Routes.OrderPlaced]: () => require('./OrderPlacedScreen').OrderPlacedScreen,
};
