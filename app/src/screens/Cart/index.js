import { CartScreen } from './CartScreen';

export const screens = { Cart: CartScreen };

export { CartLoader as Host } from './CartLoader';
