import { conflict } from '../../../../platform/errors.js';
import { runHooks } from '../../../../platform/modules.js';
import { sendNotice } from '../../../../platform/outbox.js';
import { endAllSessions, signIn } from '../sessions.js';
import { findOrCreateUser, findUserByPhone, getUser } from '../users.js';
import { dormantUserOf } from './proofs.js';

/** Takes the number off an account and signs it out. Everything else in it stays. */
const detach = (ctx, { id: userId, phone }) =>
  ctx.db.transactionFor(userId, async () => {
    const hadNumber = await ctx.db.run`
      update users set phone = null, former_phone = phone, detached_at = ${ctx.clock.now()}
      where id = ${userId} and phone = ${phone}`;
    if (hadNumber) {
      await runHooks(ctx, 'accountDetached', { userId, phone });
      await endAllSessions(ctx, userId);
      await sendNotice(ctx, { userId, code: 'accountDetached' });
    }
  });

/** Gives a dormant account's number to a new, empty account, and signs in to that. */
export async function startAfresh(ctx, request) {
  const { id } = await dormantUserOf(ctx, request);
  return ctx.db.transactionFor(id, async () => {
    // Its owner may have signed in while this waited for the lock.
    const old = await dormantUserOf(ctx, request);
    await detach(ctx, old);
    return signIn(ctx, await findOrCreateUser(ctx, old.phone), request);
  });
}

/**
 * Puts a detached account on its owner's number. An account that has that number is detached in
 * its turn, but only with `detachOther`. Gives that account, if there was one.
 */
export const restoreAccount = (ctx, userId, { phone, detachOther }) =>
  ctx.db.transactionFor(userId, async () => {
    const { detachedAt } = await getUser(ctx, userId);
    if (!detachedAt) {
      throw conflict('notDetached', 'This account is not detached.');
    }
    const other = await findUserByPhone(ctx, phone);
    if (other && !detachOther) {
      throw conflict('numberInUse', 'Another account has that number.', {
        field: 'phone',
      });
    }
    if (other) {
      await detach(ctx, other);
    }
    await ctx.db.run`
      update users set phone = ${phone}, former_phone = null, detached_at = null, last_active_at = ${ctx.clock.now()}
      where id = ${userId}`;
    // Its former number counts as new too, since another account has had it meanwhile.
    await runHooks(ctx, 'numberChanged', userId);
    return other;
  });
