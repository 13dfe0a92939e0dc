import { placeOrder } from '../../harness/orders.js';

/** Buys the products and has them delivered. */
export async function receive(potli, shopper, products) {
  const order = await placeOrder(shopper, products, { payMethod: 'cod' });
  await potli.controls.post(`/orders/${order.id}/advance`, {
    status: 'delivered',
  });
  return order;
}

export const rowOf = (page, kind) => page.rows.find(row => row.kind === kind);

export const titlesIn = (page, kind) =>
  rowOf(page, kind)?.items.map(item => item.title) ?? [];
