import { GroceryScreen } from './GroceryScreen';

export const screens = { Grocery: GroceryScreen };
