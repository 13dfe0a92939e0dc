async function scrub({ db, jobs }, userId) {
  const cards = await db.many`
    select token from saved_cards where user_id = ${userId}`;
  for (const card of cards) {
    await jobs.enqueue('payments.forgetCard', card);
  }
  await db.run`
    update payments set title = 'Details erased', source = '{}', bank_page_url = null,
      bank_request = case when bank_request <> 'null' then '{}' else bank_request end
    where user_id = ${userId}`;
}

export const deletion = {
  obstacles: {
    paymentOpen: ({ db }, userId) => db.one`
      select id from payments
      where user_id = ${userId} and stage in ('pending', 'timedOut', 'reversing') limit 1`,
    refundOpen: ({ db }, userId) => db.one`
      select id from refunds where user_id = ${userId} and landed_at is null limit 1`,
  },
  scrub,
  erases: ['saved_cards'],
  keeps: ['payments', 'refunds', 'payouts'],
};
