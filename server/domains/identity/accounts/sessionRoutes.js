import {
  boolean,
  clientRequestId,
  idParams,
  listOf,
  object,
  text,
} from '../../../platform/schemas.js';
import { tokenOf } from './guard.js';
import { sessionFields, tokens } from './schemas.js';
import {
  endSession,
  endSessionOf,
  listSessions,
  refreshSession,
} from './sessions.js';
import { createAccessReader, readRefreshToken, signedOut } from './tokens.js';
import { isDeleted } from './users.js';

const refreshToken = text(1000);

function tokenRoutes(app, ctx) {
  const readAccessToken = createAccessReader(ctx);

  /** The session is gone, so only the caller's old access token says whose it was. */
  async function refuseRefresh(request) {
    const { userId } = readAccessToken(String(tokenOf(request)));
    throw signedOut({ isAccountDeleted: await isDeleted(ctx, userId) });
  }

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Swap a refresh token for a new pair of tokens',
        body: object({ refreshToken }, { clientRequestId }),
        response: { 200: tokens },
      },
    },
    async request =>
      (await refreshSession(ctx, request.body)) ?? refuseRefresh(request),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this sign-in' } },
    async ({ session }) => {
      await endSession(ctx, session.id);
      return {};
    },
  );

  app.post(
    '/auth/revoke',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End a sign-in by any of its refresh tokens, even a spent one',
        body: object({ refreshToken }),
        response: { 200: object({}) },
      },
    },
    async ({ body }) => {
      await endSession(ctx, readRefreshToken(ctx, body.refreshToken).id);
      return {};
    },
  );
}

export function sessionRoutes(app, ctx) {
  tokenRoutes(app, ctx);

  app.get(
    '/me/sessions',
    {
      schema: {
        summary: 'The phones that are signed in, the most recently used first',
        response: {
          200: listOf(object({ ...sessionFields, isCurrent: boolean })),
        },
      },
    },
    async ({ userId, session }) => ({
      items: (await listSessions(ctx, userId)).map(listed => ({
        ...listed,
        isCurrent: listed.id === session.id,
      })),
    }),
  );

  app.delete(
    '/me/sessions/:id',
    {
      schema: {
        summary: 'Sign a phone out',
        params: idParams,
        response: { 200: object({}) },
      },
    },
    ({ userId, params }) => endSessionOf(ctx, userId, params.id),
  );
}
