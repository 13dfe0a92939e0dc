import {
  newCredentialSchema,
  passkeyCreationOptions,
  passkeyOptionsSchema,
  passkeySchema,
} from '../../../domains/identity/index.js';
import { idParams, listOf, object, text } from '../../../platform/schemas.js';
import { forPackers } from '../access.js';
import { addPasskey, listPasskeys, removePasskey } from './passkeys.js';
import { MAX_PASSWORD_LENGTH } from './passwords.js';
import { tryPassword } from './tries.js';

const withPassword = object({ password: text(MAX_PASSWORD_LENGTH) });

export function passkeyRoutes(app, ctx) {
  // So that whoever finds a console left open can neither lock its owner out nor weaken the account.
  const requirePassword = ({ staff, body, ip }) =>
    tryPassword(ctx, { ...body, email: staff.email, address: ip });

  app.get(
    '/staff/passkeys',
    forPackers('Your passkeys, newest first', { reply: listOf(passkeySchema) }),
    async ({ staff }) => ({ items: await listPasskeys(ctx, staff) }),
  );

  app.post(
    '/staff/passkeys/options',
    forPackers('What the browser needs to make a passkey', {
      body: withPassword,
      reply: passkeyOptionsSchema,
    }),
    async request => {
      const staff = await requirePassword(request);
      return passkeyCreationOptions(
        ctx,
        { ...staff, login: staff.email },
        await listPasskeys(ctx, staff),
      );
    },
  );

  app.post(
    '/staff/passkeys',
    forPackers('Save a passkey. Signing in then needs one', {
      body: object({ name: text(80), credential: newCredentialSchema }),
      reply: passkeySchema,
    }),
    ({ staff, body }) => addPasskey(ctx, staff, body),
  );

  app.post(
    '/staff/passkeys/:id/remove',
    forPackers('Remove one of your passkeys', {
      params: idParams,
      body: withPassword,
      reply: object({}),
    }),
    async request => {
      await removePasskey(
        ctx,
        await requirePassword(request),
        request.params.id,
      );
      return {};
    },
  );
}
