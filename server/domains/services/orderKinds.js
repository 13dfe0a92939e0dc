import { orderKind as bill } from './bills/index.js';
import { orderKind as flight } from './flights/index.js';
import { orderKind as recharge } from './recharge/index.js';

/** What partners deliver, by the purpose of its payment. */
export const ORDER_KINDS = { recharge, bill, flight };
