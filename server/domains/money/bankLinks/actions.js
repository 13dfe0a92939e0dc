import { newId } from '../../../platform/ids.js';
import { requireBound } from './binding.js';
import { consumeNpciLimit } from './limits.js';
import { getLink } from './links.js';

const SUCCESS = '00';

// A `proof` for setting a PIN, a credential and a balance pass through here and are never stored.

/** Gives what the pad needs to take the PIN for `{linkId, kind, proof?}`. */
export async function prepareAction(ctx, caller, { linkId, kind, proof }) {
  const { accountRef } = await getLink(ctx, caller.userId, linkId);
  const callBank = await requireBound(ctx, caller);
  const action = { id: newId(), kind, accountRef, proof };
  return { ...(await callBank('prepare', { action })), id: action.id };
}

/** Sends the pad's credential for `{linkId, id, kind, proof?}`. Gives `{status, code?, balanceP?}`. */
export async function submitAction(
  ctx,
  caller,
  { linkId, credential, ...action },
) {
  const { userId } = caller;
  const { accountRef, hasPin } = await getLink(ctx, userId, linkId);
  const callBank = await requireBound(ctx, caller);
  if (action.kind === 'balance') {
    await consumeNpciLimit(ctx, 'balanceChecks', userId);
  }
  const { code, balanceP } = await callBank('submit', {
    action: { ...action, accountRef },
    credential,
    sentAt: ctx.clock.now(),
  });
  if (code !== SUCCESS) {
    return { status: 'failed', code };
  }
  if (!hasPin) {
    await ctx.db.run`
      update bank_links set has_pin = true where user_id = ${userId} and id = ${linkId}`;
  }
  return { status: 'success', balanceP };
}
