import {
  deviceFields,
  recoveryRoute,
  signedInSchema,
} from '../../domains/identity/index.js';
import { credentialSchema } from '../../domains/money/index.js';
import { id, object, string, text, time } from '../../platform/schemas.js';
import { bindForProof, challengeOnceBound, signInByPin } from './proof.js';

export function routes(app, ctx) {
  app.post(
    '/auth/recovery/pin/binding',
    recoveryRoute('Get the SMS that binds this phone for a dormant account', {
      takes: { device: text(4000) },
      reply: object({ to: string, text: string, expiresAt: time }),
    }),
    ({ body }) => bindForProof(ctx, body),
  );

  app.post(
    '/auth/recovery/pin/request',
    recoveryRoute(
      'The binding’s status and, once `bound`, the PIN pad’s challenge',
      {
        reply: object(
          { status: string },
          { id: string, challenge: string, url: string },
        ),
      },
    ),
    ({ body }) => challengeOnceBound(ctx, body),
  );

  app.post(
    '/auth/recovery/pin/verify',
    recoveryRoute('Sign in to a dormant account with the pad’s credential', {
      takes: { id, credential: credentialSchema },
      mayTake: deviceFields,
      reply: signedInSchema,
    }),
    ({ body }) => signInByPin(ctx, body),
  );
}
