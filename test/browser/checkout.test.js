import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bankMovements,
  cartQuantities,
  fillCart,
  makeMember,
  onlyOrder,
  placeOrder,
} from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import {
  enterCard,
  enterNetBankingPassword,
  enterPin,
} from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const [mug, mixer, laptop, rice] = await addProducts(potli, [
  { title: 'Mug', priceP: 20_000 },
  { title: 'Mixer', priceP: 399_010 },
  { title: 'Laptop', priceP: 6_000_000 },
  { title: 'Rice', priceP: 105_000, isGrocery: true },
]);

async function openWith(lines, { route = 'Checkout', walletP } = {}) {
  const shopper = await potli.shopper({ walletP });
  await fillCart(shopper, lines);
  return { shopper, app: await browser.openApp({ shopper, route }) };
}

test('Acceptance check 1: two of a product cost twice its price, plus delivery under ₹499', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({
    shopper,
    route: 'Product',
    params: { id: mug.id },
  });
  await app.tap('One more of Mug');
  await app.tap('Add to cart');
  await app.tap('Cart, 2 items');
  await app.see('Add ₹99.00 more for free delivery.');
  await app.page
    .getByRole('button', { name: 'Go to checkout ₹440.00' })
    .waitFor();
  await app.tap('One more of Mug');
  await app.tap('Go to checkout ₹600.00');
  await app.see('Total ₹600.00, including ₹91.52 GST');
  assert.deepEqual(await cartQuantities(shopper), { [mug.id]: 3 });
});

test('Acceptance check 3: a member pays no delivery fee on an eligible ₹200 item', async () => {
  const shopper = await potli.shopper();
  await makeMember(potli, shopper);
  await fillCart(shopper, [mug]);
  const app = await browser.openApp({ shopper, route: 'Cart' });
  await app.tap('Go to checkout ₹200.00');
  await app.tap('Change delivery');
  await app.tap(/1-day.*Free/, 'radio');
  await app.tap(/^Cash on delivery/, 'radio');
  await app.tap('Place order ₹200.00');
  await app.see('Thank you for your order');
  assert.equal((await onlyOrder(shopper)).deliveryFeeP, 0);
});

test('Acceptance check 4: cash on delivery is not offered for a ₹60,000 cart', async () => {
  const { app } = await openWith([laptop]);
  const cash = app.page.getByRole('radio', {
    name: /^Cash on delivery.*₹50,000\.00/,
  });
  assert.equal(await cash.isDisabled(), true);
});

const PURCHASES = {
  wallet: {
    choices: [[/^Use wallet balance/, 'switch']],
    walletP: 400_000,
    fromBankP: 0,
  },
  upi: { choices: [[/^Potli UPI/, 'radio']], atBank: enterPin },
  card: { choices: [[/^Credit or debit card/, 'radio']], atBank: enterCard },
  emi: {
    choices: [
      [/^EMI/, 'radio'],
      [/^3 months/, 'radio'],
    ],
    atBank: enterCard,
  },
  netbanking: {
    choices: [[/^Net banking/, 'radio'], ['Choose a bank'], ['Tamra Bank']],
    atBank: enterNetBankingPassword,
  },
  cod: { choices: [[/^Cash on delivery/, 'radio']], fromBankP: 0 },
  'upi and the wallet': {
    choices: [[/^Use wallet balance/, 'switch']],
    walletP: 100_000,
    atBank: enterPin,
    fromBankP: 299_010,
  },
};

for (const [
  way,
  { choices, walletP, atBank, fromBankP = 399_010 },
] of Object.entries(PURCHASES)) {
  test(`a purchase by ${way}`, async () => {
    const { shopper, app } = await openWith([mixer], { walletP });
    for (const choice of choices) {
      await app.tap(...choice);
    }
    await app.tap(/^(Pay|Place order) .*₹/);
    await atBank?.(app);
    await app.see('Thank you for your order');

    const { status, payMethod, totalP } = await onlyOrder(shopper);
    assert.deepEqual(
      [status, payMethod, totalP],
      ['placed', way.split(' ')[0], 399_010],
    );
    assert.deepEqual(
      await bankMovements(potli, shopper),
      fromBankP ? [-fromBankP] : [],
    );
    await app.tap('Continue shopping');
    await app.page.getByRole('button', { name: 'Cart, 0 items' }).waitFor();
  });
}

test('a returning shopper goes from the cart to paid in two taps, at home though the last order was a gift', async () => {
  const shopper = await potli.shopper({ walletP: 48_000 });
  const office = await shopper.post('/addresses', {
    label: 'Work',
    line1: '3 Mint Road',
    city: 'Mumbai',
    state: 'Maharashtra',
    pincode: '400001',
  });
  await placeOrder(shopper, [mug], {
    payMethod: 'wallet',
    addressId: office.id,
  });
  await fillCart(shopper, [mug]);
  const app = await browser.openApp({ shopper, route: 'Cart' });
  await app.tap('Go to checkout ₹240.00');
  await app.tap('Pay from wallet ₹240.00');
  await app.see('Thank you for your order');
  await app.see('14 Palm Grove, Indiranagar, Bengaluru 560038');
  assert.equal(await shopper.walletP(), 0);
  await app.tap('Track order');
  assert.equal((await app.route()).name, 'Order');
  await app.tap('Back');
  assert.equal((await app.route()).name, 'Shop');
});

