import { DOMAINS, PUBLIC_FEATURES } from './app.js';
import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database/index.js';
import { migrate } from './platform/database/migrate.js';
import { stampDatabase } from './platform/database/stamp.js';
import { createJobs } from './platform/jobs/index.js';
import { createLog } from './platform/log.js';
import { checkNames, collectNamed } from './platform/modules.js';
import { guardProviders } from './platform/providers.js';
import { readSettings, storageSettings } from './platform/settings.js';
import { createWording } from './platform/wording.js';
import { providerNames } from './providers/adapters.js';

export const allModules = Object.entries(DOMAINS).flatMap(([domain, modules]) =>
  Object.entries(modules).map(([name, module]) => ({
    domain,
    name,
    ...module,
  })),
);

const requireName = checkNames(allModules, providerNames());
const wordingIn = createWording(allModules);

export const commonSettings = {
  ...storageSettings,
  ...collectNamed(allModules, 'settings'),
};

export const readAllSettings = (env, moreSettings) =>
  readSettings(env, { ...commonSettings, ...moreSettings });

async function openMigrated(settings, log, stamp) {
  const db = await openDatabase(settings, log, requireName);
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
 * Opens `ctx`, the first argument of every server function. A module whose `needs` names a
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
  const isOn = ({ needs = [] }) => needs.every(provider => providers[provider]);
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const db = await openMigrated(settings, log, stamp);

  const ctx = {
    settings,
    clock,
    log,
    db,
    requireName,
    wordingIn,
    allModules,
    modules: allModules.filter(isOn),
    features: Object.keys(PUBLIC_FEATURES).filter(name =>
      isOn(PUBLIC_FEATURES[name]),
    ),
  };
  ctx.providers = guardProviders(ctx, providers);
  ctx.jobs = createJobs(ctx);
  ctx.replica = db.replica === db ? ctx : { ...ctx, db: db.replica };
  const stops = [];
  ctx.startModules = async (roles = { api: true, jobs: true }) => {
    for (const { start } of ctx.modules) {
      stops.push(await db.inLane('jobs', () => start?.(ctx, roles)));
    }
  };
  ctx.close = async () => {
    await ctx.jobs.stop();
    await Promise.all(stops.map(stop => stop?.()));
    await db.close();
  };
  return ctx;
}
