import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from '../../../dev/support/http.js';
import { BASKET, listenToHub, sell } from '../../../harness/afterSale.js';
import { newPhone } from '../../../harness/signIn.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { PAYEE_LOOKUPS_PER_HOUR: '5', BANK_PAYMENTS_PER_MINUTE: '5' },
});
const other = await potli.addServer();
const shopper = await potli.shopper();
const phone = newPhone();

const LIMITED_TO_FIVE = {
  'sign-in codes': url => clientFor(url).post('/auth/otp/request', { phone }),
  'payee look-ups': url =>
    shopper.at(url).post('/upi/resolve', { vpa: 'rohan.kulkarni@tamra' }),
  payments: url =>
    shopper.at(url).pay({ purpose: 'addMoney', amountP: 5000, method: 'upi' }),
};

for (const [name, request] of Object.entries(LIMITED_TO_FIVE)) {
  test(`the limit on ${name} holds across two processes`, async () => {
    const urls = Array(4).fill([potli.urls.api, other.url]).flat();
    const results = await Promise.allSettled(urls.map(request));
    assert.deepEqual(
      results.flatMap(({ reason }) => reason?.status ?? []),
      [429, 429, 429],
    );
  });
}

test('a process that was deaf for a while has its hub’s clients connect anew, and hears on', async t => {
  const sale = await sell(potli, BASKET);
  const hub = await listenToHub(other.url, () => sale.shopper.accessToken);
  t.after(hub.stop);
  await Promise.all([
    hub.next('reconnected'),
    potli.ctx.db.run`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'potli messages'`,
  ]);
  const [change] = await Promise.all([
    hub.next('orderStatus'),
    sale.advance('packed'),
  ]);
  assert.equal(change.status, 'packed');
});
