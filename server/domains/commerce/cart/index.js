export { cartView, getCart } from './read.js';
export { cart as cartSchema } from './schemas.js';
export { takeFromCart } from './write.js';
