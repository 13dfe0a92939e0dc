import { listLinks } from './links.js';

/** For an account that is deleted, or whose number has gone to someone else. */
export async function unbindLater(ctx, { userId }) {
  const bindings = await ctx.db
    .run`delete from upi_bindings where user_id = ${userId}`;
  if (bindings > 0 || (await listLinks(ctx, userId)).length > 0) {
    await ctx.jobs.enqueue('bankLinks.unbind', { customer: { id: userId } });
  }
}

export async function unbind({ providers }, request) {
  await providers.upi.unbind(request);
}

/** The links' UPI IDs lapsed with the old number, and a payout to one could reach whoever has it now. */
export const forgetLinks = ({ db }, userId) =>
  db.run`delete from bank_links where user_id = ${userId}`;

async function scrub(ctx, userId) {
  for (const { accountRef } of await listLinks(ctx, userId)) {
    await ctx.jobs.enqueue('bankLinks.withdraw', {
      customer: { id: userId },
      accountRef,
    });
  }
  await unbindLater(ctx, { userId });
}

/** Withdraws a deleted user's UPI ID, unless they have signed up again and linked the same account. */
export async function withdrawUpiId({ db, providers }, request) {
  const link = await db.one`
    select id from bank_links where account_ref = ${request.accountRef} limit 1`;
  if (!link) {
    await providers.upi.unlinkAccount(request);
  }
}

export const deletion = {
  scrub,
  erases: ['bank_links', 'upi_bindings'],
  withholds: { upi_bindings: ['attempt'] },
};
