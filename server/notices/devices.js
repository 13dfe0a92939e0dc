/** A token belongs to its latest sign-in, since a phone can pass from one person to another. */
export const registerDevice = ({ db }, signIn, { token, platform }) =>
  db.transactionFor(signIn.userId, async () => {
    await db.run`delete from devices where sign_in_id = ${signIn.id}`;
    await db.run`
      insert into devices (sign_in_id, user_id, token, platform)
      select id, user_id, ${token}, ${platform} from sign_ins where id = ${signIn.id} for key share
      on conflict (token) do update
      set sign_in_id = excluded.sign_in_id, user_id = excluded.user_id, platform = excluded.platform`;
  });

export async function pushToDevices({ db, providers }, userId, notice) {
  const devices =
    await db.many`select token, platform from devices where user_id = ${userId}`;
  if (devices.length === 0) {
    return;
  }
  const { goneTokens } = await providers.push.send({ devices, notice });
  if (goneTokens.length > 0) {
    await db.run`delete from devices where token = any(${goneTokens})`;
  }
}
