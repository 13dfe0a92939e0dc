import { PURPOSES } from '../../../../rules/paymentPurposes.js';
import { collectNamed } from '../../../platform/modules.js';

const rowOf = (modules, name) => ({
  ...modules.find(({ purposes }) => purposes?.[name])?.purposes[name],
  ...PURPOSES[name],
});

/**
 * A module takes money by listing, under `purposes`, a name from rules/paymentPurposes.js with:
 *
 *   owed(ctx, {userId, refId, amountP})   gives `{amountP, title, subject?, payee?, via?}`, or throws why not.
 *                                         It only reads. `subject` holds the values that an app words
 *   onSuccess(ctx, payment)               optional. It may give `{notice}`, to replace the engine's
 *   onFailure(ctx, payment)               optional
 *
 * All three run once, inside the engine's transaction for that user, so they call no provider:
 * they enqueue a job for that.
 */
export const openPurposeNames = ({ modules }) =>
  Object.keys(collectNamed(modules, 'purposes'));

/** Also finds a switched-off module's purpose, since its payments still have to end. */
export const purposeOf = ({ allModules }, { purpose }) =>
  rowOf(allModules, purpose);

export function checkPurposes({ allModules }) {
  const unlisted = Object.keys(collectNamed(allModules, 'purposes')).find(
    name => !Object.hasOwn(PURPOSES, name),
  );
  if (unlisted) {
    throw new Error(
      `The purpose "${unlisted}" is not in rules/paymentPurposes.js.`,
    );
  }
}
