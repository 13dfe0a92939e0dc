import { parseEmail } from '../../../../rules/index.js';
import { signedCredentialSchema } from '../../../domains/identity/index.js';
import { parseField } from '../../../platform/errors.js';
import {
  enumOf,
  listOf,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { forAdmins, forAnyone, forPackers } from '../access.js';
import { listStaff, ROLES } from './members.js';
import { passkeyRoutes } from './passkeyRoutes.js';
import { MAX_PASSWORD_LENGTH } from './passwords.js';
import { signIn, signOut } from './sessions.js';

const MEMBERS_LISTED = 1000;

const member = object(
  { id: string, email: string, name: string, role: enumOf(ROLES) },
  { removedAt: nullable(time) },
);

export function accountRoutes(app, ctx) {
  passkeyRoutes(app, ctx);

  app.post(
    '/staff/sign-in',
    forAnyone('Sign in to the console', {
      body: object(
        { email: text(254), password: text(MAX_PASSWORD_LENGTH) },
        { credential: signedCredentialSchema },
      ),
      reply: object({ token: string, expiresAt: time, staff: member }),
    }),
    ({ body, ip }) =>
      signIn(ctx, {
        ...body,
        email: parseField(body, 'email', parseEmail),
        address: ip,
      }),
  );

  app.post(
    '/staff/sign-out',
    forPackers('End this console sign-in', { reply: object({}) }),
    async ({ staff }) => {
      await signOut(ctx, staff);
      return {};
    },
  );

  app.get(
    '/staff/me',
    forPackers('The signed-in member of staff', { reply: member }),
    async ({ staff }) => staff,
  );

  app.get(
    '/staff/members',
    forAdmins(
      `Up to ${MEMBERS_LISTED} staff accounts, present and lately removed`,
      { reply: listOf(member) },
    ),
    async () => ({ items: await listStaff(ctx, { limit: MEMBERS_LISTED }) }),
  );
}
