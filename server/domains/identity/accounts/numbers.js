import { sql } from '../../../platform/database/index.js';
import { sign } from '../../../platform/signing.js';
import { getUser } from './users.js';

/** Stands for a mobile number where the number itself may not be kept. */
export const numberHash = ({ settings }, phone) =>
  sign(settings.SIGNING_SECRET, 'mobileNumber', phone);

/** The subject of a limit that deleting the account must not reset. */
export const numberHashOf = async (ctx, userId) =>
  numberHash(ctx, (await getUser(ctx, userId)).phone);

/** A SQL array of this account's id, and those of the deleted accounts that had its number. */
export const accountsOfNumber = (ctx, { userId, phone }) => sql`array(
  select ${userId}::uuid union all
  select user_id from deleted_numbers where number_hash = ${numberHash(ctx, phone)})`;

/** Call it before an account's number is erased. */
export async function keepNumberHash(ctx, userId) {
  const { phone } = await ctx.db.one`
    select phone from users where id = ${userId}`;
  if (phone) {
    await ctx.db.run`
      update users set number_hash = ${numberHash(ctx, phone)} where id = ${userId}`;
  }
}
