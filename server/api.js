import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { limitRate } from './platform/http/limits.js';
import { createHttpServer } from './platform/http/server.js';
import { collectNamed } from './platform/modules.js';

const openapi = {
  info: { title: 'Potli API', version: '1' },
  components: {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
  },
};

/** Puts every route behind the guard that its `config.access` names: a shopper's, unless it says otherwise. */
const closedByDefault = (ctx, guards, moduleName) => route => {
  const access = route.config?.access ?? 'shopper';
  const isPublic = access === 'public';
  route.schema = {
    tags: [moduleName],
    security: isPublic ? [] : [{ token: [] }],
    'x-access': access,
    ...route.schema,
  };
  if (!isPublic) {
    ctx.requireName('guard', access);
    route.onRequest = [guards[access], route.onRequest ?? []].flat();
  }
};

export async function buildApi(ctx, options) {
  const { REQUEST_ARRIVAL_SECONDS, REQUESTS_PER_MINUTE } = ctx.settings;
  const app = createHttpServer(ctx.log, {
    arriveWithinS: REQUEST_ARRIVAL_SECONDS,
    ...options,
  });
  if (REQUESTS_PER_MINUTE) {
    app.addHook('preParsing', limitRate(ctx.clock, REQUESTS_PER_MINUTE));
  }
  await app.register(swagger, { openapi });
  await app.register(swaggerUi, { routePrefix: '/docs' });

  const guards = Object.fromEntries(
    Object.entries(collectNamed(ctx.modules, 'guards')).map(
      ([access, create]) => [access, create(app, ctx)],
    ),
  );
  for (const { name, routes } of ctx.modules) {
    app.register(async scope => {
      scope.addHook('onRoute', closedByDefault(ctx, guards, name));
      await routes?.(scope, ctx);
    });
  }
  return app;
}
