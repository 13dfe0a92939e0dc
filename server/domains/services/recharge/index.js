export { orderKind } from './recharges.js';
