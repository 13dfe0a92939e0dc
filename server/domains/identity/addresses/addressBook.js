import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';

const MAX_ADDRESSES = 20;

export const listAddresses = ({ db }, userId) =>
  db.many`select * from addresses where user_id = ${userId} order by is_default desc, id desc`;

export const getAddress = async ({ db }, userId, id) =>
  found(
    await db.one`select * from addresses where user_id = ${userId} and id = ${id}`,
    'address',
  );

/** Makes the newest address the default when none is, passing over `declinedId` if there is another. */
const keepOneDefault = ({ db }, userId, declinedId) => db.run`
  update addresses set is_default = true
  where user_id = ${userId} and not is_default and id = (
    select id from addresses where user_id = ${userId}
    order by is_default desc, id = ${declinedId}, id desc limit 1)`;

async function save(ctx, userId, address) {
  const { db } = ctx;
  const now = ctx.clock.now();
  const { id, label, name, phone, line1, line2 } = address;
  const { city, state, pincode, isDefault = false } = address;
  if (isDefault) {
    await db.run`update addresses set is_default = false where user_id = ${userId} and is_default`;
  }
  await db.run`
    insert into addresses (user_id, id, label, name, phone, line1, line2, city, state, pincode, is_default, saved_at)
    values (${userId}, ${id}, ${label}, ${name}, ${phone}, ${line1}, ${line2},
      ${city}, ${state}, ${pincode}, ${isDefault}, ${now})
    on conflict (user_id, id) do update set label = ${label}, name = ${name}, phone = ${phone},
      line1 = ${line1}, line2 = ${line2}, city = ${city}, state = ${state}, pincode = ${pincode},
      is_default = ${isDefault}, saved_at = ${now}`;
  await keepOneDefault(ctx, userId, id);
  return getAddress(ctx, userId, id);
}

export const addAddress = (ctx, userId, fields) =>
  ctx.db.transactionFor(userId, async () => {
    const saved = await listAddresses(ctx, userId);
    // The same address sent again, as after a lost reply, is not added twice.
    const { isDefault, ...typed } = fields;
    const same = saved.find(address =>
      Object.keys(typed).every(field => address[field] === typed[field]),
    );
    if (!same && saved.length >= MAX_ADDRESSES) {
      throw conflict(
        'tooManyAddresses',
        `You can keep up to ${MAX_ADDRESSES} addresses. Delete one first.`,
      );
    }
    return save(ctx, userId, {
      ...typed,
      id: same?.id ?? newId(),
      isDefault: isDefault || same?.isDefault,
    });
  });

export const updateAddress = (ctx, userId, id, fields) =>
  ctx.db.transactionFor(userId, async () => {
    const before = await getAddress(ctx, userId, id);
    const isDefault = fields.isDefault ?? before.isDefault;
    return save(ctx, userId, { ...fields, id, isDefault });
  });

export const deleteAddress = (ctx, userId, id) =>
  ctx.db.transactionFor(userId, async () => {
    found(
      await ctx.db
        .run`delete from addresses where user_id = ${userId} and id = ${id}`,
      'address',
    );
    await keepOneDefault(ctx, userId, id);
  });
