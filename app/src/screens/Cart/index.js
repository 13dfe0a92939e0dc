export const screens = {};

export { CartLoader as Host } from './CartLoader';
