import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import {
  fillCart,
  orderRequest,
  placeOrder,
  startOrder,
} from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { shopperClient } from '../../../harness/shopper.js';
import { latestCode } from '../../../harness/signIn.js';
import { staffClient } from '../../../harness/staff.js';
import { addSeconds, DAY_S, HOUR_S } from '../../../rules/time.js';
import { moveCategory } from '../../../server/domains/catalogue/index.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { STAFF_SIGN_IN_HOURS: '9999' },
});
const admin = await staffClient(potli, 'admin');
const [shirt, mug, dal, laptop] = await addProducts(potli, [
  { priceP: 50_000, category: 'Fashion', brand: 'Sootkar' },
  { priceP: 20_000 },
  { priceP: 140_000, mrpP: 200_000, isGrocery: true },
  { priceP: 5_010_000 },
]);

const addCoupon = terms =>
  admin.post('/coupons', {
    code: randomUUID(),
    kind: 'amount',
    amountP: 10_000,
    ...terms,
  });

async function cartWith(terms, lines) {
  return fillCart(await potli.shopper(), lines, (await addCoupon(terms)).code);
}

test('each kind of coupon takes off what its terms say', async () => {
  const percent = { kind: 'percent', percent: 15 };
  for (const [terms, lines, couponP, totalP] of [
    // Free delivery is judged before the coupon.
    [{}, [shirt], 10_000, 40_000],
    [percent, [shirt, mug], 10_500, 59_500],
    [{ ...percent, maxOffP: 5000 }, [shirt], 5000, 45_000],
    [{ ...percent, categories: ['fashion'] }, [shirt, mug], 7500, 62_500],
    [{ amountP: 60_000, brands: ['Sootkar'] }, [shirt, mug], 50_000, 20_000],
    [{ amountP: 60_000 }, [shirt], 49_900, 100],
    [{ kind: 'freeDelivery' }, [mug], 0, 20_000],
    [{ amountP: 30_000 }, [dal], 10_000, 130_000],
  ]) {
    const shopper = await potli.shopper();
    const cart = await fillCart(shopper, lines, (await addCoupon(terms)).code);
    const order = await placeOrder(shopper, lines);
    for (const priced of [cart, order]) {
      assert.deepEqual(
        [priced.couponP, priced.totalP],
        [couponP, totalP],
        JSON.stringify(terms),
      );
    }
    assert.equal(order.couponCode, cart.coupon.code);
    assert.equal((await shopper.get('/cart')).coupon, null);
  }
});

test('cashback and the cash limit are judged after the coupon', async () => {
  assert.equal((await cartWith({}, [dal])).cashbackP, 6500);
  assert.ok((await cartWith({}, [laptop])).payMethods.includes('cod'));
});

test('a coupon stays in the cart until removed, and counts only its own lines towards its minimum', async () => {
  const shopper = await potli.shopper();
  await addCoupon({
    code: 'STYLE-100',
    minimumP: 60_000,
    categories: ['Fashion'],
  });
  const short = await fillCart(shopper, [shirt, mug], ' style-100 ');
  assert.deepEqual([short.couponP, short.coupon.refusal.missingP], [0, 10_000]);
  const two = [{ ...shirt, qty: 2 }];
  assert.equal((await fillCart(shopper, two)).couponP, 10_000);
  assert.equal((await fillCart(shopper, two, null)).couponP, 0);
});

test('the cart offers the listed coupons, best first, and says why another does not apply', async () => {
  for (const terms of [
    { code: 'SMALL', amountP: 1000 },
    { code: 'FASHION', categories: ['Fashion'] },
    { code: 'SHIP', kind: 'freeDelivery' },
    { code: 'BIG', minimumP: 50_000 },
    { code: 'LATER', startsAt: addSeconds(potli.ctx.clock.now(), HOUR_S) },
  ]) {
    await addCoupon({ ...terms, isListed: true });
  }
  const shopper = await potli.shopper();
  await fillCart(shopper, [mug]);
  const { items } = await shopper.get('/cart/coupons');
  assert.deepEqual(
    items.map(({ code, savesP, refusal }) => [code, refusal?.code ?? savesP]),
    [
      ['SHIP', 4000],
      ['SMALL', 1000],
      ['BIG', 'couponBelowMinimum'],
      ['FASHION', 'couponNotForThese'],
    ],
  );
  await assert.rejects(fillCart(shopper, [mug], 'LATER'), {
    status: 409,
    code: 'couponNotStarted',
  });
});