test('the groceries alone go to a new address in a slot', async () => {
  const { shopper, app } = await openWith([mug, rice], { route: 'Cart' });
  await shopper.delete(`/addresses/${shopper.addressId}`);
  await app.see('Add ₹950.00 for 10%');
  await app.tap('One more of Rice');
  await app.see('Add ₹900.00 for 15%');
  await app.tap(/^Go to checkout/);
  await app.tap(/^Order the groceries alone.*Tomorrow, instead of waiting/);
  await app.see('Total ₹2,100.00');

  await app.tap('Add a delivery address');
  await app.fill('Pincode', '600001');
  await app.settle();
  await app.tap('Save address');
  await app.see('Enter the house number and street.');
  await app.fill('House number and street', '8 Beach Road');
  await app.tap('Save address');
  await app.see('8 Beach Road, Chennai 600001');

  await app.tap('Change delivery');
  await app.tap(/Scheduled slot/, 'radio');
  await app.tap('6–8 pm, Available', 'radio');
  await app.tap(/^Confirm slot/);
  await app.tap(/^Cash on delivery/, 'radio');
  await app.tap('Place order ₹2,100.00');
  await app.see('+₹210.00');
  assert.match((await onlyOrder(shopper)).slotStart, /T12:30/);
  assert.deepEqual(await cartQuantities(shopper), { [mug.id]: 1 });
});

test('the cart offers its best coupon, and refuses a wrong code beside the field', async () => {
  await potli.controls.post('/coupons', { code: 'FIFTY', amountP: 5000 });
  await potli.controls.post('/coupons', { code: 'TENTH', percent: 10 });
  const { shopper, app } = await openWith([mug], { route: 'Cart' });
  await app.tap(/^Apply a coupon.*Save ₹50.00 with FIFTY/);
  await app.fill('Coupon code', 'sixty');
  await app.tap('Apply');
  await app.see('We have no such coupon.');
  await app.tap('Apply FIFTY');
  await app.tap('Go to checkout ₹190.00');
  await app.tap(/^FIFTY applied/);
  await app.tap('Apply TENTH');
  await app.tap(/^Cash on delivery/, 'radio');
  await app.tap('Place order ₹220.00');
  await app.see('Coupon TENTH');
  await app.see('Thank you for your order');
  assert.equal((await onlyOrder(shopper)).couponP, 2000);
});

test('a business buys one product now, and its cart is left alone', async () => {
  const shopper = await potli.shopper();
  await fillCart(shopper, [rice]);
  const app = await browser.openApp({
    shopper,
    route: 'Product',
    params: { id: mixer.id },
  });
  await app.tap('Buy now');
  await app.tap(/^Add a GSTIN/);
  await app.fill('GSTIN', '27zzzcy0000y1z4');
  await app.fill('Registered business name', 'Example Traders');
  await app.tap('Use for this order');
  await app.tap(/^Cash on delivery/, 'radio');
  await app.tap('Place order ₹3,990.10');
  await app.see('Thank you for your order');
  assert.equal((await onlyOrder(shopper)).buyerGstin, '27ZZZCY0000Y1Z4');
  assert.deepEqual(await cartQuantities(shopper), { [rice.id]: 1 });
});

test('ordering again opens the cart, and names what has sold out', async () => {
  const shopper = await potli.shopper();
  const [vase] = await addProducts(potli, [{ title: 'Vase', stock: 1 }]);
  const order = await placeOrder(shopper, [rice, vase]);
  await potli.controls.post(`/orders/${order.id}/advance`, {
    status: 'delivered',
  });
  const app = await browser.openApp({
    shopper,
    route: 'Order',
    params: { id: order.id },
  });
  await app.tap('Buy again');
  await app.see('Vase: not available');
  assert.deepEqual(await cartQuantities(shopper), { [rice.id]: 1 });
});

test('when the wallet rules out the chosen cash or EMI, checkout says so', async () => {
  const { app } = await openWith([mixer], { walletP: 100_000 });
  const switchWallet = () => app.tap(/^Use wallet balance/, 'switch');
  await app.tap(/^Cash on delivery/, 'radio');
  await switchWallet();
  await app.see('Cash on delivery can’t pay for this order');
  await switchWallet();
  await app.tap(/^EMI/, 'radio');
  await app.tap(/^3 months/, 'radio');
  await switchWallet();
  await app.see(/^EMI.* can’t pay for this order/);
});

test('a city typed before the pincode’s look-up answers is kept, and a wrong state is queried', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({ shopper, route: 'Addresses' });
  await app.tap('Add an address');
  await app.fill('City or town', 'George Town');
  await app.fill('State', 'Maharashtra');
  await app.fill('Pincode', '600001');
  await app.fill('House number and street', '8 Beach Road');
  await app.settle();
  await app.tap('Save address');
  await app.see('Pincode 600001 is in Tamil Nadu.');
  await app.fill('State', 'TN');
  await app.tap('Save address');
  await app.see('George Town 600001, Tamil Nadu');
});

test('addresses can be edited, made the default and deleted', async () => {
  const shopper = await potli.shopper();
  await shopper.post('/addresses', {
    label: 'Work',
    line1: 'Sector 16',
    city: 'Noida',
    pincode: '201301',
  });
  const app = await browser.openApp({ shopper, route: 'Addresses' });
  await app.tap('Edit Work');
  await app.fill('House number and street', 'Sector 18');
  await app.tap('Save address');
  await app.tap(/Sector 18, Noida 201301/, 'radio');
  await app.see('We’ll deliver to Work');
  await app.tap('Delete Home');
  await app.tap('Delete');
  await app.gone('14 Palm Grove');
  const { items } = await shopper.get('/addresses');
  assert.deepEqual(
    items.map(({ line1, isDefault }) => [line1, isDefault]),
    [['Sector 18', true]],
  );
});
