import * as Routes from '../../constants/routes.js';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryScreen } from './CategoryScreen';
import { DealsScreen } from './DealsScreen';
import { HomeScreen } from './HomeScreen';
import { PicksScreen } from './PicksScreen';
import { WishlistScreen } from './WishlistScreen';

export const screens = {
  [Routes.Shop]: HomeScreen,
  [Routes.Categories]: CategoriesScreen,
  [Routes.Category]: CategoryScreen,
  [Routes.Deals]: DealsScreen,
  [Routes.Picks]: PicksScreen,
  [Routes.Wishlist]: WishlistScreen,
};

export { Watchers as Host } from './Watchers';
