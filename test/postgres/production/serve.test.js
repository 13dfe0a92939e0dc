import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { eventually } from '../../../harness/eventually.js';
import { shopperClient } from '../../../harness/shopper.js';
import { demo, postgres, serve, sms } from './setUp.js';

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
