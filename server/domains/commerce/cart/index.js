export { cartView, getCart, orderInTheWay, replaceableOrders } from './read.js';
export { cart as cartSchema, wantedLine } from './schemas.js';
export { refuseShortLines } from './shortLines.js';
export { takeFromCart } from './stored.js';
export { topUpCart } from './write.js';
