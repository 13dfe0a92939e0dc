import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { SMTPServer } from 'smtp-server';
import { Agent, request } from 'undici';
import { clientFor } from '../../../dev/support/http.js';
import { demoSecret } from '../../../dev/support/secrets.js';
import { eventually } from '../../../harness/eventually.js';
import {
  fillCart,
  payFor,
  placeOrder,
  startOrder,
  statusOf,
} from '../../../harness/orders.js';
import { reservePorts } from '../../../harness/ports.js';
import { startPostgres } from '../../../harness/postgres.js';
import { runCommand, startPotli } from '../../../harness/potli.js';
import { addProducts } from '../../../harness/products.js';
import { shopperClient } from '../../../harness/shopper.js';
import { newPhone } from '../../../harness/signIn.js';
import { startTransfer } from '../../../harness/transfers.js';
import {
  approveWithPin,
  bindPhone,
  payInUpiApp,
} from '../../../harness/upi.js';
import { openContext } from '../../../server/context.js';
import { sendMail } from '../../../server/platform/outbox.js';
import { potliForTests } from '../../support/suite.js';

const demo = await potliForTests();
const postgres = await startPostgres({ fsync: 'off' });

const smsSender = Fastify({ forceCloseConnections: true });
const sms = new EventEmitter();
smsSender.post('/', ({ body }, reply) => {
  sms.emit('message', body, (status = 200, answer = {}) =>
    reply.code(status).send(answer),
  );
});
const SMS_URL = await smsSender.listen({ host: '127.0.0.1', port: 0 });
after(() => Promise.all([smsSender.close(), postgres.close()]));

const SETTINGS = {
  DATABASE_URL: postgres.url,
  PUBLIC_URL: 'https://potli.example',
  SIGNING_SECRET: demoSecret(demo.env.DATA_DIR, 'production'),
  ADAPTERS_MODULE: fileURLToPath(new URL('adapters.js', import.meta.url)),
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_URL: demo.ctx.settings.SMTP_URL,
  MAIL_FROM: 'hello@potli.example',
  BANK_URL: demo.urls.bank,
  BANK_SECRET: demoSecret(demo.env.DATA_DIR, 'bank'),
  SMS_URL,
};

// Production runs here from a copy that has no dev/.
const shipped = join(demo.env.DATA_DIR, 'shipped');
const inProject = path => new URL(`../../../${path}`, import.meta.url);
for (const path of ['package.json', 'bin', 'server', 'rules']) {
  cpSync(inProject(path), join(shipped, path), { recursive: true });
}
symlinkSync(inProject('node_modules'), join(shipped, 'node_modules'));
const CLI = join(shipped, 'bin/potli.js');

async function serve(t, settings, ...flags) {
  const port = await reservePorts();
  const env = { ...SETTINGS, PORT: port, METRICS_PORT: port + 1, ...settings };
  const child = spawn(process.execPath, [CLI, 'serve', ...flags], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stdout)]);
  t.after(() => child.kill('SIGKILL'));
  const api = clientFor(`http://127.0.0.1:${port}`);
  return {
    port,
    api,
    metrics: () => clientFor(`http://127.0.0.1:${port + 1}`).get('/metrics'),
    ready: () => eventually(() => api.get('/health')),
    async stop() {
      child.kill('SIGTERM');
      const [[code], log] = await ended;
      return { code, log };
    },
  };
}

test('all that is missing is named at once', async () => {
  const { code, stderr } = await runCommand({ PORT: 'eighty' }, 'serve');
  assert.equal(code, 1);
  for (const name of [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SIGNING_SECRET',
    'ADAPTERS_MODULE',
    'SMTP_URL',
    'PORT',
    'TLS_CERT_FILE',
  ]) {
    assert.match(stderr, new RegExp(name));
  }
});

test('servers that start together on an empty database all come up', async t => {
  const servers = await Promise.all([serve(t), serve(t), serve(t)]);
  for (const server of servers) {
    assert.equal((await server.ready()).status, 'ok');
  }
});

test('production and the demo refuse each other’s database', async () => {
  const { code, stderr } = await runCommand(
    { ...SETTINGS, DATABASE_URL: demo.env.DATABASE_URL },
    'serve',
  );
  assert.equal(code, 1);
  assert.match(stderr, /belongs to the demo/);
  await assert.rejects(
    startPotli({ settings: { DATABASE_URL: postgres.url } }),
    /belongs to production/,
  );
});

