import { advanceTo } from '../../../harness/afterSale.js';
import { addCoupon } from '../../../harness/coupons.js';
import { placeOrder, startOrder } from '../../../harness/orders.js';
import { rupees } from '../../../rules/money.js';
import { cancelLines } from '../../../server/domains/commerce/index.js';

async function find(shopper, q, qty) {
  const { items } = await shopper.get(`/products?q=${q}`);
  return { productId: items.find(({ stock }) => stock > 20).id, qty };
}

/** An order from the demo catalogue, paid partly from the wallet and moved on to `status`. */
export async function orderThatIs(potli, status) {
  const walletP = rupees(250);
  const shopper = await potli.shopper({ walletP });
  const lines = [
    await find(shopper, 'shoes', 1),
    await find(shopper, 'basmati', 2),
    await find(shopper, 'ghee', 3),
  ];
  const order = await placeOrder(shopper, lines, {
    walletP,
    deliveryType: 'oneDay',
  });
  return { shopper, lines, order: await advanceTo(potli, order, status) };
}

async function openOrder({ potli, open }, status) {
  const { shopper, order } = await orderThatIs(potli, status);
  return open({ shopper, route: 'Order', params: { id: order.id } });
}

const scrollToEnd = (app, t) =>
  app.text(t('orders:getHelp')).scrollIntoViewIfNeeded();

export default {
  async list({ potli, open }) {
    const { shopper, lines } = await orderThatIs(potli, 'delivered');
    await advanceTo(
      potli,
      await placeOrder(shopper, [lines[0]]),
      'returnRequested',
    );
    await advanceTo(
      potli,
      await placeOrder(shopper, lines.slice(1)),
      'outForDelivery',
    );
    await startOrder(shopper, [lines[0]]);
    const app = await open({ shopper, route: 'Orders' });
    await app.page
      .getByRole('button', { name: /PT-/ })
      .locator('img')
      .last()
      .waitFor();
  },

  empty: ({ open }) => open({ route: 'Orders' }),

  shipped: scene => openOrder(scene, 'shipped'),

  packed: async scene => scrollToEnd(await openOrder(scene, 'packed'), scene.t),

  async cancellingItems(scene) {
    const app = await openOrder(scene, 'placed');
    await app.tap(scene.t('orders:cancelItems.title'));
    await app.tap(/3 ×/, 'checkbox');
  },

  async unpaid({ potli, open }) {
    const shopper = await potli.shopper();
    const { id } = await startOrder(shopper, [await find(shopper, 'shoes', 1)]);
    await open({ shopper, route: 'Order', params: { id } });
  },

  cancelled: scene => openOrder(scene, 'cancelled'),

  async delivered({ potli, open }) {
    const { shopper, lines } = await orderThatIs(potli, 'placed');
    const { code } = await addCoupon(potli, { amountP: rupees(150) });
    const order = await placeOrder(shopper, lines, { coupon: code });
    await cancelLines(potli.ctx, {
      orderId: order.id,
      lines: [lines[2]],
      reason: 'out of stock',
      restock: true,
    });
    await advanceTo(potli, order, 'delivered');
    await open({ shopper, route: 'Order', params: { id: order.id } });
  },

  async returning({ potli, open, t }) {
    const { shopper, order } = await orderThatIs(potli, 'delivered');
    const app = await open({
      shopper,
      route: 'Return',
      params: { orderId: order.id },
    });
    await app.tap(/3 ×/, 'checkbox');
    await app.tap(t('orders:return.reason.damaged'), 'radio');
    await app.text(t('orders:return.when')).scrollIntoViewIfNeeded();
  },

  async refunded({ potli, open }) {
    const { shopper, order, lines } = await orderThatIs(potli, 'delivered');
    await shopper.post(`/orders/${order.id}/return`, {
      reason: 'Damaged',
      lines: [lines[2]],
    });
    await advanceTo(potli, order, 'refunded');
    await open({ shopper, route: 'Order', params: { id: order.id } });
  },
};
