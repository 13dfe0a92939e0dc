import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { sendNotice } from '../../../platform/outbox.js';
import { getUser } from '../accounts/index.js';
import { creationOptions, requireRoom, verifyCreation } from './ceremonies.js';
import { passkeyRefused } from './challenges.js';
import { relyingPartyId } from './relyingParty.js';

export const listPasskeys = ({ db }, userId) =>
  db.many`select * from passkeys where user_id = ${userId} order by id desc`;

export async function optionsToAddPasskey(ctx, userId) {
  const [user, passkeys] = await Promise.all([
    getUser(ctx, userId),
    listPasskeys(ctx, userId),
  ]);
  return creationOptions(ctx, { ...user, login: user.phone }, passkeys);
}

export async function addPasskey(ctx, userId, { name, credential }) {
  const { db, clock } = ctx;
  const key = await verifyCreation(ctx, userId, credential);
  return db.transactionFor(userId, async () => {
    requireRoom(await listPasskeys(ctx, userId));
    const passkey = await db.one`
      insert into passkeys (user_id, id, credential_id, public_key, counter, name, created_at)
      values (${userId}, ${newId()}, ${key.credentialId}, ${key.publicKey}, ${key.counter}, ${name}, ${clock.now()})
      on conflict do nothing returning *`;
    if (!passkey) {
      throw passkeyRefused();
    }
    await sendNotice(ctx, { userId, code: 'passkeyAdded' });
    return passkey;
  });
}

/** Gives what the phone needs to forget it too. */
export async function removePasskey({ db, settings }, userId, id) {
  const removed = await db.one`
    delete from passkeys where user_id = ${userId} and id = ${id} returning credential_id`;
  return { ...found(removed, 'passkey'), rpId: relyingPartyId(settings) };
}
