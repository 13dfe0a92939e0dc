import { collectNamed } from '../../../platform/modules.js';

/**
 * A feature takes money by naming a purpose in its feature.js:
 *
 *   methods       those it accepts; with `wallet` among them, the wallet can also pay a part
 *   account       the ledger account that receives the money; `sales` if not given
 *   irrevocable   true when a success that comes late stands, in place of being refunded
 *   needsNoRef    true when the amount alone says what is paid, as for a top-up
 *   owed(ctx, {userId, refId, amountP})   gives `{amountP, title, payee?}`, or throws why not
 *   onSuccess(ctx, payment), onFailure(ctx, payment)   both optional
 *
 * All three run once, inside the engine's transaction for that user, so they call no provider:
 * they enqueue a job for that.
 */
export const openPurposes = ctx => collectNamed(ctx.modules, 'purposes');

/** Also finds a switched-off feature's purpose, since its payments still have to end. */
export const purposeOf = (ctx, payment) =>
  collectNamed(ctx.allModules, 'purposes')[payment.purpose] ?? {};
