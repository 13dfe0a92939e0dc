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
  await fillCart(shopper, lines);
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
  async checkout(scene) {
    const app = await onRoute('Checkout')(scene);
    await app.tap(startingWith(scene.t('checkout:options.oneDay')), 'radio');
  },
  async checkoutItems(scene) {
    const app = await onRoute('Checkout')(scene);
    await app.settle();
    await app.text(/honey/).scrollIntoViewIfNeeded();
  },
  async slots(scene) {
    const app = await onRoute('Checkout')(scene);
    await app.tap(startingWith(scene.t('checkout:options.slot')), 'radio');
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
