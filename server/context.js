import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database/index.js';
import { migrate } from './platform/database/migrate.js';
import { importEach, named } from './platform/features.js';
import { createJobs } from './platform/jobs.js';
import { createLog } from './platform/log.js';
import { guardProviders } from './platform/providers.js';
import { readSettings, storageSettings } from './platform/settings.js';

/**
 * Opens `ctx`, the first argument of every server function. A feature is a folder here with a
 * feature.js; one whose `needs` names a provider that was not given is switched off.
 */
export async function openContext({
  env,
  moreSettings,
  providers = {},
  clock = systemClock,
  logDestination,
}) {
  const allFeatures = await importEach(
    new URL('./', import.meta.url),
    'feature.js',
  );
  const settings = readSettings(env, {
    ...storageSettings,
    ...named(allFeatures, 'settings'),
    ...moreSettings,
  });
  const features = allFeatures.filter(({ needs = [] }) =>
    needs.every(provider => providers[provider]),
  );
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const db = await openDatabase(settings, log);
  await migrate(db).catch(async error => {
    await db.close();
    throw error;
  });

  const ctx = { settings, clock, log, db, features, allFeatures };
  ctx.providers = guardProviders(ctx, providers);
  ctx.jobs = createJobs(ctx);
  ctx.close = async () => {
    await ctx.jobs.stop();
    await db.close();
  };
  return ctx;
}
