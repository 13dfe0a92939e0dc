import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Cart]: () => require('./CartScreen').CartScreen,
};

export { CartLoader as Host } from './CartLoader';
