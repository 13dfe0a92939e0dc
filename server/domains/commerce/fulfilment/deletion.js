export const deletion = {
  obstacles: {
    returnOpen: ({ db }, userId) => db.one`
      select id from returns where user_id = ${userId} and status = 'open' limit 1`,
  },
  async scrub({ db }, userId) {
    await db.run`update returns set reason = '' where user_id = ${userId}`;
    await db.run`update fulfilments set tracking_number = null where user_id = ${userId}`;
  },
  keeps: ['fulfilments', 'cancellations', 'returns', 'guarantee_refunds'],
  withholds: { guarantee_refunds: ['reason'] },
};
