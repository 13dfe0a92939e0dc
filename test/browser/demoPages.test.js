import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../harness/afterSale.js';
import { eventually } from '../../harness/eventually.js';
import { newPhone } from '../../harness/signIn.js';
import { rupees } from '../../rules/money.js';
import { DAY_S } from '../../rules/time.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

async function openWide(url) {
  const page = await browser.newPage({
    viewport: { width: 1280, height: 900 },
  });
  // The first request for the app may have to build it.
  await page.goto(url, { timeout: 0 });
  return page;
}

const press = (place, name) =>
  place.getByRole('button', { name, exact: true }).click();

test('a wide window frames the app, with its sign-in code beside it', async () => {
  const page = await openWide(potli.urls.api);
  const phone = page.frameLocator('iframe');
  await phone.getByLabel('Mobile number').fill(newPhone());
  await press(phone, 'Send code');
  await phone
    .getByLabel('6-digit code')
    .fill(await page.locator('output').textContent());
  await phone.getByText('What should we call you?').waitFor();
  assert.match(await page.locator('dl').textContent(), /UPI PIN1234/);
  assert.deepEqual(await axeFindings(page), []);
});

test('only the app’s own pages may read the inboxes', async () => {
  const allowedFor = async origin =>
    (
      await fetch(`${potli.urls.controls}/sms`, { headers: { origin } })
    ).headers.get('access-control-allow-origin');
  assert.equal(await allowedFor(potli.urls.api), potli.urls.api);
  assert.equal(await allowedFor('https://other.example'), null);
});

test('the controls move an order, answer for the bank, move the clock and make a shopper', async () => {
  const { order, shopper } = await sell(potli, [
    { title: 'Kettle', priceP: rupees(900) },
  ]);
  await shopper.patch('/me', { name: '<b>Asha</b>' });
  await shopper.pay({
    purpose: 'addMoney',
    amountP: rupees(50),
    method: 'upi',
  });
  const page = await openWide(potli.urls.controls);
  const panel = name => page.getByRole('region', { name, exact: true });
  await panel('Orders').getByText('<b>Asha</b>').waitFor();
  assert.deepEqual(await axeFindings(page), []);

  await press(page, 'shipped');
  await page.getByText(`${order.number} is now: shipped`).waitFor();
  assert.equal((await shopper.get(`/orders/${order.id}`)).status, 'shipped');
  await panel('Push').getByText(order.number).first().waitFor();

  await press(page, 'Repeat callbacks');
  await page.getByText('The bank is set to').waitFor();
  await press(page, 'Approve');
  await eventually(async () =>
    assert.equal(await shopper.walletP(), rupees(50)),
  );

  const before = potli.ctx.clock.now();
  await press(page, '1 day');
  await page.getByText('The clock moved on').waitFor();
  assert.ok(potli.ctx.clock.now() - before >= DAY_S * 1000);

  await press(page, 'New shopper');
  await page.getByText(/Sign in as .+ with \d{10}/).waitFor();
});
