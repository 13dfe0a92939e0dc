import * as Routes from '../../constants/routes.js';
import { CartScreen } from './CartScreen';

export const screens = { [Routes.Cart]: CartScreen };

export { CartLoader as Host } from './CartLoader';