test('it serves HTTPS itself', async t => {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name =>
    join(demo.env.DATA_DIR, name),
  );
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=potli -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...selfSigned.split(' '), '-out', cert, '-keyout', key],
    { stdio: 'ignore' },
  );
  const { port } = await serve(t, {
    TLS_CERT_FILE: cert,
    TLS_KEY_FILE: key,
    TRUSTED_PROXIES: '',
  });
  const dispatcher = new Agent({ connect: { ca: readFileSync(cert) } });
  const { body } = await eventually(() =>
    request(`https://127.0.0.1:${port}/health`, { dispatcher }),
  );
  assert.equal((await body.json()).status, 'ok');
});

test('a job is left to the worker, and SIGTERM lets the worker finish it', async t => {
  const ctx = await openContext({ env: SETTINGS });
  t.after(ctx.close);
  const mailJobs = () =>
    ctx.db.many`select * from jobs where name = 'mail.send'`;
  await sendMail(ctx, { to: 'meera@example.com', subject: 'Hi', text: 'Hi' });
  const waiting = await mailJobs();

  const apiOnly = await serve(t, {}, '--no-jobs');
  await apiOnly.ready();
  await apiOnly.stop();
  assert.deepEqual(await mailJobs(), waiting);

  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, accept) =>
      text(stream).then(() => mailServer.emit('mail', accept)),
  });
  const mailPort = await reservePorts();
  mailServer.listen(mailPort, '127.0.0.1').unref();
  const worker = await serve(
    t,
    { SMTP_URL: `smtp://127.0.0.1:${mailPort}?ignoreTLS=true` },
    '--no-api',
  );
  const [accept] = await once(mailServer, 'mail');
  await eventually(worker.metrics);
  await assert.rejects(worker.api.get('/health'), { code: 'ECONNREFUSED' });
  const stopped = worker.stop();
  await eventually(() => assert.rejects(worker.metrics()));
  accept();
  assert.equal((await stopped).code, 0);
  assert.deepEqual(await mailJobs(), []);
});

/** A server with only those payment partners, and a shopper who has signed in there. */
async function openShop(t, PARTNERS) {
  const { api, port, ready } = await serve(t, { PARTNERS });
  const { features } = await ready();
  const url = `http://127.0.0.1:${port}`;
  await demo.bank.post('/behaviour', { callbackUrls: [url] });
  const ctx = await openContext({ env: SETTINGS });
  const lamps = await addProducts({ ctx }, [{ priceP: 90_000 }]).finally(
    ctx.close,
  );

  const phone = newPhone();
  const requested = api.post('/auth/otp/request', { phone });
  const [{ variables }, accept] = await once(sms, 'message');
  accept();
  await requested;
  const shopper = shopperClient(
    url,
    await api.post('/auth/otp/verify', { phone, code: variables.code }),
  );
  shopper.addressId = (
    await shopper.post('/addresses', {
      name: 'Meera Nair',
      line1: '14, Temple Road',
      pincode: '560001',
    })
  ).id;
  return {
    shopper,
    lamps,
    features,
    payMethods: (await fillCart(shopper, lamps)).payMethods,
  };
}

test('with only an SMS sender it sells for cash', async t => {
  const { shopper, lamps, features, payMethods } = await openShop(t, 'none');
  assert.deepEqual(payMethods, ['wallet', 'cod']);
  assert.ok(!features.includes('transfers') && !features.includes('bankLinks'));
  assert.deepEqual((await shopper.get('/payment-options')).methods, {
    addMoney: [],
    order: ['wallet'],
  });
  await assert.rejects(startOrder(shopper, lamps), {
    code: 'methodNotAllowed',
  });
  const order = await placeOrder(shopper, lamps, { payMethod: 'cod' });
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.equal((await shopper.get('/pay-hub')).walletP, 0);
  assert.equal((await shopper.delete('/me')).status, 'deleted');
});

test('with only a gateway it takes money from another UPI app, and has no transfers', async t => {
  const { shopper, lamps } = await openShop(t, 'gateway');
  const order = await startOrder(shopper, lamps);
  await assert.rejects(payFor(shopper, order), { code: 'noBankLink' });
  await payInUpiApp(demo, await payFor(shopper, order, { upiApp: 'gpay' }));
  assert.equal(await statusOf(shopper, order), 'placed');
  await assert.rejects(startTransfer(shopper), { status: 404 });
});

test('with every partner a transfer goes through binding and the pad', async t => {
  const { shopper } = await openShop(t, 'gateway upi payouts');
  await bindPhone(demo, shopper);
  await shopper.post(
    '/bank-links',
    (await shopper.get('/banks/tamra/accounts')).items[0],
  );
  const { payment } = await startTransfer(shopper);
  assert.equal((await approveWithPin(shopper, payment)).status, 'success');
});

