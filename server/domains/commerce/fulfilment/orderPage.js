import { MAX_CART_LINES } from '../../../../rules/cart.js';
import { PAGE_SIZE, pageOf } from '../../../platform/paging.js';

const LINES_ON_A_PAGE = 2 * MAX_CART_LINES;

/** A page ends early where its orders are large, since 20 of the largest come to megabytes. */
export function orderPage(orders) {
  let lines = 0;
  const fitting = orders.filter(
    order => (lines += order.lines.length) <= LINES_ON_A_PAGE,
  );
  return pageOf(orders, Math.min(fitting.length, PAGE_SIZE));
}
