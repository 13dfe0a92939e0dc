/** A token belongs to its latest sign-in, since a phone can pass from one person to another. */
export const registerDevice = ({ db }, session, { token, platform }) =>
  db.transactionFor(session.userId, async () => {
    await db.run`delete from devices where session_id = ${session.id}`;
    await db.run`
      insert into devices (session_id, user_id, token, platform)
      select id, user_id, ${token}, ${platform} from open_sessions where id = ${session.id} for key share
      on conflict (token) do update
      set session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform`;
  });

export async function pushToDevices({ db, providers }, userId, notice) {
  // News of a sign-in is for the other phones.
  const devices = await db.many`
    select token, platform from devices
    where user_id = ${userId} and session_id is distinct from ${notice.about.sessionId ?? null}`;
  if (devices.length === 0) {
    return;
  }
  const { goneTokens } = await providers.push.send({ devices, notice });
  if (goneTokens.length > 0) {
    await db.run`delete from devices where token = any(${goneTokens})`;
  }
}
