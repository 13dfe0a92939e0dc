import { parseMobile } from '../../../../rules/index.js';
import { parseMessage } from '../../../../rules/tickets.js';
import {
  describeUser,
  endSessionOf,
  getUser,
  isDormant,
  listSessions,
  recordActivity,
  restoreAccount,
} from '../../../domains/identity/index.js';
import { ApiError, conflict, parseField } from '../../../platform/errors.js';
import { actionsOn, recordAction } from '../log/actions.js';

async function standingOf(ctx, user) {
  if (!user.phone) {
    return user.detachedAt ? 'detached' : 'deleted';
  }
  return (await isDormant(ctx, user)) ? 'dormant' : 'active';
}

export const describeAccount = async (ctx, user) => ({
  ...(await describeUser(ctx, user)),
  standing: await standingOf(ctx, user),
});

export const accountDetail = async (ctx, userId) => ({
  ...(await describeAccount(ctx, await getUser(ctx, userId))),
  sessions: await listSessions(ctx, userId),
  actions: await actionsOn(ctx, userId),
});

// The log can never be erased, so it holds neither a name nor a number.
const record = (ctx, staff, userId, action, details) =>
  recordAction(ctx, staff, {
    action,
    subjectId: userId,
    subject: 'Shopper',
    details,
  });

async function actOnAccount(ctx, userId, work) {
  await ctx.db.transactionFor(userId, work);
  return accountDetail(ctx, userId);
}

export const signOutPhone = (ctx, staff, userId, { sessionId }) =>
  actOnAccount(ctx, userId, async () => {
    await endSessionOf(ctx, userId, sessionId);
    await record(ctx, staff, userId, 'shopper.signedOut');
  });

/** Support is satisfied that whoever has the number owns the account, so a code opens it again. */
export const reopen = (ctx, staff, userId, request) =>
  actOnAccount(ctx, userId, async () => {
    const reason = parseField(request, 'reason', parseMessage);
    if ((await standingOf(ctx, await getUser(ctx, userId))) !== 'dormant') {
      throw conflict('notDormant', 'This account is not dormant.');
    }
    await recordActivity(ctx, userId);
    await record(ctx, staff, userId, 'shopper.reopened', { reason });
  });

export const restore = (ctx, staff, userId, request) =>
  actOnAccount(ctx, userId, async () => {
    const reason = parseField(request, 'reason', parseMessage);
    // A detached account can be restored on any number, so this could hand over anyone's wallet.
    if (request.detachOther && staff.role !== 'admin') {
      throw new ApiError(
        403,
        'adminOnly',
        'Only an administrator can detach an account that is in use.',
      );
    }
    const other = await restoreAccount(ctx, userId, {
      phone: parseField(request, 'phone', parseMobile),
      detachOther: request.detachOther,
    });
    if (other) {
      await record(ctx, staff, other.id, 'shopper.detached', { reason });
    }
    await record(ctx, staff, userId, 'shopper.restored', { reason });
  });
