import { WITH_THE_BANK } from './stages.js';

export const forgetCardLater = ({ jobs }, { userId, token }) =>
  jobs.enqueue('payments.forgetCard', { customer: { id: userId }, token });

async function scrub(ctx, userId) {
  const { db } = ctx;
  const cards = await db.many`
    select * from saved_cards where user_id = ${userId}`;
  for (const card of cards) {
    await forgetCardLater(ctx, card);
  }
  await db.run`
    update payments set title = 'Details erased', subject = '{}', source = '{}', next_action = null,
      bank_request = case when bank_request <> 'null' then '{}' else bank_request end
    where user_id = ${userId}`;
}

export const deletion = {
  obstacles: {
    paymentOpen: ({ db }, userId) => db.one`
      select id from payments
      where user_id = ${userId} and ${WITH_THE_BANK} limit 1`,
    // A top-up's refund is a step of the deletion itself.
    refundOpen: ({ db }, userId) => db.one`
      select r.id from refunds r join payments p on (p.user_id, p.id) = (r.user_id, r.payment_id)
      where r.user_id = ${userId} and landed_at is null and purpose <> 'addMoney' limit 1`,
  },
  scrub,
  erases: ['saved_cards'],
  keeps: ['payments', 'refunds', 'payouts', 'disputes'],
  withholds: {
    payments: ['bank_request', 'next_action'],
    payouts: ['recipient'],
  },
};
