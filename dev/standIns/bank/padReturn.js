import {
  bankReturnUrl,
  submitCredential,
} from '../../../server/domains/money/index.js';
import { found } from '../../../server/platform/errors.js';
import { id, object, text } from '../../../server/platform/schemas.js';

/** When the pad's page is opened in a plain browser, the demo plays the app and submits the credential. */
export function padReturnRoute(app, ctx) {
  app.get(
    '/stand-ins/pad',
    {
      schema: { querystring: object({ paymentId: id, credential: text(100) }) },
    },
    async ({ query: { paymentId, credential } }, reply) => {
      const caller = await ctx.db.one`
        select user_id, session_id from payments join upi_bindings using (user_id)
        where id = ${paymentId} and device is not null`;
      await submitCredential(
        ctx,
        found(caller, 'payment'),
        paymentId,
        credential,
      );
      return reply.redirect(bankReturnUrl(ctx), 303);
    },
  );
}
