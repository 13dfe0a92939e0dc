import { parseEmail, Refusal } from '../../../../rules/index.js';
import {
  passkeyRefused,
  passkeyRequestOptions,
  requireRoomForPasskey,
  verifyNewPasskey,
  verifyPasskeySignature,
} from '../../../domains/identity/index.js';
import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { recordAction } from '../log/actions.js';
import { findStaff } from './members.js';

export const listPasskeys = ({ db }, staff) =>
  db.many`select * from staff_passkeys where staff_id = ${staff.id} order by id desc`;

const onAccount = (action, { id, email }, details) => ({
  action,
  subjectId: id,
  subject: email,
  details,
});

/** An account that has a passkey needs it beside its password. */
export async function requirePasskey(ctx, staff, credential) {
  const passkeys = await listPasskeys(ctx, staff);
  if (passkeys.length === 0) {
    return;
  }
  if (!credential) {
    throw conflict('passkeyNeeded', 'Use your passkey to finish signing in.', {
      options: await passkeyRequestOptions(ctx, staff.email, passkeys),
    });
  }
  const used = passkeys.find(key => key.credentialId === credential.id);
  if (!used) {
    throw passkeyRefused();
  }
  const counter = await verifyPasskeySignature(
    ctx,
    staff.email,
    used,
    credential,
  );
  await ctx.db.run`
    update staff_passkeys set last_used_at = ${ctx.clock.now()}, counter = greatest(counter, ${counter})
    where staff_id = ${staff.id} and id = ${used.id}`;
}

/** The account's other sign-ins end, since a password alone may have opened them. */
export async function addPasskey(ctx, staff, { name, credential }) {
  const { db, clock } = ctx;
  const key = await verifyNewPasskey(ctx, staff.id, credential);
  return db.transactionFor(staff.id, async () => {
    requireRoomForPasskey(await listPasskeys(ctx, staff));
    const passkey = await db.one`
      insert into staff_passkeys (staff_id, id, credential_id, public_key, counter, name, created_at)
      values (${staff.id}, ${newId()}, ${key.credentialId}, ${key.publicKey}, ${key.counter}, ${name}, ${clock.now()})
      on conflict do nothing returning *`;
    if (!passkey) {
      throw passkeyRefused();
    }
    await db.run`
      delete from staff_sessions where staff_id = ${staff.id} and token_hash <> ${staff.tokenHash}`;
    await recordAction(
      ctx,
      staff,
      onAccount('staff.passkeyAdded', staff, { name }),
    );
    return passkey;
  });
}

export const removePasskey = (ctx, staff, id) =>
  ctx.db.transaction(async () => {
    const removed = await ctx.db.one`
      delete from staff_passkeys where staff_id = ${staff.id} and id = ${id} returning name`;
    const details = found(removed, 'passkey');
    await recordAction(
      ctx,
      staff,
      onAccount('staff.passkeyRemoved', staff, details),
    );
  });

/** For someone who has lost theirs. Gives how many there were. */
export const removeAllPasskeys = (ctx, typedEmail) =>
  ctx.db.transaction(async () => {
    const email = parseEmail(typedEmail);
    const staff = await findStaff(ctx, email);
    if (!staff) {
      throw new Refusal('noSuchStaff', `${email} has no account.`);
    }
    const removed = await ctx.db.many`
      delete from staff_passkeys where staff_id = ${staff.id} returning name`;
    for (const details of removed) {
      await recordAction(
        ctx,
        null,
        onAccount('staff.passkeyRemoved', staff, details),
      );
    }
    return removed.length;
  });
