import { validate as isId } from 'uuid';
import { ApiError, found } from '../../../platform/errors.js';
import { findPaymentById } from './queries.js';
import { applyReport } from './settle.js';

export function callbackRoutes(app, ctx) {
  // The signature covers the exact text that was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/bank/callback',
    {
      config: { access: 'public' },
      schema: { summary: 'The bank’s signed report of an outcome' },
    },
    async ({ headers, body }) => {
      const report = await ctx.providers.bank.readCallback({
        headers,
        body: String(body),
      });
      if (!report) {
        throw new ApiError(401, 'badSignature', 'The signature is wrong.');
      }
      const payment =
        isId(report.paymentId) &&
        (await findPaymentById(ctx, report.paymentId));
      await applyReport(ctx, found(payment, 'payment'), {
        ...report,
        mayBeStale: true,
      });
      return {};
    },
  );

  app.get(
    '/bank/return',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'Where the bank’s page ends. The app closes the page on seeing this address',
      },
    },
    async () => 'Returning to Potli…',
  );
}
