import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import { rupees, sumOf } from '../rules/money.js';
import {
  cancelLines,
  refundUnderGuarantee,
} from '../server/domains/commerce/index.js';
import { placeOrder } from './orders.js';
import { addProducts } from './products.js';

/** ₹2,100 of groceries, which earn ₹210. */
export const BASKET = [
  { title: 'Basmati Rice 5 kg', priceP: rupees(900), qty: 2, isGrocery: true },
  { title: 'Assam Tea 500 g', priceP: rupees(300), qty: 1, isGrocery: true },
];

export const advanceTo = (potli, order, status) =>
  potli.controls.post(`/orders/${order.id}/advance`, { status });

/** Places an order for new products, and gives the ways to move it on and look at it. */
export async function sell(potli, goods, { place = placeOrder, ...how } = {}) {
  const shopper = await potli.shopper({ walletP: how.walletP });
  const products = await addProducts(
    potli,
    goods.map(({ qty, ...product }) => ({ stock: 10, ...product })),
  );
  const lines = products.map(({ id }, index) => ({
    productId: id,
    qty: goods[index].qty ?? 1,
  }));
  const order = await place(shopper, lines, how);
  const orderId = order.id;
  const path = `/orders/${orderId}`;
  return {
    shopper,
    order,
    orderId,
    lines,
    read: () => shopper.get(path),
    invoices: async () => (await shopper.get(`${path}/invoices`)).items,
    units: (line, qty) => ({ lines: [{ ...lines[line], qty }] }),
    cancel: request => shopper.post(`${path}/cancel`, request),
    cancelByStaff: request =>
      cancelLines(potli.ctx, { orderId, reason: 'Out of stock', ...request }),
    sendBack: request =>
      shopper.post(`${path}/return`, { reason: 'Damaged', ...request }),
    advance: status => advanceTo(potli, order, status),
    guarantee: (amountP, clientRequestId = randomUUID()) =>
      refundUnderGuarantee(potli.ctx, {
        orderId,
        amountP,
        reason: 'Lost',
        clientRequestId,
      }),
    stock: async () => (await shopper.get(`/products/${products[0].id}`)).stock,
    /** What the shopper's bank account is down by, once the jobs that are due have run. */
    async spentAtBankP() {
      await potli.advance(0);
      const { items } = await potli.bank.get(
        `/statement?phone=${shopper.phone}`,
      );
      return sumOf(items, item => -item.amountP);
    },
  };
}

/** Microsoft's own client on the hub. `next(name)` waits for a call of the server’s, `reconnected` or `closed`. */
export async function listenToHub(url, accessTokenFactory) {
  const connection = new HubConnectionBuilder()
    .withUrl(`${url}/hubs/orderStatus`, { accessTokenFactory })
    .withAutomaticReconnect([0])
    .configureLogging(LogLevel.None)
    .build();
  const events = new EventEmitter();
  const changes = [];
  connection.on('orderStatus', change => {
    changes.push(change);
    events.emit('orderStatus', change);
  });
  for (const name of ['notice', 'orderChanged']) {
    connection.on(name, message => {
      events.emit(name, message);
    });
  }
  connection.onreconnected(() => events.emit('reconnected'));
  connection.onclose(() => events.emit('closed'));
  await connection.start();
  return {
    changes,
    next: async name => (await once(events, name))[0],
    stop: () => connection.stop(),
  };
}
