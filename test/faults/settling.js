import { DAY_S, HOUR_S } from '../../rules/time.js';

// Long enough for a chargeback to be lost and settled, and for anything unsettled to be overdue.
const WAITS_S = [HOUR_S, DAY_S, 3 * DAY_S, 8 * DAY_S];
const ORDERS_PER_CHARGEBACK = 20;

/** Each shopper whose refund was refused says where it should go. */
async function redirectRefunds({ ctx }, market) {
  const refused = await ctx.db
    .many`select distinct user_id, payment_id from refunds where refused_at is not null`;
  const shoppers = new Map(market.shoppers.map(each => [each.userId, each]));
  for (const [place, { userId, paymentId }] of refused.entries()) {
    const shopper = shoppers.get(userId);
    await shopper.post(
      `/payments/${paymentId}/refund-destination`,
      place % 3 ? { vpa: shopper.vpa } : { wallet: true },
    );
  }
}

async function raiseChargebacks({ bank, ctx }, market) {
  const paid = await ctx.db.many`
    select id from payments
    where id = any(${[...market.paymentIds]}) and purpose = 'order' and provider = 'gateway'
      and stage = 'paid' and refunded_p = 0`;
  for (const { id } of paid.filter(
    (_, place) => place % ORDERS_PER_CHARGEBACK === 0,
  )) {
    await bank.post('/dispute', { paymentId: id });
  }
}

/** The bank gives its late answers and behaves again, and all that is under way has time to end. */
export async function letSettle(potli, market) {
  await market.giveLateAnswers();
  await redirectRefunds(potli, market);
  await potli.advance(0);
  await potli.bank.post('/behaviour', {});
  await raiseChargebacks(potli, market);
  for (const seconds of WAITS_S) {
    await redirectRefunds(potli, market);
    await potli.advance(seconds);
  }
}
