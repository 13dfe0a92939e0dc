import Fastify from 'fastify';
import { runAsChild } from '../../../support/childProcess.js';
import { openMovableClock } from '../../../support/movableClock.js';
import { demoSecret } from '../../../support/secrets.js';
import { openAccounts } from './accounts.js';
import { createBehaviour } from './behaviour.js';
import { openBooks } from './books.js';
import { controlRoutes } from './controlRoutes.js';
import { openDisputes } from './gateway/disputes.js';
import { announceOrder } from './gateway/orders.js';
import { openRefunds } from './gateway/refunds.js';
import { gatewayRoutes } from './gateway/routes.js';
import { openSettlements } from './gateway/settlements.js';
import { padPages } from './pages/padPages.js';
import { paymentPages } from './pages/paymentPages.js';
import { openPayments } from './payments.js';
import { openPayouts, payoutRoutes } from './payouts.js';
import { openBindings } from './upi/bindings.js';
import { openComplaints } from './upi/complaints.js';
import { openNpci } from './upi/npci.js';
import { openPad } from './upi/pad.js';
import { upiRoutes } from './upi/routes.js';
import { announceTransfer } from './upi/transfers.js';
import { createWebhooks } from './webhooks.js';

const SWEEP_MS = 250;

/** Each is opened with the bank so far, and may have a `sweep` for what falls due. */
const DESKS = {
  webhooks: createWebhooks,
  accounts: openAccounts,
  books: openBooks,
  payments: openPayments,
  refunds: openRefunds,
  disputes: openDisputes,
  settlements: openSettlements,
  npci: openNpci,
  bindings: openBindings,
  pad: openPad,
  complaints: openComplaints,
  payouts: openPayouts,
};

const ROUTES = [
  gatewayRoutes,
  upiRoutes,
  payoutRoutes,
  paymentPages,
  padPages,
  controlRoutes,
];

await runAsChild(async ({ dataDir, port, callbackUrl, ...urls }) => {
  const bank = {
    ...urls,
    dataDir,
    secret: demoSecret(dataDir, 'bank'),
    clock: openMovableClock(dataDir),
    behaviour: createBehaviour({ callbackUrls: [callbackUrl] }),
    announce: payment =>
      (payment.payee ? announceTransfer : announceOrder)(bank, payment),
    sweep: () =>
      Promise.all(Object.keys(DESKS).map(name => bank[name].sweep?.())),
  };
  for (const [name, open] of Object.entries(DESKS)) {
    bank[name] = open(bank);
  }

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  ROUTES.forEach(routes => routes(app, bank));
  await app.listen({ host: '127.0.0.1', port });
  setInterval(bank.sweep, SWEEP_MS);
  return app;
});
