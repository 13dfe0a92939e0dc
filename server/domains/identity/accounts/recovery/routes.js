import { parseSignInCode } from '../../../../../rules/index.js';
import { parseField } from '../../../../platform/errors.js';
import { count, object } from '../../../../platform/schemas.js';
import { CODE_LIFE_S, redeemCode } from '../codes.js';
import { device, pass, signedIn, typedCode } from '../schemas.js';
import { signIn } from '../sessions.js';
import { startAfresh } from './detaching.js';
import { dormantUserOf, mailRecoveryCode } from './proofs.js';

/** The options of a route for someone who has a dormant account's number, and so its `recoveryToken`. */
export const recoveryRoute = (summary, { takes, mayTake, reply }) => ({
  config: { access: 'public' },
  schema: {
    summary,
    body: object({ recoveryToken: pass, ...takes }, mayTake),
    response: { 200: reply },
  },
});

export function recoveryRoutes(app, ctx) {
  app.post(
    '/auth/recovery/email/request',
    recoveryRoute('Mail a code to a dormant account’s confirmed address', {
      reply: object({ expiresInS: count }),
    }),
    async ({ body }) => {
      await mailRecoveryCode(ctx, await dormantUserOf(ctx, body));
      return { expiresInS: CODE_LIFE_S };
    },
  );

  app.post(
    '/auth/recovery/email/verify',
    recoveryRoute('Sign in to a dormant account with the mailed code', {
      takes: { code: typedCode },
      mayTake: device,
      reply: signedIn,
    }),
    async ({ body }) => {
      const user = await dormantUserOf(ctx, body);
      await redeemCode(ctx, user.id, parseField(body, 'code', parseSignInCode));
      return signIn(ctx, user, body);
    },
  );

  app.post(
    '/auth/recovery/new-account',
    recoveryRoute('Detach a dormant account, and start anew on its number', {
      mayTake: device,
      reply: signedIn,
    }),
    ({ body }) => startAfresh(ctx, body),
  );
}
