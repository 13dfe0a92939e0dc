import { buildApi } from '../server/api.js';
import { openContext } from '../server/context.js';
import { collectNamed } from '../server/platform/modules.js';
import { servingSettings, wholeNumber } from '../server/platform/settings.js';
import { importEach } from './support/importEach.js';
import { openMovableClock } from './support/movableClock.js';
import { demoSecret } from './support/secrets.js';

export const demoUrls = (env, port) => ({
  api: env.PUBLIC_URL ?? `http://localhost:${port}`,
  controls: `http://localhost:${port + 1}`,
  bank: `http://localhost:${port + 2}`,
});

/**
 * Each folder of standIns/ exports `open(place)`, which gives any of:
 *
 *   providers, settings               handed to the server
 *   start(), close()                  what runs beside the server, such as the bank's process
 *   seed(ctx, {sampleData})           at each start, before the server listens
 *   routes(app, ctx)                  added to the API's port
 *   controls(app, ctx)                added to the controls' port
 *   equipShopper(ctx, user, wishes)   gives fields for the reply of POST /shoppers
 *   clockMoved()                      after POST /clock, before the due jobs run
 */
export async function openStandIns({ env, port, dataDir }) {
  const clock = openMovableClock(dataDir);
  const urls = demoUrls(env, port);
  const place = { env, port, dataDir, clock, urls };
  const modules = await importEach(new URL('standIns/', import.meta.url));
  const standIns = await Promise.all(modules.map(({ open }) => open(place)));
  return { standIns, clock, urls };
}

/** The real server on the stand-ins: all of them, or only the `adapters` named. */
export async function openDemoServer({
  env,
  port,
  dataDir,
  logDestination,
  adapters,
  roles,
}) {
  const { standIns, clock, urls } = await openStandIns({ env, port, dataDir });
  const ctx = await openContext({
    env: {
      PUBLIC_URL: urls.api,
      SIGNING_SECRET: demoSecret(dataDir, 'signing'),
      ...collectNamed(standIns, 'settings'),
      ...env,
    },
    moreSettings: {
      ...servingSettings,
      // So that a catalogue with no rates can be tried out.
      ASSUMED_GST_RATE_BP: wholeNumber({ default: undefined }),
    },
    stamp: 'demo',
    providers: Object.fromEntries(
      Object.entries(collectNamed(standIns, 'providers')).filter(
        ([name]) => adapters?.includes(name) ?? true,
      ),
    ),
    clock,
    logDestination,
  });

  async function callStandIns(hook, ...args) {
    const results = [];
    for (const standIn of standIns) {
      results.push(await standIn[hook]?.(...args));
    }
    return results;
  }

  await ctx.startModules(roles);
  const api = await buildApi(ctx, { listsStaffRoutes: true });
  for (const { routes } of standIns.filter(standIn => standIn.routes)) {
    api.register(async scope => {
      await routes(scope, ctx);
    });
  }
  return { ctx, api, urls, callStandIns };
}
