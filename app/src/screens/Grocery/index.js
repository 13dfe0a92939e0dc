import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Grocery]: () => require('./GroceryScreen').GroceryScreen,
};
