import { randomUUID } from 'node:crypto';
import { advanceTo } from '../../../../harness/afterSale.js';
import { addFullTickets, longest } from '../../../../harness/fullLists.js';
import {
  fillCart,
  placeOrder,
  startOrder,
} from '../../../../harness/orders.js';
import { newAccount, prepare } from '../../../../harness/partnerOrders.js';
import { addPasskey } from '../../../../harness/passkeys.js';
import { MAX_ADDRESS_LENGTHS } from '../../../../rules/address.js';
import { MAX_CART_LINES } from '../../../../rules/cart.js';
import { MAX_MESSAGE_LENGTH } from '../../../../rules/tickets.js';
import { PAGE_ROWS } from '../../../../server/platform/paging.js';
import { copyRow, fill, inTurn, PAST_MOST_LIMITS } from './filling.js';

/** The lists that a shopper adds to one thing at a time. */
export async function fillSavedThings(potli, shopper, products) {
  const copyOwn = (table, count, changesFor) =>
    copyRow(
      potli,
      { table, like: { user_id: shopper.userId }, count },
      changesFor,
    );
  await fill(n =>
    shopper.post('/addresses', {
      line1: longest(MAX_ADDRESS_LENGTHS.line1),
      line2: longest(MAX_ADDRESS_LENGTHS.line2, `${n} `),
      pincode: '560001',
    }),
  );
  await copyOwn('wishlist_items', 198, n => ({ product_id: products[n].id }));
  await fill(n => shopper.put(`/products/${products.at(-1 - n).id}/wish`, {}));
  await fill(() => addPasskey(shopper, potli.urls.api));
  await copyOwn('saved_billers', 48, () => ({
    consumer_no: newAccount().consumerNo,
  }));
  await fill(() => shopper.post('/saved-billers', newAccount()));
  await copyOwn('sessions', PAST_MOST_LIMITS, () => ({
    device_name: longest(80),
  }));
  await copyOwn('saved_cards', PAST_MOST_LIMITS, n => ({ token: `card${n}` }));
  await copyOwn('payees', PAST_MOST_LIMITS, n => ({
    vpa: `payee${n}@tamra`,
    last_paid_at: potli.ctx.clock.now(),
  }));
  await copyRow(potli, { table: 'users', count: PAGE_ROWS }, () => ({
    phone: null,
    former_phone: shopper.phone,
    detached_at: potli.ctx.clock.now(),
  }));
  const videoIds = await copyRow(
    potli,
    { table: 'videos', count: PAGE_ROWS },
    n => ({ title: `Sequel ${n}` }),
  );
  await copyRow(potli, { table: 'episodes', count: PAGE_ROWS }, n => ({
    video_id: videoIds[n],
  }));
  await copyOwn('watch_items', PAGE_ROWS, n => ({ video_id: videoIds[n] }));
}

/** More than a page of each kind of purchase, and so of payments and notices. Gives the largest order. */
export async function fillPurchases(potli, shopper, { products, coupon }) {
  const fullCart = products.slice(0, MAX_CART_LINES);
  async function placeFullOrder() {
    const choices = { payMethod: 'wallet', clientRequestId: randomUUID() };
    return { ...(await placeOrder(shopper, fullCart, choices)), ...choices };
  }
  // Two full orders make a page, and queues start from the oldest while lists start from the newest.
  const { id } = await startOrder(shopper, fullCart);
  await shopper.post(`/orders/${id}/pay-on-delivery`);
  await placeFullOrder();
  await inTurn(PAGE_ROWS, async () => {
    for (const purpose of ['recharge', 'bill', 'flight']) {
      await (await prepare(potli, shopper, purpose)).pay();
    }
    await placeOrder(shopper, products.slice(0, 1), {
      payMethod: 'wallet',
      coupon: coupon.code,
    });
  });
  await placeFullOrder();
  const order = await placeFullOrder();
  await advanceTo(potli, order, 'delivered');
  await copyRow(
    potli,
    {
      table: 'staff_actions',
      like: { action: 'staff.added' },
      count: PAST_MOST_LIMITS,
    },
    () => ({ subject_id: order.id }),
  );
  await fillCart(shopper, fullCart);
  return order;
}

/** Gives the ticket that staff have filled too. */
export async function fillTickets(potli, shopper, admin) {
  const [ticket] = await addFullTickets(potli, shopper, PAGE_ROWS + 1);
  await fill(() =>
    admin.post(`/tickets/${ticket.id}/reply`, {
      text: longest(MAX_MESSAGE_LENGTH),
      clientRequestId: randomUUID(),
    }),
  );
  return ticket;
}
