import { readFileSync } from 'node:fs';
import { email, host, makeValidator, port, str, url } from 'envalid';
import { buildApi } from './api.js';
import { openContext, readAllSettings } from './context.js';
import { buildMetrics } from './metrics.js';
import { OperatorError } from './platform/errors.js';
import { bufferedDestination } from './platform/log.js';
import { servingSettings, wholeNumber } from './platform/settings.js';
import { closeOnSignal } from './platform/shutdown.js';
import { adapterSettings, loadAdapters } from './providers/adapters.js';

const FINISH_WITHIN_MS = 30_000;

const fileText = makeValidator(path => readFileSync(path, 'utf8'));

export const productionSettings = {
  ...servingSettings,
  DATABASE_URL: str({ desc: 'the address of a PostgreSQL database' }),
  ...adapterSettings,
  SMTP_URL: url({ desc: 'the mail server, as smtp://user:password@host:587' }),
  MAIL_FROM: email({ desc: 'the address that mail is sent from' }),
  REQUESTS_PER_MINUTE: wholeNumber({ default: 60_000 }),
  TLS_CERT_FILE: fileText({ default: undefined }),
  TLS_KEY_FILE: fileText({ default: undefined }),
  TRUSTED_PROXIES: str({ default: undefined }),
  METRICS_HOST: host({ default: '127.0.0.1' }),
  METRICS_PORT: port({ default: undefined }),
};

function requireHttps({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES }) {
  const hasHalfOfTls = Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE);
  if (hasHalfOfTls || !(TLS_CERT_FILE || TRUSTED_PROXIES)) {
    throw new OperatorError(
      'Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUSTED_PROXIES to the addresses of the proxy that does.',
    );
  }
}

/** Gives the adapters, or names all that is missing at once. */
async function checkSetUp(env, roles) {
  const checks = [
    () => readAllSettings(env, productionSettings),
    () => roles.api && requireHttps(env),
    () => env.ADAPTERS_MODULE && loadAdapters(env.ADAPTERS_MODULE, env),
  ];
  const results = await Promise.allSettled(checks.map(async check => check()));
  const problems = results.flatMap(({ reason }) => reason?.message ?? []);
  if (problems.length > 0) {
    throw new OperatorError(problems.join('\n'));
  }
  return results.at(-1).value;
}

const transportOptions = ({
  TLS_CERT_FILE: cert,
  TLS_KEY_FILE: key,
  TRUSTED_PROXIES,
}) => ({
  tls: cert && { cert, key },
  trustProxy: TRUSTED_PROXIES ?? false,
});

export async function serve(env, roles) {
  const providers = await checkSetUp(env, roles);
  const ctx = await openContext({
    env,
    moreSettings: productionSettings,
    stamp: 'production',
    providers,
    logDestination: bufferedDestination(),
  });
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = ctx.settings;
  const api = roles.api
    ? await buildApi(ctx, transportOptions(ctx.settings))
    : null;
  const metrics = METRICS_PORT ? buildMetrics(ctx, api) : null;

  async function close() {
    await Promise.all([api?.close(), metrics?.close()]);
    await ctx.close();
  }

  try {
    await ctx.startModules(roles);
    if (roles.jobs) {
      await ctx.jobs.start();
    }
    await metrics?.listen({ host: METRICS_HOST, port: METRICS_PORT });
    await api?.listen({ host: HOST, port: PORT });
  } catch (error) {
    await close();
    throw error;
  }
  closeOnSignal(
    async ({ err }) => {
      ctx.log[err ? 'error' : 'info']({ err }, 'finishing the work in hand');
      await close();
    },
    { delay: FINISH_WITHIN_MS, logger: ctx.log },
  );
}
