import * as Routes from '../../constants/routes.js';
import { HomeScreen } from './HomeScreen';

export const screens = {
  [Routes.Shop]: () => HomeScreen,
  [Routes.Categories]: () => require('./CategoriesScreen').CategoriesScreen,
  [Routes.Category]: () => require('./CategoryScreen').CategoryScreen,
  [Routes.Deals]: () => require('./DealsScreen').DealsScreen,
  [Routes.Picks]: () => require('./PicksScreen').PicksScreen,
  [Routes.Wishlist]: () => require('./WishlistScreen').WishlistScreen,
};

export { Watchers as Host } from './Watchers';
