import { fillCart } from '../../../harness/orders.js';
import { receive } from '../../support/browse.js';

async function find(shopper, q) {
  const { items } = await shopper.get(`/products?q=${q}&inStock=true`);
  return items[0];
}

const scrollTo = (app, name) =>
  app.page
    .getByRole('heading', { name })
    .evaluate(element => element.scrollIntoView());

async function openProduct({ potli, open }, q) {
  const shopper = await potli.shopper();
  const { id } = await find(shopper, q);
  return open({
    shopper,
    route: 'Product',
    params: { id },
  });
}

export default {
  home: ({ open }) => open({ route: 'Shop' }),

  async recommendations({ potli, open, t }) {
    const shopper = await potli.shopper();
    for (const q of ['backpack', 'sunglasses', 'running shoes']) {
      await shopper.post(`/products/${(await find(shopper, q)).id}/views`);
    }
    const app = await open({ shopper, route: 'Shop' });
    await scrollTo(app, t('product:rows.recentlyViewed'));
  },

  category: ({ open }) =>
    open({ route: 'Category', params: { name: 'Fashion' } }),

  categories: ({ open }) => open({ route: 'Categories' }),

  deals: ({ open }) => open({ route: 'Deals' }),

  topSellers: ({ open }) =>
    open({ route: 'Picks', params: { front: 'home', kind: 'topSellers' } }),

  product: stage => openProduct(stage, 'running shoes'),

  phone: stage => openProduct(stage, 'smartphone'),

  async specifications(stage) {
    const app = await openProduct(stage, 'smartphone');
    await app.settle();
    await app.page
      .getByRole('heading', { name: stage.t('product:specifications') })
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  },

  async emiPlans(stage) {
    const app = await openProduct(stage, 'smartphone');
    await app.tap(stage.t('product:offers.plans'));
  },

  async whichSize(stage) {
    const app = await openProduct(stage, 'shirt');
    await app.tap(stage.t('product:cart.add'));
  },

  async wishlist({ potli, open }) {
    const shopper = await potli.shopper();
    for (const q of ['backpack', 'saree', 'headphones']) {
      await shopper.put(`/products/${(await find(shopper, q)).id}/wish`, {});
    }
    await open({ shopper, route: 'Wishlist' });
  },

  async productOnDeal({ potli, open }) {
    const shopper = await potli.shopper();
    const { items } = await shopper.get('/deals');
    await open({ shopper, route: 'Product', params: { id: items.at(-1).id } });
  },

  async pictures(stage) {
    const app = await openProduct(stage, 'running shoes');
    await app.tap(stage.t('product:gallery.enlarge', { number: 1 }));
  },

  async pincode(stage) {
    const app = await openProduct(stage, 'backpack');
    await app.tap(stage.t('product:delivery.changePincode'));
  },

  async rate({ potli, open, t }) {
    const shopper = await potli.shopper();
    const product = await find(shopper, 'backpack');
    await receive(potli, shopper, [product]);
    const app = await open({
      shopper,
      route: 'Rate',
      params: { productId: product.id },
    });
    await app.tap(t('product:ratings.outOfFive', { rating: 4 }), 'radio');
  },

  async ratings(stage) {
    const buyer = await stage.potli.shopper();
    const product = await find(buyer, 'headphones');
    await receive(stage.potli, buyer, [product]);
    await buyer.post(`/products/${product.id}/ratings`, {
      stars: 5,
      text: 'Clear sound, and one charge lasts a whole week of metro rides.',
    });
    const app = await stage.open({
      route: 'Product',
      params: { id: product.id },
    });
    await app.settle();
    await scrollTo(app, stage.t('product:about'));
  },

  grocery: ({ open }) => open({ route: 'Grocery' }),

  async basket({ potli, open }) {
    const shopper = await potli.shopper();
    const [rice, oil] = [
      await find(shopper, 'basmati rice'),
      await find(shopper, 'mustard oil'),
    ];
    await receive(potli, shopper, [rice, oil]);
    await fillCart(shopper, [{ id: rice.id, qty: 3 }]);
    await open({ shopper, route: 'Grocery' });
  },

  async packs({ potli, open, t }) {
    const shopper = await potli.shopper();
    const { items } = await shopper.get('/grocery/rows/topSellers');
    const { title, options } = items.find(item => item.variantCount > 1);
    const app = await open({ shopper, route: 'Grocery' });
    await app.tap(
      t('product:cart.otherPacks', {
        title: title.split(', ')[0],
        pack: Object.values(options)[0],
      }),
    );
  },
};
