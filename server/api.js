import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { MODULE_LANES } from './app.js';
import { refuseOldApps } from './platform/http/appVersion.js';
import { createLanes } from './platform/http/laneHooks.js';
import { limitRate } from './platform/http/limits.js';
import { createHttpServer } from './platform/http/server.js';
import { collectNamed } from './platform/modules.js';

const openapi = {
  info: { title: 'Potli API', version: '1' },
  components: {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
  },
};

// Brotli would cost more than making most replies does. A compressed request is not taken.
const COMPRESSION = {
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  threshold: 2048,
  syncThreshold: 64 * 1024,
  globalDecompression: false,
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

const isForStaff = ({ url }) => url.startsWith('/staff/');

function laneOf(route, moduleName) {
  const usual = Object.keys(MODULE_LANES).find(
    lane => moduleName in MODULE_LANES[lane],
  );
  return (
    route.config?.lane ?? (isForStaff(route) ? 'staff' : usual) ?? 'general'
  );
}

export async function buildApi(ctx, { listsStaffRoutes, ...options } = {}) {
  const { REQUEST_ARRIVAL_SECONDS, REQUESTS_PER_MINUTE } = ctx.settings;
  const app = createHttpServer(ctx.log, {
    arriveWithinS: REQUEST_ARRIVAL_SECONDS,
    ...options,
  });
  if (ctx.settings.OLDEST_APP_VERSION) {
    app.addHook('onRequest', refuseOldApps(ctx.settings));
  }
  if (REQUESTS_PER_MINUTE) {
    app.addHook('preParsing', limitRate(ctx.clock, REQUESTS_PER_MINUTE));
  }
  await app.register(compress, COMPRESSION);
  await app.register(swagger, { openapi });
  await app.register(swaggerUi, { routePrefix: '/docs' });

  const guards = Object.fromEntries(
    Object.entries(collectNamed(ctx.modules, 'guards')).map(
      ([access, create]) => [access, create(app, ctx)],
    ),
  );
  const putInLane = createLanes(app, ctx.db);
  for (const { name, routes } of ctx.modules) {
    app.register(async scope => {
      scope.addHook('onRoute', closedByDefault(ctx, guards, name));
      scope.addHook('onRoute', route => {
        putInLane(route, laneOf(route, name));
        route.schema.hide ||= isForStaff(route) && !listsStaffRoutes;
      });
      await routes?.(scope, ctx);
    });
  }
  return app;
}