test('an unpaid order holds a use, which comes back only when it is cancelled', async () => {
  const { id, code: coupon } = await addCoupon({
    maxUses: 1,
    usesPerNumber: 1,
    firstOrderOnly: true,
  });
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  await startOrder(shopper, [shirt], { coupon });
  await assert.rejects(fillCart(other, [shirt], coupon), {
    code: 'couponUsedUp',
  });
  const order = await placeOrder(shopper, [shirt]);
  const { state, uses, givenP } = await admin.get(`/coupons/${id}`);
  assert.deepEqual([state, uses, givenP], ['usedUp', 1, 10_000]);
  await shopper.post(`/orders/${order.id}/cancel`);
  await startOrder(other, [shirt], { coupon });
  await potli.advance(16 * 60);
  assert.equal(
    (await placeOrder(shopper, [shirt], { coupon })).couponP,
    10_000,
  );
  assert.equal((await admin.get(`/coupons/${id}/orders`)).items.length, 4);
});

test('a coupon that staff end at checkout refuses the order, and says so', async () => {
  const { id, code } = await addCoupon();
  const shopper = await potli.shopper();
  await fillCart(shopper, [shirt], code);
  const request = await orderRequest(shopper);
  await admin.post(`/coupons/${id}/end`);
  await assert.rejects(shopper.post('/orders', request), {
    code: 'totalChanged',
    message: /coupon has ended/,
    totalP: 50_000,
  });
});

test('after ten wrong codes even a right one is put off for an hour', async () => {
  const { code } = await addCoupon();
  const shopper = await potli.shopper();
  const ways = [
    guess => fillCart(shopper, [shirt], guess),
    guess => shopper.get(`/checkout?productId=${shirt.id}&coupon=${guess}`),
  ];
  for (let guess = 0; guess < 10; guess++) {
    await ways[guess % 2](code);
    await assert.rejects(ways[guess % 2](`GUESS${guess}`), {
      status: 400,
      code: 'unknownCoupon',
    });
  }
  await assert.rejects(ways[0](code), { status: 429 });
  await potli.advance(HOUR_S);
  assert.equal((await ways[0](code)).couponP, 10_000);
});

test('a coupon follows its category to a new name', async () => {
  const { ctx } = potli;
  const kites = await addProducts(potli, [{ category: 'Toys' }]);
  const { code } = await addCoupon({ categories: ['Toys'] });
  const { id } = await ctx.db
    .one`select id from categories where name = 'Toys'`;
  await ctx.db.transaction(() =>
    moveCategory(ctx, id, { category: 'Play', subcategory: '' }),
  );
  const cart = await fillCart(await potli.shopper(), kites, code);
  assert.deepEqual(
    [cart.lines[0].product.category, cart.couponP],
    ['Play', 10_000],
  );
});

test('staff are told what is wrong with a coupon', async () => {
  const { code } = await addCoupon();
  for (const [field, terms] of [
    ['code', { code }],
    ['code', { code: 'SHORT' }],
    ['code', { code: 'दिवाली2027' }],
    ['percent', { kind: 'percent' }],
    ['categories', { categories: ['Fashon'] }],
    ['brands', { brands: [' '] }],
    ['endsAt', { endsAt: addSeconds(potli.ctx.clock.now(), -60) }],
  ]) {
    await assert.rejects(addCoupon(terms), { field });
  }
});

test('the book checks name a coupon whose count disagrees with its orders', async () => {
  const { id, code } = await addCoupon({ maxUses: 5 });
  const setLeft = left =>
    potli.ctx.db.run`update coupons set uses_left = ${left} where id = ${id}`;
  await setLeft(3);
  const differences = await checkBooks(potli.ctx);
  await setLeft(5);
  assert.deepEqual(differences, [
    `Coupon ${code} has given out 2 uses, but orders have 0.`,
  ]);
});

test('a number’s limits outlive its account', async () => {
  const once = await addCoupon({ usesPerNumber: 1 });
  const welcome = await addCoupon({ firstOrderOnly: true });
  const shopper = await potli.shopper();
  const { phone } = shopper;
  await advanceTo(
    potli,
    await placeOrder(shopper, [shirt], { coupon: once.code }),
    'delivered',
  );
  await potli.advance(12 * DAY_S);
  await shopper.delete('/me');

  await potli.api.post('/auth/otp/request', { phone });
  const signedIn = await potli.api.post('/auth/otp/verify', {
    phone,
    code: await latestCode(potli, phone),
  });
  assert.notEqual(signedIn.user.id, shopper.userId);
  const again = shopperClient(potli.urls.api, signedIn);
  await assert.rejects(fillCart(again, [shirt], once.code), {
    code: 'couponAlreadyUsed',
  });
  await assert.rejects(fillCart(again, [shirt], welcome.code), {
    code: 'couponFirstOrderOnly',
  });
});
