import { randomUUID } from 'node:crypto';
import { advanceTo, sell } from '../../../harness/afterSale.js';
import {
  fillCart,
  orderRequest,
  placeOrder,
  startOrder,
} from '../../../harness/orders.js';
import {
  addPasskey,
  signChallenge,
  softwarePasskey,
} from '../../../harness/passkeys.js';
import { addProducts } from '../../../harness/products.js';
import {
  codeFor,
  newDormantAccount,
  newPhone,
} from '../../../harness/signIn.js';
import { newLogin, staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { addSeconds, HOUR_S } from '../../../rules/time.js';

/**
 * Makers of a request that would succeed now, for operations that work only once. A repeat of an
 * old one is refused before most of its fields are looked at.
 */
export function freshRequests(potli, shopper) {
  const origin = potli.urls.api;
  const newProducts = () => addProducts(potli, [{ priceP: rupees(3000) }]);
  let passkey;

  async function orderThatIs(status) {
    return advanceTo(
      potli,
      await placeOrder(shopper, await newProducts(), { payMethod: 'cod' }),
      status,
    );
  }

  // An account for each operation, since wrong passwords lock one out.
  function withPassword(path) {
    let staff;
    return async () => {
      staff ??= await staffClient(potli);
      return { path, body: { password: staff.password }, token: staff.token };
    };
  }

  return {
    async 'POST /auth/otp/verify'() {
      return { body: await codeFor(potli, { phone: newPhone() }) };
    },
    async 'POST /auth/recovery/support'() {
      return { body: { ...(await newDormantAccount(potli)), text: 'Mine' } };
    },
    async 'POST /auth/passkeys'() {
      const { post, accessToken: token } = await potli.shopper();
      const credential = softwarePasskey(origin).create(
        await post('/auth/passkeys/options'),
      );
      return { body: { name: 'Pixel 9', credential }, token };
    },
    async 'POST /auth/passkey/verify'() {
      passkey ??= await addPasskey(shopper, origin);
      return { body: await signChallenge(potli.api, passkey, shopper.phone) };
    },
    'POST /upi/binding': async () => ({
      body: { device: 'mine' },
      token: (await potli.shopper({ bankLink: false })).accessToken,
    }),
    async 'POST /orders'() {
      await fillCart(shopper, await newProducts());
      return { body: await orderRequest(shopper) };
    },
    async 'POST /payments'() {
      const payer = await potli.shopper({ walletP: rupees(10) });
      const { id: refId, totalP: amountP } = await startOrder(
        payer,
        await newProducts(),
      );
      const body = {
        purpose: 'order',
        refId,
        amountP,
        method: 'netbanking',
        clientRequestId: randomUUID(),
      };
      return { body, token: payer.accessToken };
    },
    async 'POST /orders/{id}/return'() {
      const { id, lines } = await orderThatIs('delivered');
      return { path: { id }, body: { reason: 'Dented', lines } };
    },
    async 'POST /products/{id}/ratings'() {
      const { lines } = await orderThatIs('delivered');
      return { path: { id: lines[0].productId }, body: { stars: 4 } };
    },
    'POST /staff/passkeys/options': withPassword(),
    'POST /staff/passkeys/{id}/remove': withPassword({ id: randomUUID() }),
    'POST /staff/sign-in': () => ({ body: newLogin() }),
    async 'POST /staff/orders/{id}/advance'() {
      return { path: await orderThatIs('packed'), body: { status: 'shipped' } };
    },
    async 'POST /staff/orders/{id}/cancel-lines'() {
      const { order, units } = await sell(potli, [{ qty: 2 }]);
      return {
        path: order,
        body: { ...units(0, 1), reason: 'Short', clientRequestId: 'one' },
      };
    },
    async 'POST /staff/orders/{id}/fail-delivery'() {
      return {
        path: await orderThatIs('shipped'),
        body: { reason: 'Refused' },
      };
    },
    async 'POST /staff/orders/{id}/reject-return'() {
      const { id, returns } = await orderThatIs('returnRequested');
      return {
        path: { id },
        body: { returnId: returns[0].id, reason: 'Used' },
      };
    },
    async 'POST /staff/products/{id}/deals'() {
      const [{ id }] = await newProducts();
      const startsAt = potli.ctx.clock.now();
      const endsAt = addSeconds(startsAt, HOUR_S);
      return {
        path: { id },
        body: {
          priceP: rupees(2500),
          startsAt,
          endsAt,
          quantity: 5,
          limitPerShopper: 1,
        },
      };
    },
  };
}
