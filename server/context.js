import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database/index.js';
import { migrate } from './platform/database/migrate.js';
import { stampDatabase } from './platform/database/stamp.js';
import { importEach, named } from './platform/features.js';
import { createJobs } from './platform/jobs.js';
import { createLog } from './platform/log.js';
import { guardProviders } from './platform/providers.js';
import { readSettings, storageSettings } from './platform/settings.js';

/** A feature is a folder here with a feature.js. */
export const allFeatures = await importEach(
  new URL('./', import.meta.url),
  'feature.js',
);

export const commonSettings = {
  ...storageSettings,
  ...named(allFeatures, 'settings'),
};

export const readAllSettings = (env, moreSettings) =>
  readSettings(env, { ...commonSettings, ...moreSettings });

async function openMigrated(settings, log, stamp) {
  const db = await openDatabase(settings, log);
  try {
    await migrate(db);
    if (stamp) {
      await stampDatabase(db, stamp);
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/**
 * Opens `ctx`, the first argument of every server function. A feature whose `needs` names a
 * provider that was not given is switched off. `ctx.replica` is a `ctx` for reads that may lag.
 */
export async function openContext({
  env,
  moreSettings,
  stamp,
  providers = {},
  clock = systemClock,
  logDestination,
}) {
  const settings = readAllSettings(env, moreSettings);
  const features = allFeatures.filter(({ needs = [] }) =>
    needs.every(provider => providers[provider]),
  );
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const db = await openMigrated(settings, log, stamp);

  const ctx = { settings, clock, log, db, features, allFeatures };
  ctx.providers = guardProviders(ctx, providers);
  ctx.jobs = createJobs(ctx);
  ctx.replica = db.replica === db ? ctx : { ...ctx, db: db.replica };
  ctx.close = async () => {
    await ctx.jobs.stop();
    await db.close();
  };
  return ctx;
}
