import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { collectNamed } from './platform/modules.js';

/** Prometheus metrics on a server of their own, so that the API's port never shows them. */
export function buildMetrics(ctx, api) {
  const register = new Registry();
  collectDefaultMetrics({ register });

  for (const [name, { help, read }] of Object.entries(
    collectNamed(ctx.modules, 'gauges'),
  )) {
    const gauge = new Gauge({
      name: `potli_${name}`,
      help,
      registers: [register],
      collect: async () => gauge.set(await read(ctx).catch(() => NaN)),
    });
  }

  const durations = new Histogram({
    name: 'potli_request_duration_seconds',
    help: 'Time taken to answer',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  api?.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    durations.observe(
      { method, route: routeOptions.url ?? '', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
