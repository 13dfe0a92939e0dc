import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../harness/afterSale.js';
import { addVirtualAuthenticator } from '../../harness/passkeys.js';
import { makeDormant, signInByApi } from '../../harness/signIn.js';
import { addLogin, openConsole } from '../../harness/staff.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const assertAccessible = async ({ page }) =>
  assert.deepEqual(await axeFindings(page), []);

test('from an order, an agent answers its ticket, cannot close it unread, and looks after the account', async () => {
  const { shopper, orderId } = await sell(potli, [{ priceP: 60_000 }]);
  const { id, number } = await shopper.post('/tickets', {
    orderId,
    text: 'My phone was stolen',
  });
  const desk = await openConsole(potli, browser, {
    path: `/orders/${orderId}`,
  });
  await desk.follow(number);

  const box = desk.page.getByLabel('Your reply');
  await desk.page.route('**/reply', async route => {
    await box.fill('So sorry. One more thing');
    await route.continue();
  });
  await box.fill('So sorry.');
  await desk.press('Send reply');
  await desk.see('Reply sent');
  assert.equal(await box.inputValue(), 'One more thing');

  await desk.press('Close ticket');
  await desk.see('Close this ticket?');
  await shopper.post(`/tickets/${id}/messages`, { text: 'Sign it out' });
  await desk.press('Close ticket');
  await desk.see('The shopper has written again');
  await desk.press('Cancel');

  await desk.follow('Their account');
  await desk.see('Unnamed phone');
  await assertAccessible(desk);
  await makeDormant(potli, shopper);
  await desk.act('Sign out Unnamed phone');
  await assert.rejects(shopper.get('/me'), { code: 'signedOut' });
  await desk.act('Reopen account', {
    'How you know that it is theirs': 'Named the order',
  });
  await signInByApi(potli, shopper.phone);

  await desk.follow('Their tickets');
  await desk.fill('Number or words', 'nothing like this');
  await desk.press('Find');
  await desk.see('No ticket found');
  await desk.fill('Number or words', 'stolen phones');
  await desk.press('Find');
  await desk.see(number);
  await assertAccessible(desk);
});

test('a review that a shopper reports is hidden by an agent, who signs in with a passkey', async () => {
  const { shopper, lines, advance } = await sell(potli, [{ priceP: 60_000 }]);
  const [{ productId: id }] = lines;
  await advance('delivered');
  await shopper.post(`/products/${id}/ratings`, {
    stars: 5,
    text: 'Buy my course',
  });
  const reader = await potli.shopper();
  const app = await browser.openApp({
    shopper: reader,
    route: 'Product',
    params: { id },
  });
  await app.tap(/^Report the review/);
  await app.tap('It is spam or an advert');
  await app.see('We’ll look at this review.');
  await app.page.close();

  const staff = await addLogin(potli);
  const desk = await openConsole(potli, browser, { staff, path: '/passkeys' });
  await addVirtualAuthenticator(desk.page);
  await desk.act('Add a passkey', {
    Name: 'Work laptop',
    'Your password': staff.password,
  });
  await desk.see('Not yet');
  await desk.press('Sign out');
  await desk.signIn(staff);
  await desk.see('Work laptop');
  assert.equal(await desk.page.getByText('Not yet').count(), 0);

  await desk.follow('Reviews');
  await desk.see('Spam (1)');
  await assertAccessible(desk);
  await desk.act('Hide');
  assert.deepEqual((await reader.get(`/products/${id}/ratings`)).items, []);
});
