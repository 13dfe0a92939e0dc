import { getUser } from '../accounts/index.js';
import { found } from '../platform/errors.js';
import { newId } from '../platform/ids.js';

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
      values (${userId}, ${newId()}, ${accountRef}, ${account.bankName}, ${
      account.maskedAccount
    },
        ${account.accountType}, ${account.vpa}, ${account.hasPin},
        not exists (select from bank_links where user_id = ${userId}))
      on conflict (user_id, account_ref) do update set vpa = excluded.vpa, has_pin = excluded.has_pin
      returning *`,
  );
}
