import Fastify from 'fastify';
import { runAsChild } from '../../../support/childProcess.js';
import { openMovableClock } from '../../../support/movableClock.js';
import { demoSecret } from '../../../support/secrets.js';
import { openAccounts } from './accounts.js';
import { createBehaviour } from './behaviour.js';
import { createCallbacks } from './callbacks.js';
import { controlRoutes } from './controlRoutes.js';
import { accountPages } from './pages/accountPages.js';
import { paymentPages } from './pages/paymentPages.js';
import { partnerRoutes } from './partnerRoutes.js';
import { openPayments } from './payments.js';

const SWEEP_MS = 250;

await runAsChild(async ({ dataDir, port, publicUrl, callbackUrl }) => {
  const bank = {
    dataDir,
    publicUrl,
    secret: demoSecret(dataDir, 'bank'),
    clock: openMovableClock(dataDir),
    behaviour: createBehaviour({ callbackUrls: [callbackUrl] }),
  };
  bank.accounts = openAccounts(bank);
  bank.callBack = createCallbacks(bank);
  bank.payments = openPayments(bank);

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  for (const routes of [
    partnerRoutes,
    paymentPages,
    accountPages,
    controlRoutes,
  ]) {
    routes(app, bank);
  }
  await app.listen({ host: '127.0.0.1', port });
  setInterval(bank.payments.finishDue, SWEEP_MS);
  return app;
});
