export { orderKind } from './bookings.js';
