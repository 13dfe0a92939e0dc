import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Orders]: () => require('./OrdersScreen').OrdersScreen,
  [Routes.Order]: () => require('./OrderScreen').OrderScreen,
  [Routes.CancelItems]: () => require('./CancelItemsScreen').CancelItemsScreen,
  [Routes.Return]: () => require('./ReturnScreen').ReturnScreen,
};
