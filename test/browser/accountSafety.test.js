import assert from 'node:assert/strict';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { linkIn, mailsTo } from '../../harness/email.js';
import { eventually } from '../../harness/eventually.js';
import {
  latestCode,
  makeDormant,
  signInByApi,
  signInByCode,
} from '../../harness/signIn.js';
import { translator } from '../../harness/strings.js';
import { assertAccessible, axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const untilSignedOut = shopper =>
  eventually(() => assert.rejects(shopper.get('/me'), { code: 'signedOut' }));

/** Runs in the page. Uninstalling on iOS takes the app's storage, and leaves its keychain. */
const deleteStorage = () =>
  new Promise(resolve => {
    indexedDB.deleteDatabase('potli').onsuccess = () => resolve();
  });

test('a new sign-in is announced and signed out; signing out offline ends this one on reconnecting', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({ shopper, route: 'Notices' });
  const intruder = await signInByApi(potli, shopper.phone, 'Pixel 9');
  await app.tap(/^New sign-in to your account.*\d:\d\d/);
  await app.see('This phone');
  await assertAccessible(app);
  await app.tap('Sign out Pixel 9');
  await app.tap('Sign out');
  await app.see('Pixel 9 is signed out.');
  await untilSignedOut(intruder);

  await app.setOffline(true);
  await app.go('Account');
  await app.tap('Sign out');
  await app.see('Sign out of Potli?');
  await app.tap('Sign out');
  await app.see('Enter your mobile number');
  await shopper.get('/me');
  await app.setOffline(false);
  await untilSignedOut(shopper);
  assert.deepEqual(
    await potli.ctx.db
      .many`select from devices where user_id = ${shopper.userId}`,
    [],
  );
});

test('a reinstall is signed out, and each account that then signs in keeps its own language', async () => {
  const [english, hindi] = [await potli.shopper(), await potli.shopper()];
  await hindi.patch('/me', { language: 'hi' });
  const app = await browser.openApp({ shopper: english, route: 'Account' });
  await app.page.goto(`${potli.urls.api}/about`);
  await app.page.evaluate(deleteStorage);
  await app.page.goto(`${potli.urls.api}/app/`);
  await app.see('Enter your mobile number');
  await untilSignedOut(english);

  await app.chooseLanguage('en');
  await signInByCode(potli, app, hindi.phone);
  await app.tap('खाता', 'tab');
  await app.settle();
  assert.equal((await hindi.get('/me')).language, 'hi');
  await app.forgetUser();
  await signInByCode(potli, app, english.phone, translator('hi'));
  await app.tap('Account', 'tab');
});

test('an address is confirmed by its link, and later opens the dormant account; a stranger starts afresh', async () => {
  const email = 'zubeida@example.com';
  const shopper = await potli.shopper({ name: 'Zubeida Q' });
  await shopper.patch('/me', { email });
  const app = await browser.openApp({ shopper, route: 'Account' });
  await app.see(`Open the link that we sent to ${email}.`);
  const page = await app.page.context().newPage();
  await page.goto(linkIn((await mailsTo(potli, email))[0]));
  await page.getByRole('button', { name: 'Yes, confirm' }).click();
  await page.getByText('Your address is confirmed').waitFor();
  await page.close();

  async function comeBackLongAfter() {
    await app.forgetUser();
    await makeDormant(potli, shopper);
    await signInByCode(potli, app, shopper.phone);
    await app.see('Have you used Potli before?');
  }
  await comeBackLongAfter();
  await assertAccessible(app);
  await app.tap(/^Get a code by e-mail/);
  await app.see('Check your e-mail');
  await app.fill('6-digit code', (await mailsTo(potli, email))[0].text);
  await app.tap('Account', 'tab');
  await app.see('Zubeida Q');

  await comeBackLongAfter();
  await app.tap('Start a new account');
  await app.tap('Start afresh');
  await app.see('What should we call you?');
});

test('the terms and the grievance officer are shown before signing in, and consent and a copy after', async () => {
  const { phone } = await potli.shopper();
  const app = await browser.openApp();
  await app.tap('About the seller');
  await app.see('Lakshmi Menon');
  await assertAccessible(app);
  await app.pressBack();
  await app.tap('Privacy notice');
  await app.see('What we keep, and why');
  await app.pressBack();

  await signInByCode(potli, app, phone);
  await app.tap('Account', 'tab');
  await app.tap(/^Your data/);
  await app.see('You agreed to these');
  const downloaded = app.page.waitForEvent('download');
  await app.tap('Download my data');
  const copy = await readJson(await (await downloaded).createReadStream());
  assert.equal(copy.account.phone, phone);
});

test('an account is deleted on the public page, without the app', async () => {
  const shopper = await potli.shopper();
  const page = await browser.newPage();
  const submit = async (label, text) => {
    await page.getByLabel(label).fill(text);
    await page.getByRole('button').click();
  };
  await page.goto(`${potli.urls.api}/delete-account`);
  assert.deepEqual(await axeFindings(page), []);
  await submit('mobile number', `+91 ${shopper.phone}`);
  await submit('6-digit code', '12');
  await page.getByText('Enter the 6-digit code.').waitFor();
  await submit('6-digit code', await latestCode(potli, shopper.phone));
  await page.getByText('Your account is deleted').waitFor();
  await untilSignedOut(shopper);
});