test('one server’s life', async t => {
  const { api, port, metrics, ready, stop } = await serve(t);
  await ready();
  const phone = '9876543210';
  const secrets = [phone];
  let shopper;

  await t.test(
    'a shopper signs in through the operator’s SMS sender',
    async () => {
      const requested = api.post('/auth/otp/request', { phone });
      const [message, accept] = await once(sms, 'message');
      accept();
      await requested;
      const [code] = /\d{6}/.exec(message.text);
      const { accessToken, refreshToken } = await api.post('/auth/otp/verify', {
        phone,
        code,
      });
      shopper = shopperClient(`http://127.0.0.1:${port}`, {
        accessToken,
        refreshToken,
      });
      secrets.push(`\\b${code}\\b`, accessToken, refreshToken);
      await assert.rejects(api.get(`/me?access_token=${accessToken}`), {
        status: 401,
      });
      await assert.rejects(api.get(`/users/${phone}`), { status: 404 });
    },
  );

  await t.test(
    'an SMS sender that fails, quoting its request, gives a 503',
    async () => {
      const requested = api.post('/auth/otp/request', { phone });
      const [message, answer] = await once(sms, 'message');
      const [code] = /\d{6}/.exec(message.text);
      answer(500, {
        to: `%2B91${phone}`,
        text: `OTP${code}`,
        url: '/send?key=sesame',
      });
      await assert.rejects(requested, { code: 'providerUnavailable' });
      secrets.push(`OTP${code}`, 'sesame');
    },
  );

  await t.test(
    'a feature with no adapter is off, and the rest works',
    async () => {
      const { features } = await api.get('/health');
      const routes = {
        flights: '/bookings',
        bills: '/bills',
        recharge: '/recharges',
        membership: '/membership',
      };
      const all = (await demo.api.get('/health')).features;
      assert.deepEqual(
        features,
        all.filter(name => !(name in routes)),
      );
      for (const path of Object.values(routes)) {
        await assert.rejects(shopper.get(path), { status: 404 });
      }
      await assert.rejects(
        shopper.pay({ purpose: 'flight', amountP: 100, method: 'card' }),
        { status: 400, code: 'badPurpose' },
      );
      for (const path of [
        '/home',
        '/pay-hub',
        '/transactions',
        '/video-home',
        '/me/deletion',
      ]) {
        assert.equal((await shopper.send('GET', path)).status, 200, path);
      }
    },
  );

  await t.test(
    'the public API reference leaves out the staff’s routes',
    async () => {
      const paths = Object.keys((await api.get('/docs/json')).paths);
      assert.ok(paths.includes('/orders'));
      assert.deepEqual(
        paths.filter(path => path.startsWith('/staff')),
        [],
      );
    },
  );

  await t.test(
    'a long reply is compressed for a client that can read that',
    async () => {
      const response = await fetch(`http://127.0.0.1:${port}/docs/json`);
      assert.equal(response.headers.get('content-encoding'), 'gzip');
      assert.ok((await response.json()).paths['/orders']);
    },
  );

  await t.test(
    'metrics are on their own port only, and the demo’s pages on none',
    async () => {
      const pendingForS = async () =>
        Number(
          /^potli_oldest_pending_payment_age_seconds (.*)/m.exec(
            await metrics(),
          )[1],
        );
      assert.equal(await pendingForS(), 0);
      await shopper.pay({ purpose: 'addMoney', amountP: 5000, method: 'card' });
      assert.ok((await pendingForS()) > 0);
      assert.match(
        await metrics(),
        /potli_request_duration_seconds_count\{.*otp\/verify.*\} 1/,
      );
      await assert.rejects(api.get('/metrics'), { status: 404 });
      await assert.rejects(api.get('/app/'), { status: 404 });
    },
  );

  await t.test(
    'without its database it answers 503, and then recovers',
    async () => {
      await postgres.stop('immediate');
      await assert.rejects(api.get('/health'), { status: 503 });
      await assert.rejects(api.post('/auth/otp/request', { phone }), {
        status: 503,
        code: 'unavailable',
      });
      await postgres.start();
      await ready();
    },
  );

  await t.test(
    'SIGTERM finishes the request in hand, and the log holds no secret',
    async () => {
      const requested = api.post('/auth/otp/request', { phone });
      const [, accept] = await once(sms, 'message');
      const stopped = stop();
      await eventually(() => assert.rejects(api.get('/health')));
      accept();
      assert.deepEqual(await requested, { expiresInS: 300 });
      const { code, log } = await stopped;
      assert.equal(code, 0);
      assert.match(log, /"reqId":"[\w-]{36}".*"route":"\/auth\/otp\/verify"/);
      assert.match(log, /a provider did not answer/);
      secrets.forEach(secret => assert.doesNotMatch(log, new RegExp(secret)));
    },
  );
});
