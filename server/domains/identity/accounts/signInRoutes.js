import { parseMobile, parseSignInCode } from '../../../../rules/index.js';
import { parseField } from '../../../platform/errors.js';
import { count, enumOf, object } from '../../../platform/schemas.js';
import { LANGUAGES } from '../../../platform/wording.js';
import { CODE_LIFE_S, redeemCode, sendCode } from './codes.js';
import { refuseIfDormant } from './recovery/proofs.js';
import { device, signedIn, typedCode, typedPhone } from './schemas.js';
import { signIn } from './sessions.js';
import { findOrCreateUser } from './users.js';

export function signInRoutes(app, ctx) {
  app.post(
    '/auth/otp/request',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: object({ phone: typedPhone }, { language: enumOf(LANGUAGES) }),
        response: { 200: object({ expiresInS: count }) },
      },
    },
    async ({ body, ip }) => {
      await sendCode(ctx, parseField(body, 'phone', parseMobile), {
        address: ip,
        language: body.language,
      });
      return { expiresInS: CODE_LIFE_S };
    },
  );

  app.post(
    '/auth/otp/verify',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'Sign in with the code. A new user has an empty name, and a long-unused account gives a 409 `accountDormant`',
        body: object({ phone: typedPhone, code: typedCode }, device),
        response: { 200: signedIn },
      },
    },
    async ({ body }) => {
      const phone = parseField(body, 'phone', parseMobile);
      await redeemCode(ctx, phone, parseField(body, 'code', parseSignInCode));
      const user = await findOrCreateUser(ctx, phone);
      await refuseIfDormant(ctx, user);
      return signIn(ctx, user, body);
    },
  );
}
