import { DAY_S } from '../../../../rules/time.js';
import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { remembered } from '../../../platform/remembered.js';
import { customerOf, isBound, requireBound } from './binding.js';
import { consumeNpciLimit } from './limits.js';

export const listBanks = remembered(DAY_S, ({ providers }) =>
  providers.upi.listBanks(),
);

export const listLinks = ({ db }, userId) =>
  db.many`select * from bank_links where user_id = ${userId} order by is_primary desc, id`;

export const findPrimaryLink = ({ db }, userId) =>
  db.one`select * from bank_links where user_id = ${userId} and is_primary`;

export const getLink = async ({ db }, userId, id) =>
  found(
    await db.one`select * from bank_links where user_id = ${userId} and id = ${id}`,
    'bank account',
  );

/** The accounts that a bank holds under the bound number, and no other. */
export async function findAccounts(ctx, caller, bankId) {
  found(
    (await listBanks(ctx)).find(({ id }) => id === bankId),
    'bank',
  );
  const callBank = await requireBound(ctx, caller);
  await consumeNpciLimit(ctx, 'accountSearches', caller.userId);
  const accounts = await callBank('findAccounts', { bankId });
  const links = await listLinks(ctx, caller.userId);
  return accounts.map(account => ({
    ...account,
    isLinked: links.some(link => link.accountRef === account.accountRef),
  }));
}

const setPrimary = ({ db }, { userId, id }) =>
  db.transactionFor(userId, async () => {
    await db.run`update bank_links set is_primary = false where user_id = ${userId} and is_primary`;
    const link = await db.one`
      update bank_links set is_primary = true where user_id = ${userId} and id = ${id} returning *`;
    return found(link, 'bank account');
  });

const saveLink = ({ db }, userId, account, mapsNumber) =>
  db.transactionFor(userId, async () => {
    await db.run`update bank_links set maps_number = ${mapsNumber} where user_id = ${userId}`;
    return db.one`
      insert into bank_links (user_id, id, account_ref, bank_id, bank_name, masked_account,
        account_type, vpa, has_pin, maps_number, is_primary)
      values (${userId}, ${newId()}, ${account.accountRef}, ${account.bankId}, ${account.bankName},
        ${account.maskedAccount}, ${account.accountType}, ${account.vpa.toLowerCase()}, ${account.hasPin},
        ${mapsNumber}, not exists (select from bank_links where user_id = ${userId}))
      on conflict (user_id, account_ref) do update
      set vpa = excluded.vpa, has_pin = excluded.has_pin, bank_id = excluded.bank_id
      returning *`;
  });

/**
 * Links an account, or changes a linked one. The bank is told first, and the first account linked
 * is the primary one. Takes `{accountRef, vpa?, mapNumber?, primary?}`; what is left out stays.
 */
export async function linkAccount(ctx, caller, wishes) {
  const { accountRef } = wishes;
  const callBank = await requireBound(ctx, caller);
  const links = await listLinks(ctx, caller.userId);
  const linked = links.find(link => link.accountRef === accountRef);
  const mapNumber = wishes.mapNumber ?? links[0]?.mapsNumber ?? true;
  const account = await callBank('linkAccount', {
    accountRef,
    vpa: wishes.vpa ?? linked?.vpa,
    primary: wishes.primary ?? linked?.isPrimary ?? links.length === 0,
    mapNumber,
  });
  const { suggestions } = found(account, 'bank account');
  if (suggestions) {
    throw conflict(
      'vpaTaken',
      'That UPI ID is not available. Choose another.',
      { suggestions },
    );
  }
  const link = await saveLink(
    ctx,
    caller.userId,
    { ...account, accountRef },
    mapNumber,
  );
  return wishes.primary ? setPrimary(ctx, link) : link;
}

export async function changeLink(ctx, caller, id, wishes) {
  const { accountRef } = await getLink(ctx, caller.userId, id);
  return linkAccount(ctx, caller, { ...wishes, accountRef });
}

/** The bank is told first: a job could arrive after the account was linked again, and undo that. */
export async function unlinkAccount(ctx, caller, id) {
  const { userId } = caller;
  const { accountRef, isPrimary } = await getLink(ctx, userId, id);
  const heir = (await listLinks(ctx, userId)).find(link => link.id !== id);
  if (isPrimary && heir && (await isBound(ctx, caller))) {
    await changeLink(ctx, caller, heir.id, { primary: true });
  }
  await ctx.providers.upi.unlinkAccount({
    customer: await customerOf(ctx, userId),
    accountRef,
  });
  await ctx.db.transactionFor(userId, async () => {
    await ctx.db
      .run`delete from bank_links where user_id = ${userId} and id = ${id}`;
    const [first] = await listLinks(ctx, userId);
    if (first && !first.isPrimary) {
      await setPrimary(ctx, first);
    }
  });
}
