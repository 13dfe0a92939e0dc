import { parseMobile } from '../../../../rules/index.js';
import { parseField } from '../../../platform/errors.js';
import {
  idParams,
  listOf,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { deviceFields, signedInSchema, typedPhone } from '../accounts/index.js';
import {
  addPasskey,
  listPasskeys,
  optionsToAddPasskey,
  removePasskey,
} from './keys.js';
import { associationFiles } from './relyingParty.js';
import {
  newCredential,
  options,
  passkey,
  signedCredential,
} from './schemas.js';
import { signInByPasskey, signInOptions } from './signIn.js';

const config = { access: 'public' };
const phoneOf = body => parseField(body, 'phone', parseMobile);

function signInRoutes(app, ctx) {
  app.post(
    '/auth/passkey/request',
    {
      config,
      schema: {
        summary: 'A challenge for this number’s passkey to sign',
        body: object({ phone: typedPhone }),
        response: { 200: options },
      },
    },
    ({ body }) => signInOptions(ctx, phoneOf(body)),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config,
      schema: {
        summary: 'Sign in with the signed challenge',
        body: object(
          { phone: typedPhone, credential: signedCredential },
          deviceFields,
        ),
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => signInByPasskey(ctx, phoneOf(body), body),
  );
}

function keyRoutes(app, ctx) {
  app.get(
    '/auth/passkeys',
    {
      schema: {
        summary: 'The user’s passkeys, newest first',
        response: { 200: listOf(passkey) },
      },
    },
    async ({ userId }) => ({ items: await listPasskeys(ctx, userId) }),
  );

  app.post(
    '/auth/passkeys/options',
    {
      schema: {
        summary: 'What the phone needs to make a passkey',
        response: { 200: options },
      },
    },
    ({ userId }) => optionsToAddPasskey(ctx, userId),
  );

  app.post(
    '/auth/passkeys',
    {
      schema: {
        summary: 'Save the passkey that the phone made',
        body: object({ name: text(80), credential: newCredential }),
        response: { 200: passkey },
      },
    },
    ({ userId, body }) => addPasskey(ctx, userId, body),
  );

  app.delete(
    '/auth/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey',
        params: idParams,
        response: { 200: object({ rpId: string, credentialId: string }) },
      },
    },
    ({ userId, params }) => removePasskey(ctx, userId, params.id),
  );
}

export function routes(app, ctx) {
  signInRoutes(app, ctx);
  keyRoutes(app, ctx);
  for (const [name, file] of Object.entries(associationFiles(ctx.settings))) {
    app.get(
      `/.well-known/${name}`,
      {
        config,
        schema: { summary: 'Lets the app use this domain’s passkeys' },
      },
      async () => file,
    );
  }
}
