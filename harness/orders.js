import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sendJson } from '../dev/support/http.js';
import { addSeconds, DAY_S } from '../rules/time.js';
import { setMemberUntil } from '../server/domains/identity/index.js';

/** A line is `{productId, qty}`, or a Product for one unit of it. With no `coupon`, the cart keeps its own. */
export const fillCart = (shopper, lines, coupon) =>
  shopper.put('/cart', {
    lines: lines.map(({ id, productId = id, qty = 1 }) => ({ productId, qty })),
    coupon,
  });

/** The body of POST /orders for the cart as it stands, with the total that checkout shows. */
export async function orderRequest(shopper, choices = {}) {
  const { group, addressId, buyNow, deliveryType = 'standard' } = choices;
  const asked = Object.entries({ group, addressId, ...buyNow });
  const query = new URLSearchParams(asked.filter(([, value]) => value));
  const { deliveryOptions } = await shopper.get(`/checkout?${query}`);
  const { totalP } = deliveryOptions.find(({ type }) => type === deliveryType);
  return {
    addressId: shopper.addressId,
    deliveryType,
    payMethod: 'upi',
    totalP,
    clientRequestId: randomUUID(),
    ...choices,
  };
}

/** An order that awaits payment, unless it is for cash. `choices` are a `coupon` and fields of POST /orders. */
export async function startOrder(shopper, lines, { coupon, ...choices } = {}) {
  await fillCart(shopper, lines, coupon);
  return shopper.post('/orders', await orderRequest(shopper, choices));
}

/** `how` holds fields of POST /payments. */
export const payFor = (shopper, order, how) =>
  shopper.pay({
    purpose: 'order',
    refId: order.id,
    amountP: order.totalP,
    method: order.payMethod,
    ...how,
  });

/** A placed order: paid by UPI unless `payMethod` says otherwise, with `walletP` of it from the wallet. */
export async function placeOrder(
  shopper,
  lines,
  { walletP, coupon, ...choices } = {},
) {
  await fillCart(shopper, lines, coupon);
  const request = await orderRequest(shopper, choices);
  const order = await shopper.post('/orders', request);
  if (order.status === 'placed') {
    return order;
  }
  const payment = await payFor(shopper, order, { walletP });
  if (payment.nextAction) {
    await sendJson(
      'POST',
      new URL('/answer', shopper.bankUrl ?? payment.nextAction.url),
      {
        paymentId: payment.id,
        outcome: 'success',
      },
    );
  }
  const placed = await shopper.post('/orders', request);
  assert.equal(placed.status, 'placed');
  return { ...placed, paymentId: payment.id };
}

export const makeMember = ({ ctx }, shopper) =>
  setMemberUntil(ctx, shopper.userId, addSeconds(ctx.clock.now(), 365 * DAY_S));

/** The cart as `{[productId]: qty}`. */
export async function cartQuantities(shopper) {
  const { lines } = await shopper.get('/cart');
  return Object.fromEntries(lines.map(line => [line.productId, line.qty]));
}

export const statusOf = async (shopper, order) =>
  (await shopper.get(`/orders/${order.id}`)).status;

export const stockOf = async (shopper, product) =>
  (await shopper.get(`/products/${product.id}`)).stock;

export async function onlyOrder(shopper) {
  const { items } = await shopper.get('/orders');
  assert.equal(items.length, 1);
  return items[0];
}

/** The amounts on the shopper's bank statement, debits negative. */
export const bankMovements = async ({ bank }, { phone }) =>
  (await bank.get(`/statement?phone=${phone}`)).items.map(item => item.amountP);
