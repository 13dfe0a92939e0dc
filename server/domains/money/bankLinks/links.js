import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { getUser } from '../../identity/index.js';

export const listLinks = ({ db }, userId) =>
  db.many`select * from bank_links where user_id = ${userId} order by is_primary desc, id`;

export const findPrimaryLink = ({ db }, userId) =>
  db.one`select * from bank_links where user_id = ${userId} and is_primary`;

export const getLink = async ({ db }, userId, id) =>
  found(
    await db.one`select * from bank_links where user_id = ${userId} and id = ${id}`,
    'bank account',
  );

/** The accounts that a bank holds under the signed-in number, and no other. */
export async function findAccounts(ctx, userId, bankId) {
  const [{ phone }, links] = await Promise.all([
    getUser(ctx, userId),
    listLinks(ctx, userId),
  ]);
  const accounts = await ctx.providers.bank.findAccounts({ phone, bankId });
  return accounts.map(account => ({
    ...account,
    isLinked: links.some(link => link.accountRef === account.accountRef),
  }));
}

/** The first account linked is the primary one. */
export async function linkAccount(ctx, userId, accountRef) {
  const { db, providers } = ctx;
  const { phone, name } = await getUser(ctx, userId);
  const account = found(
    await providers.bank.linkAccount({ phone, accountRef, name }),
    'bank account',
  );
  return db.transactionFor(
    userId,
    () => db.one`
      insert into bank_links
        (user_id, id, account_ref, bank_name, masked_account, account_type, vpa, has_pin, is_primary)
      values (${userId}, ${newId()}, ${accountRef}, ${account.bankName}, ${account.maskedAccount},
        ${account.accountType}, ${account.vpa}, ${account.hasPin},
        not exists (select from bank_links where user_id = ${userId}))
      on conflict (user_id, account_ref) do update set vpa = excluded.vpa, has_pin = excluded.has_pin
      returning *`,
  );
}

export function makePrimary(ctx, userId, id) {
  const { db } = ctx;
  return db.transactionFor(userId, async () => {
    await getLink(ctx, userId, id);
    await db.run`update bank_links set is_primary = false where user_id = ${userId} and is_primary`;
    return db.one`update bank_links set is_primary = true where user_id = ${userId} and id = ${id} returning *`;
  });
}

/** The bank is told first: a job could arrive after the account was linked again, and undo that. */
export async function unlinkAccount(ctx, userId, id) {
  const { db, providers } = ctx;
  const { accountRef } = await getLink(ctx, userId, id);
  await providers.bank.unlinkAccount({ accountRef });
  await db.transactionFor(userId, async () => {
    await db.run`delete from bank_links where user_id = ${userId} and id = ${id}`;
    const [first] = await listLinks(ctx, userId);
    if (first && !first.isPrimary) {
      await makePrimary(ctx, userId, first.id);
    }
  });
}
