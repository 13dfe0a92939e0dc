import { cleanTyped, parseName } from '../../../../rules/typedInput.js';
import { recipientFrom } from '../../../domains/money/index.js';
import { badField, parseField } from '../../../platform/errors.js';
import { recordAction } from '../log/actions.js';

/**
 * Logs a correction and makes it, together and in the shopper's turn. A repeat of the request does
 * nothing. `change` throws if someone else has got there first.
 */
export function correct(
  ctx,
  { staff, body },
  { userId, details, ...entry },
  change,
) {
  const reason = cleanTyped(body.reason);
  if (!reason) {
    throw badField('reason', 'badRequest', 'Give a reason.');
  }
  async function work() {
    const isFirstTry = await recordAction(ctx, staff, {
      ...entry,
      details: { ...details, reason },
      onceKey: `${entry.action}:${body.clientRequestId}`,
    });
    if (isFirstTry) {
      await change();
    }
    return {};
  }
  return userId
    ? ctx.db.transactionFor(userId, work)
    : ctx.db.transaction(work);
}

/** Gives the payout's `recipient`, and `to`, which names it in the log without a whole account number. */
export async function readRecipient(ctx, userId, fields) {
  const recipient = await recipientFrom(
    ctx,
    userId,
    fields,
    parseField(fields, 'name', parseName),
  );
  const { vpa, ifsc, account } = recipient.to;
  return { recipient, to: vpa ?? `${ifsc} ••${account.slice(-4)}` };
}
