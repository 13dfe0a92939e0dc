import {
  parseEmail,
  parseMobile,
  parseName,
  parseSignInCode,
} from '../../../../rules/index.js';
import { parseField } from '../../../platform/errors.js';
import {
  clientRequestId,
  count,
  enumOf,
  nullable,
  object,
  text,
} from '../../../platform/schemas.js';
import { CODE_LIFE_S, redeemCode, sendCode } from './codes.js';
import { signedIn, tokens, user } from './schemas.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import {
  describeUser,
  findOrCreateUser,
  getUser,
  updateProfile,
} from './users.js';

const readProfile = body => ({
  language: body.language,
  name: body.name && parseField(body, 'name', parseName),
  email:
    body.email === ''
      ? null
      : body.email && parseField(body, 'email', parseEmail),
});

export function routes(app, ctx) {
  app.post(
    '/auth/otp/request',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: object({ phone: text(40) }),
        response: { 200: object({ expiresInS: count }) },
      },
    },
    async ({ body, ip }) => {
      await sendCode(ctx, parseField(body, 'phone', parseMobile), ip);
      return { expiresInS: CODE_LIFE_S };
    },
  );

  app.post(
    '/auth/otp/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with the code. A new user has an empty name',
        body: object({ phone: text(40), code: text(20) }),
        response: { 200: signedIn },
      },
    },
    async ({ body }) => {
      const phone = parseField(body, 'phone', parseMobile);
      await redeemCode(ctx, phone, parseField(body, 'code', parseSignInCode));
      return startSession(ctx, await findOrCreateUser(ctx, phone));
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Swap a refresh token for a new pair of tokens',
        body: object({ refreshToken: text(1000) }, { clientRequestId }),
        response: { 200: tokens },
      },
    },
    ({ body }) => refreshSession(ctx, body),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this sign-in' } },
    async ({ session }) => {
      await endSession(ctx, session.id);
      return {};
    },
  );

  app.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: user } } },
    async ({ userId }) => describeUser(ctx, await getUser(ctx, userId)),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change name, e-mail or language',
        body: object(
          {},
          {
            name: text(200),
            email: nullable(text(254, 0)),
            language: enumOf(['en', 'hi']),
          },
        ),
        response: { 200: user },
      },
    },
    async ({ userId, body }) =>
      describeUser(ctx, await updateProfile(ctx, userId, readProfile(body))),
  );
}
