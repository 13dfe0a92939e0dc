import { CategoriesScreen } from './CategoriesScreen';
import { CategoryScreen } from './CategoryScreen';
import { DealsScreen } from './DealsScreen';
import { HomeScreen } from './HomeScreen';
import { PicksScreen } from './PicksScreen';

export const screens = {
  Shop: HomeScreen,
  Categories: CategoriesScreen,
  Category: CategoryScreen,
  Deals: DealsScreen,
  Picks: PicksScreen,
};
