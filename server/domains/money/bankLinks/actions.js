import { found } from '../../../platform/errors.js';
import { getLink } from './links.js';

export const bankReturnUrl = ({ settings }) =>
  `${settings.PUBLIC_URL}/bank/return`;

/** Both actions need the PIN, so both happen on the bank's page. */
export async function startAction(ctx, userId, linkId, action) {
  const { accountRef } = await getLink(ctx, userId, linkId);
  return ctx.providers.bank.startAccountAction({
    accountRef,
    action,
    returnUrl: bankReturnUrl(ctx),
  });
}

/** A balance is passed on, and never stored. */
export async function readAction(ctx, userId, linkId, id) {
  const { accountRef, hasPin } = await getLink(ctx, userId, linkId);
  const result = found(
    await ctx.providers.bank.getAccountAction({ accountRef, id }),
    'request',
  );
  if (result.status === 'success' && !hasPin) {
    await ctx.db.run`
      update bank_links set has_pin = true where user_id = ${userId} and id = ${linkId}`;
  }
  return result;
}
