import { ApiError, found } from '../../../platform/errors.js';
import { enumOf, id, object, text } from '../../../platform/schemas.js';
import { EVENT_HANDLERS } from './events.js';
import { formPage } from './formPage.js';
import { bankReturnUrl } from './partners.js';

const forAnyone = (summary, params) => ({
  config: { access: 'public' },
  schema: { summary, ...(params && { params }) },
});

export function partnerRoutes(app, ctx) {
  // A signature covers the exact text that was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  // Partners disable a webhook that keeps failing, so every genuine event gets a 200.
  app.post(
    '/webhooks/:provider',
    forAnyone(
      'A payment partner’s signed events',
      object({ provider: enumOf(Object.keys(EVENT_HANDLERS)) }),
    ),
    async ({ params: { provider }, headers, body }) => {
      const events = await found(ctx.providers[provider], 'page').readEvents({
        headers,
        body: typeof body === 'string' ? body : '',
      });
      if (!events) {
        throw new ApiError(401, 'badSignature', 'The signature is wrong.');
      }
      for (const { kind, ...event } of events) {
        await EVENT_HANDLERS[provider][kind]?.(ctx, event);
      }
      return {};
    },
  );

  app.get(
    '/bank/forms/:id/:key',
    forAnyone(
      'A page that posts itself to the gateway',
      object({ id, key: text(100) }),
    ),
    async ({ params }, reply) => {
      const page = await formPage(ctx, params);
      return reply.type('text/html; charset=utf-8').send(page);
    },
  );

  app.get(
    '/bank/return',
    forAnyone(
      'Where the gateway’s page ends. The app closes the page on seeing this address',
    ),
    async () => 'Returning to Potli…',
  );

  // Android's web view does not report a POST. What was posted proves nothing, and is not read.
  app.post(
    '/bank/return',
    forAnyone('The same, for a gateway that returns the payer by POST'),
    (_request, reply) => reply.redirect(bankReturnUrl(ctx), 303),
  );
}
