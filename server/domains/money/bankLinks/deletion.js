import { listLinks } from './links.js';

async function scrub(ctx, userId) {
  for (const { accountRef } of await listLinks(ctx, userId)) {
    await ctx.jobs.enqueue('bankLinks.withdraw', { accountRef });
  }
}

/** Withdraws a deleted user's UPI ID, unless they have signed up again and linked the same account. */
export async function withdrawUpiId({ db, providers }, { accountRef }) {
  const link = await db.one`
    select id from bank_links where account_ref = ${accountRef} limit 1`;
  if (!link) {
    await providers.bank.unlinkAccount({ accountRef });
  }
}

export const deletion = { scrub, erases: ['bank_links'] };
