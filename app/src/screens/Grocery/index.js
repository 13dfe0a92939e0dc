import * as Routes from '../../constants/routes.js';
import { GroceryScreen } from './GroceryScreen';

export const screens = { [Routes.Grocery]: GroceryScreen };
