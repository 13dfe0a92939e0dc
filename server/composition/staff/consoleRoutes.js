import { existsSync } from 'node:fs';
import { ApiError } from '../../platform/errors.js';
import { object } from '../../platform/schemas.js';

const BUILT = new URL('../../../dist/console/', import.meta.url);

const HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    // A catalogue may link to its pictures on a merchant's own site.
    "img-src 'self' https:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "require-trusted-types-for 'script'",
  ].join('; '),
  'cross-origin-opener-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const assetParams = object({
  file: { type: 'string', pattern: '^[\\w-]+(\\.[\\w-]+)+$' },
});

const page = schema => ({
  config: { access: 'public' },
  schema: { hide: true, ...schema },
  onRequest: async (_request, reply) => {
    reply.headers(HEADERS);
  },
});

export function consoleRoutes(app) {
  app.register(import('@fastify/static'), {
    root: BUILT,
    serve: false,
    suppressWarning: true,
  });

  app.get('/console', page(), (_request, reply) => reply.redirect('/console/'));

  app.get(
    '/console/assets/:file',
    page({ params: assetParams }),
    ({ params }, reply) =>
      reply.sendFile(`assets/${params.file}`, {
        maxAge: '1y',
        immutable: true,
      }),
  );

  app.get('/console/*', page(), (_request, reply) => {
    if (!existsSync(new URL('index.html', BUILT))) {
      throw new ApiError(
        404,
        'consoleNotBuilt',
        'The console is not built. Run: npm run console:build',
      );
    }
    return reply.sendFile('index.html');
  });
}
