import {
  fillCart,
  makeMember,
  placeOrder,
  startOrder,
} from '../../../harness/orders.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';

async function bestMatch(shopper, q) {
  const { items } = await shopper.get(
    `/products?${new URLSearchParams({ q })}`,
  );
  return items.find(product => product.stock > 10);
}

async function withBasket(potli) {
  const shopper = await potli.shopper({ name: 'Meera Nair', walletP: 125_000 });
  const lines = [
    await bestMatch(shopper, 'running shoes'),
    { ...(await bestMatch(shopper, 'basmati rice 5 kg')), qty: 2 },
    await bestMatch(shopper, 'honey'),
  ];
  await fillCart(shopper, lines, 'STYLE150');
  await shopper.post('/addresses', {
    label: 'Work',
    line1: 'Fourth floor, Tower B, Neelgiri Business Park, Outer Ring Road',
    pincode: '560103',
  });
  return { shopper, lines };
}

const onRoute =
  route =>
  async ({ potli, open }) =>
    open({ shopper: (await withBasket(potli)).shopper, route });

const onOrder =
  (route, makeOrder) =>
  async ({ potli, open }) => {
    const { shopper, lines } = await withBasket(potli);
    const order = await makeOrder(shopper, lines, { deliveryType: 'oneDay' });
    await open({ shopper, route, params: { orderId: order.id } });
  };

const startingWith = words => new RegExp(`^${words}`);

async function withDeliveryOptions(scene) {
  const app = await onRoute('Checkout')(scene);
  await app.tap(scene.t('checkout:options.change'));
  return app;
}

export default {
  cart: onRoute('Cart'),
  emptyCart: ({ open }) => open({ route: 'Cart' }),
  async changedCart({ potli, open }) {
    const shopper = await potli.shopper();
    await makeMember(potli, shopper);
    const [dearer, scarce] = [
      await bestMatch(shopper, 'backpack'),
      await bestMatch(shopper, 'headphones'),
    ];
    await fillCart(shopper, [dearer, scarce]);
    await updateProduct(potli.ctx, dearer.id, {
      priceP: dearer.mrpP + 100,
      mrpP: dearer.mrpP + 100,
      primeEligible: false,
    });
    await updateProduct(potli.ctx, scarce.id, { onHand: 0 });
    await open({ shopper, route: 'Cart' });
  },
  async cartTotals(scene) {
    const app = await onRoute('Cart')(scene);
    await app.text(scene.t('cart:checkoutOnly.shop')).scrollIntoViewIfNeeded();
  },
  async coupons(scene) {
    const app = await onRoute('Cart')(scene);
    await app.tap(
      startingWith(scene.t('coupons:applied', { code: 'STYLE150' })),
    );
  },
  checkout: onRoute('Checkout'),
  async checkoutItems(scene) {
    const app = await onRoute('Checkout')(scene);
    await app.tap(/^4 /);
  },
  async priceChanged({ potli, open, t }) {
    const shopper = await potli.shopper();
    const dal = await bestMatch(shopper, 'toor dal');
    await fillCart(shopper, [{ ...dal, qty: 2 }]);
    const app = await open({ shopper, route: 'Cart' });
    await app.untilOnHub();
    await app.settle();
    await updateProduct(potli.ctx, dal.id, { priceP: dal.priceP + 600 });
    await app.tap(startingWith(t('cart:checkout')));
    await app.see(t('checkout:changed.notCharged'));
    await updateProduct(potli.ctx, dal.id, { priceP: dal.priceP });
  },
  async checkoutToIslands({ potli, open }) {
    const shopper = await potli.shopper();
    await shopper.put(`/addresses/${shopper.addressId}`, {
      line1: '1 Jetty Road',
      pincode: '744301',
    });
    await fillCart(shopper, [await bestMatch(shopper, 'backpack')]);
    await open({ shopper, route: 'Checkout' });
  },
  async businessInvoice(scene) {
    const app = await onRoute('Checkout')(scene);
    await app.tap(startingWith(scene.t('checkout:gstin.add')));
  },
  deliveryOptions: withDeliveryOptions,
  async slots(scene) {
    const app = await withDeliveryOptions(scene);
    await app.tap(startingWith(scene.t('checkout:slot.choose')), 'radio');
    await app.tap(/4–6/, 'radio');
  },
  async chooseAddress(scene) {
    const app = await onRoute('Checkout')(scene);
    await app.tap(scene.t('checkout:address.change'));
  },
  addresses: onRoute('Addresses'),
  addressForm: onRoute('AddressForm'),
  payOrder: onOrder('PayOrder', startOrder),
  orderPlaced: onOrder('OrderPlaced', placeOrder),
};
