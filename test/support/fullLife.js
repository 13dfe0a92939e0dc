import { addDemoVideos } from '../../dev/standIns/videos/index.js';
import { advanceTo } from '../../harness/afterSale.js';
import { fillCart, placeOrder, startOrder } from '../../harness/orders.js';
import { addPasskey } from '../../harness/passkeys.js';
import { addDeal, addProducts } from '../../harness/products.js';
import { buy, newAccount } from '../../harness/partnerOrders.js';
import { signInByApi } from '../../harness/signIn.js';
import { sendMoney } from '../../harness/transfers.js';
import { buyPlan, FILM, titleNamed, watchTo } from '../../harness/video.js';
import { rupees } from '../../rules/money.js';
import { payByCard } from './cardPage.js';

export const OPENING_WALLET = { walletP: rupees(1_00_000) };

async function shop(potli, shopper) {
  const products = await addProducts(potli, [
    { title: 'Steel water bottle', priceP: rupees(450) },
    { title: 'Basmati Rice 5 kg', priceP: rupees(1100), isGrocery: true },
  ]);
  const [{ id: productId }] = products;
  const deal = await addDeal(potli, { productId, priceP: rupees(400) });
  const address = await shopper.post('/addresses', {
    line1: '14, Temple Road',
    pincode: '560001',
  });
  await shopper.put(`/addresses/${address.id}`, {
    line1: '41, Temple Road',
    pincode: '560001',
  });
  await shopper.post(`/products/${productId}/views`);
  await shopper.put(`/products/${productId}/wish`, {});

  const order = await placeOrder(shopper, products, { walletP: rupees(100) });
  await advanceTo(potli, order, 'delivered');
  const rating = await shopper.post(`/products/${productId}/ratings`, {
    stars: 4,
  });
  await shopper.post(`/orders/${order.id}/return`, {
    reason: 'Dented',
    lines: [{ productId, qty: 1 }],
  });
  const ticket = await shopper.post('/tickets', {
    orderId: order.id,
    text: 'When is the pick-up?',
  });

  const cancelled = await placeOrder(shopper, products);
  await shopper.post(`/orders/${cancelled.id}/cancel`);
  const card = await payAndSaveCard(
    shopper,
    await startOrder(shopper, products, { payMethod: 'card' }),
  );
  await fillCart(shopper, products);
  return {
    products: products[0],
    p: products[0],
    deals: deal,
    addresses: address,
    orders: order,
    ratings: rating,
    tickets: ticket,
    cards: card,
  };
}

async function payAndSaveCard(shopper, { id: refId, totalP: amountP }) {
  const { nextAction } = await shopper.pay({
    purpose: 'order',
    refId,
    amountP,
    method: 'card',
    saveCard: true,
  });
  await payByCard(nextAction.url, { save: 'on' });
  return (await shopper.get('/payment-options')).cards[0];
}

async function pay(potli, shopper) {
  const { bankLink } = await shopper.get('/pay-hub');
  const { transfer, payment } = await sendMoney(potli, shopper);
  const failed = await sendMoney(potli, shopper, {}, { outcome: 'declined' });
  await shopper.post(`/payments/${failed.payment.id}/complaints`, {
    reason: 'U005',
  });
  await sendMoney(potli, await potli.shopper(), { payeeVpa: shopper.vpa });
  await potli.advance(0);
  const [{ receivedId }] = (await shopper.get('/transactions')).items;
  return {
    'received-transfers': { id: receivedId },
    'bank-links': bankLink,
    actions: await shopper.post(`/bank-links/${bankLink.id}/actions`, {
      action: 'balance',
    }),
    transfers: transfer,
    payments: payment,
    recharges: await buy(potli, shopper, 'recharge'),
    bills: await buy(potli, shopper, 'bill'),
    bookings: await buy(potli, shopper, 'flight'),
    'saved-billers': await shopper.post('/saved-billers', newAccount()),
  };
}

async function watch(potli, shopper) {
  await addDemoVideos(potli.ctx);
  await shopper.post('/membership/receipt', await buyPlan(shopper));
  const film = await titleNamed(shopper, FILM);
  await shopper.post('/watchlist', { videoId: film.id });
  await watchTo(shopper, film.episodes[0], 30);
  return { videos: film, watchlist: film, posters: film };
}

async function signInElsewhere(potli, shopper) {
  await signInByApi(potli, shopper.phone, 'Pixel 9');
  const { items } = await shopper.get('/me/sessions');
  return items.find(({ isCurrent }) => !isCurrent);
}

/**
 * Has a shopper with `OPENING_WALLET` use every feature. Gives the id of one record of each kind,
 * by the word that comes before such an id in a route.
 */
export async function liveFully(potli, shopper) {
  const records = {
    ...(await shop(potli, shopper)),
    ...(await pay(potli, shopper)),
    ...(await watch(potli, shopper)),
    passkeys: await addPasskey(shopper, potli.urls.api),
    sessions: await signInElsewhere(potli, shopper),
  };
  await potli.advance(0);
  [records.notices] = (await shopper.get('/notices')).items;
  return Object.fromEntries(
    Object.entries(records).map(([kind, { id }]) => [kind, id]),
  );
}
